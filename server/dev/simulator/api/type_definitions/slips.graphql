# Slips.

type Form {
  id: ID!
  readableId: String!
  customId: String
  status: FormStatus!
  createdAt: DateTime
  updatedAt: DateTime
  isDirectSupply: Boolean!
  emitter: Emitter
  ecoOrganisme: FormEcoOrganisme
  recipient: Recipient
  wasteDetails: WasteDetails
  transporter: Transporter
  transporters: [Transporter!]!
  transportSegments: [TransportSegment!]
  currentTransporterSiret: String
  nextTransporterSiret: String
  temporaryStorageDetail: TemporaryStorageDetail
  stateSummary: StateSummary
  grouping: [InitialFormFraction!]
  groupedIn: [FormFraction!]
  emittedAt: DateTime
  emittedBy: String
  emittedByEcoOrganisme: Boolean
  takenOverAt: DateTime
  takenOverBy: String
  receivedAt: DateTime
  receivedBy: String
}

type FormCompany {
  orgId: String
  siret: String
  vatNumber: String
  omiNumber: String
  name: String
  address: String
  country: String
  contact: String
  phone: String
  mail: String
}

type Emitter {
  type: EmitterType
  company: FormCompany
  workSite: WorkSite
  isPrivateIndividual: Boolean
  isForeignShip: Boolean
}

type WorkSite {
  name: String
  address: String
  postalCode: String
  city: String
  infos: String
}

type FormEcoOrganisme {
  siret: String!
  name: String!
}

type Recipient {
  company: FormCompany
  cap: String
  processingOperation: String
  isTempStorage: Boolean
}

type Destination {
  company: FormCompany
  cap: String
  processingOperation: String
}

type WasteDetails {
  code: String
  name: String
  isDangerous: Boolean
  pop: Boolean
  consistences: [Consistence!]
  sampleNumber: String
  quantity: Float
  quantityType: QuantityType
  packagingInfos: [PackagingInfo!]
  isSubjectToADR: Boolean
  onuCode: String
  nonRoadRegulationMention: String
  parcelNumbers: [ParcelNumber!]
}

type PackagingInfo {
  type: Packagings!
  other: String
  quantity: Int!
  volume: Float
  identificationNumbers: [String!]!
}

type ParcelNumber {
  city: String!
  postalCode: String
  x: Float
  y: Float
}

type Transporter {
  id: ID!
  company: FormCompany
  mode: TransportMode
  numberPlate: String
  customInfo: String
  isExemptedOfReceipt: Boolean
  receipt: String
  department: String
  validityLimit: DateTime
  takenOverAt: DateTime
  takenOverBy: String
}

type TransportSegment {
  id: ID!
  segmentNumber: Int
  readyToTakeOver: Boolean
  transporter: Transporter
  mode: TransportMode
  takenOverAt: DateTime
  takenOverBy: String
}

type TemporaryStorageDetail {
  destination: Destination
  wasteDetails: WasteDetails
  transporter: Transporter
  emittedAt: DateTime
  emittedBy: String
  takenOverAt: DateTime
  takenOverBy: String
}

type StateSummary {
  emitter: FormCompany
  recipient: FormCompany
  transporter: FormCompany
  transporterNumberPlate: String
  transporterCustomInfo: String
  quantity: Float
  quantityType: QuantityType
  packagingInfos: [PackagingInfo!]!
  isSubjectToADR: Boolean
  onuCode: String
  nonRoadRegulationMention: String
}

type FormFraction {
  form: Form!
  quantity: Float!
}

type InitialFormFraction {
  form: InitialForm!
  quantity: Float!
}

type InitialForm {
  id: ID!
  readableId: String!
  status: FormStatus
  emitter: Emitter
  recipient: Recipient
  transporter: Transporter
  wasteDetails: WasteDetails
  takenOverAt: DateTime
}

type FileDownload {
  downloadLink: String
  token: String
}

type formsLifeCycleData {
  count: Int
  statusLogs: [StatusLog!]!
  hasNextPage: Boolean
  hasPreviousPage: Boolean
  startCursor: ID
  endCursor: ID
}

type StatusLog {
  id: ID
  status: FormStatus
  loggedAt: DateTime
  form: StatusLogForm
  user: StatusLogUser
  updatedFields: JSON
}

type StatusLogForm {
  id: ID
  readableId: String
}

type StatusLogUser {
  id: ID
  email: String
}

enum FormStatus {
  ACCEPTED
  AWAITING_GROUP
  CANCELED
  DRAFT
  FOLLOWED_WITH_PNTTD
  GROUPED
  NO_TRACEABILITY
  PROCESSED
  RECEIVED
  REFUSED
  RESEALED
  RESENT
  SEALED
  SENT
  SIGNED_BY_PRODUCER
  SIGNED_BY_TEMP_STORER
  TEMP_STORED
  TEMP_STORER_ACCEPTED
}

enum FormRole {
  BROKER
  ECO_ORGANISME
  EMITTER
  INTERMEDIARY
  RECIPIENT
  TRADER
  TRANSPORTER
}

enum EmitterType {
  APPENDIX1
  APPENDIX1_PRODUCER
  APPENDIX2
  OTHER
  PRODUCER
}

enum Consistence {
  DOUGHY
  GASEOUS
  LIQUID
  SOLID
}

enum QuantityType {
  ESTIMATED
  REAL
}

enum Packagings {
  AUTRE
  BENNE
  CITERNE
  FUT
  GRV
  PIPELINE
}

enum TransportMode {
  AIR
  OTHER
  RAIL
  RIVER
  ROAD
  SEA
  UNKNOWN
}
