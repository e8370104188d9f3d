# Arguments of the mutations and filters.

input SignEmissionFormInput {
  emittedAt: DateTime!
  emittedBy: String!
  emittedByEcoOrganisme: Boolean
  quantity: Float!
  packagingInfos: [PackagingInfoInput!]
  onuCode: String
  nonRoadRegulationMention: String
  transporterNumberPlate: String
}

input SignTransportFormInput {
  takenOverAt: DateTime!
  takenOverBy: String!
  transporterNumberPlate: String
  transporterTransportMode: TransportMode
  transporterCompanyContact: String
  transporterCompanyPhone: String
  transporterCompanyMail: String
}

input UpdateFormInput {
  id: ID!
  wasteDetails: WasteDetailsInput
  transporter: TransporterInput
}

input WasteDetailsInput {
  quantity: Float
  quantityType: QuantityType
  packagingInfos: [PackagingInfoInput!]
  sampleNumber: String
}

input PackagingInfoInput {
  type: Packagings!
  other: String
  quantity: Int
  volume: Float
  identificationNumbers: [String!]
}

input TransporterInput {
  company: CompanyInput
  mode: TransportMode
  numberPlate: String
  customInfo: String
  isExemptedOfReceipt: Boolean
}

input CompanyInput {
  siret: String
  vatNumber: String
  name: String
  address: String
  contact: String
  phone: String
  mail: String
}

input CreatePdfAccessTokenInput {
  bsdId: ID!
}

input CompanyWhere {
  siret: StringFilter
  vatNumber: StringFilter
}

input StringFilter {
  _eq: String
  _in: [String!]
}
