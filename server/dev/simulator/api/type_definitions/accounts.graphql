# Users and companies.

type User {
  id: ID!
  name: String
  email: String!
  phone: String
  companies: [CompanyPrivate!]!
}

type CompanyPrivateConnection {
  totalCount: Int!
  pageInfo: PageInfo!
  edges: [CompanyPrivateEdge!]!
}

type CompanyPrivateEdge {
  node: CompanyPrivate!
  cursor: String!
}

type PageInfo {
  hasNextPage: Boolean!
  hasPreviousPage: Boolean!
  startCursor: String
  endCursor: String
}

type CompanyPrivate {
  id: ID!
  orgId: String!
  siret: String
  vatNumber: String
  name: String
  givenName: String
  address: String
  contact: String
  contactPhone: String
  contactEmail: String
  companyTypes: [CompanyType!]!
  isDormantSince: DateTime
  securityCode: Int!
  transporterReceipt: TransporterReceipt
  userRole: UserRole
  userPermissions: [UserPermission!]!
  receivedSignatureAutomations: [SignatureAutomation!]!
}

type CompanyPublic {
  orgId: String!
  siret: String
  name: String
  companyTypes: [CompanyType!]!
}

type TransporterReceipt {
  id: ID!
  receiptNumber: String!
  department: String!
  validityLimit: DateTime!
}

type SignatureAutomation {
  from: CompanyPublic!
  to: CompanyPublic!
}

enum UserRole {
  ADMIN
  DRIVER
  MEMBER
  READER
}

enum UserPermission {
  BSD_CAN_CREATE
  BSD_CAN_LIST
  BSD_CAN_READ
  BSD_CAN_SIGN_DELIVERY
  BSD_CAN_SIGN_EMISSION
  BSD_CAN_SIGN_TRANSPORT
  BSD_CAN_UPDATE
  COMPANY_CAN_MANAGE_MEMBERS
  COMPANY_CAN_READ
  COMPANY_CAN_UPDATE
  REGISTRY_CAN_READ
}

enum CompanyType {
  BROKER
  COLLECTOR
  CREMATORIUM
  DISPOSAL_FACILITY
  ECO_ORGANISME
  INTERMEDIARY
  PRODUCER
  RECOVERY_FACILITY
  TRADER
  TRANSPORTER
  WASTE_CENTER
  WASTE_VEHICLES
  WASTEPROCESSOR
  WORKER
}
