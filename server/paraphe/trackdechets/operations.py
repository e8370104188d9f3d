"""Every GraphQL document that the client sends."""

from paraphe.trackdechets.graphql import Lookup

PAGE_SIZE = 100

FIRST_SHIPMENT_FILTER = "status: [SEALED, SIGNED_BY_PRODUCER, SENT], roles: [TRANSPORTER]"
# The platform does not give the TRANSPORTER role to a carrier that has only the leg after temporary
# storage. Without a role filter, that carrier still finds the slips on which it has another role,
# such as the storage site or the final destination.
AFTER_STORAGE_FILTER = "status: [RESEALED, SIGNED_BY_TEMP_STORER, RESENT]"

FORM_FRAGMENTS = """
fragment CompanyFields on FormCompany { orgId name address contact phone mail }

fragment TransporterFields on Transporter {
  id company { ...CompanyFields siret vatNumber }
  mode numberPlate customInfo isExemptedOfReceipt takenOverAt takenOverBy
}

fragment WasteFields on WasteDetails {
  code name isDangerous pop consistences quantity quantityType
  packagingInfos { type other quantity volume identificationNumbers }
  isSubjectToADR onuCode nonRoadRegulationMention
}

fragment FormFields on Form {
  id readableId customId status createdAt updatedAt
  emittedAt emittedBy emittedByEcoOrganisme takenOverAt takenOverBy
  emitter {
    type isPrivateIndividual isForeignShip
    company { ...CompanyFields }
    workSite { name address postalCode city infos }
  }
  ecoOrganisme { siret name }
  recipient { cap processingOperation isTempStorage company { ...CompanyFields } }
  wasteDetails { ...WasteFields }
  transporters { ...TransporterFields }
  transportSegments { id readyToTakeOver }
  temporaryStorageDetail {
    emittedAt emittedBy takenOverAt takenOverBy
    destination { cap processingOperation company { ...CompanyFields } }
    wasteDetails { ...WasteFields }
    transporter { ...TransporterFields }
  }
}
"""

# A company node also exposes the company's own `securityCode`, which must never be selected.
ACCOUNT_QUERY = """
query Account($after: ID) {
  me { id email name }
  myCompanies(first: 500, after: $after) {
    pageInfo { hasNextPage endCursor }
    edges {
      node {
        orgId siret name givenName address contact contactPhone contactEmail
        companyTypes userRole userPermissions isDormantSince
        transporterReceipt { receiptNumber department validityLimit }
        receivedSignatureAutomations { from { siret } }
      }
    }
  }
}
"""

# Given `isDraft`, `bspaohs` ignores the status filter. Its drafts have a status of their own.
FAMILY_COUNTS_QUERY = """
query FamilyCounts($company: CompanyWhere!) {
  ASBESTOS: bsdas(first: 1, where: {
    isDraft: false, transporter: { company: $company }
    status: { _in: [INITIAL, SIGNED_BY_PRODUCER, SIGNED_BY_WORKER, SENT] }
  }) { totalCount }
  REFRIGERANT: bsffs(first: 1, where: {
    isDraft: false, transporter: { company: $company }
    status: { _in: [INITIAL, SIGNED_BY_EMITTER, SENT] }
  }) { totalCount }
  MEDICAL: bsdasris(first: 1, where: {
    isDraft: false, transporter: { company: $company }
    status: { _in: [INITIAL, SIGNED_BY_PRODUCER, SENT] }
  }) { totalCount }
  VEHICLE: bsvhus(first: 1, where: {
    isDraft: false, transporter: { company: $company }
    status: { _in: [INITIAL, SIGNED_BY_PRODUCER, SENT] }
  }) { totalCount }
  ANATOMICAL: bspaohs(first: 1, where: {
    transporter: { company: $company }
    status: { _in: [INITIAL, SIGNED_BY_PRODUCER, SENT] }
  }) { totalCount }
}
"""

FORM_LOOKUP = Lookup("ID!", "form(id: $key) { ...FormFields }", FORM_FRAGMENTS)
PDF_LINK_LOOKUP = Lookup("ID!", "formPdf(id: $key) { downloadLink }")
CARRIED_SLIP_LOOKUP = Lookup(
    "String!",
    """forms(
      siret: $key, first: 1, roles: [TRANSPORTER]
      status: [SEALED, SIGNED_BY_PRODUCER, SENT, RESEALED, SIGNED_BY_TEMP_STORER, RESENT]
    ) { id }""",
)
COMPANY_TYPES_LOOKUP = Lookup("String!", "companyInfos(siret: $key) { companyTypes }")

UPDATE_FORM_MUTATION = """
mutation UpdateSlip($update: UpdateFormInput!) { updateForm(updateFormInput: $update) { id } }
"""

UPDATE_TRANSPORTER_MUTATION = """
mutation UpdateCarrier($id: ID!, $input: TransporterInput!) {
  updateFormTransporter(id: $id, input: $input) { id }
}
"""

INSPECTION_LINK_MUTATION = """
mutation CreateInspectionLink($input: CreatePdfAccessTokenInput!) {
  url: createPdfAccessToken(input: $input)
}
"""


def build_page_query(form_filter: str) -> str:
    """Return the query for one page of a company's forms that match `form_filter`."""
    field = f"forms(siret: $orgId, first: {PAGE_SIZE}, cursorAfter: $cursor, {form_filter})"
    return (
        f"query OpenSlips($orgId: String!, $cursor: ID) {{ {field} {{ ...FormFields }} }}"
        f"{FORM_FRAGMENTS}"
    )


def build_pickup_mutation(*, has_update: bool, has_emission: bool) -> str:
    """Return the mutation of one slip's pickup. Its fields run in order until one fails."""
    parameters = ["$id: ID!", "$transport: SignTransportFormInput!"]
    fields = []
    if has_update:
        parameters.append("$update: UpdateFormInput!")
        fields.append("update: updateForm(updateFormInput: $update) { id }")
    if has_emission:
        parameters.append("$emission: SignEmissionFormInput!, $code: Int!")
        fields.append(
            "emission: signEmissionForm(id: $id, input: $emission, securityCode: $code) { id }"
        )
    fields.append("transport: signTransportForm(id: $id, input: $transport) { ...FormFields }")
    return f"mutation SignPickup({', '.join(parameters)}) {{ {' '.join(fields)} }} {FORM_FRAGMENTS}"
