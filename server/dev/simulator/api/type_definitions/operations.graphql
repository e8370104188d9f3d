# The part of the platform's API that a carrier uses. Names, types and nullability match the
# platform's. The list types of the five other slip families are generated in other_families.py.

schema {
  query: Query
  mutation: Mutation
}

# DateTime is defined in schema.py.
scalar JSON

type Query {
  me: User!
  myCompanies(first: Int, after: ID): CompanyPrivateConnection!
  companyInfos(siret: String): CompanyPublic!
  form(id: ID, readableId: String): Form!
  forms(
    siret: String
    roles: [FormRole!]
    status: [FormStatus!]
    updatedAfter: String
    first: Int
    cursorAfter: ID
  ): [Form!]!
  formPdf(id: ID!): FileDownload!
  formsLifeCycle(
    siret: String
    formId: ID
    loggedAfter: String
    loggedBefore: String
    cursorAfter: String
  ): formsLifeCycleData!
}

type Mutation {
  signEmissionForm(id: ID!, securityCode: Int, input: SignEmissionFormInput!): Form!
  signTransportForm(id: ID!, securityCode: Int, input: SignTransportFormInput!): Form!
  updateForm(updateFormInput: UpdateFormInput!): Form!
  updateFormTransporter(id: ID!, input: TransporterInput!): Transporter
  updateTransporterFields(
    id: ID!
    transporterNumberPlate: String
    transporterCustomInfo: String
  ): Form!
  createPdfAccessToken(input: CreatePdfAccessTokenInput!): String!
}
