import type {
  CollectionPoint,
  Company,
  Destination,
  Origin,
  Pickup,
  Slip,
  UserProfile,
} from '@/api/types';

// Every name, address and identifier here is fictional.
export const DRIVER: UserProfile = { id: 'user-camille', name: 'Camille Martin' };
export const OTHER_DRIVER: UserProfile = { id: 'user-sacha', name: 'Sacha Bernard' };
export const PRODUCER_CODE = '1234';
export const TRUCK_PLATE = 'AB-123-CD';
export const DEPOT_POSITION = { latitude: 48.54, longitude: 2.66 };

const KM_PER_LATITUDE_DEGREE = 111.195;
const CREATED_AT = '2026-01-05T08:00:00.000Z';

let slipCount = 0;

/** The same text always gives the same digits, so that fixtures with one name share an id. */
function deriveDigits(text: string, length: number) {
  const hash = [...text].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 1e13, 7);
  return String(hash).padStart(length, '8');
}

export function buildCompany(overrides: Partial<Company> = {}): Company {
  return {
    orgId: '81234567800012',
    name: 'Transports Valmont',
    address: '4 rue du Dépôt, 77000 Melun',
    contact: { name: 'Claude Valmont', phone: '01 99 00 10 10', email: 'office@valmont.example' },
    receipt: { number: '2024-T-0412', department: '77', validUntil: '2030-12-31' },
    isCarrier: true,
    isForeign: false,
    isDormant: false,
    role: 'DRIVER',
    canSign: true,
    isManager: false,
    ...overrides,
  };
}

type PointOverrides = Partial<Omit<CollectionPoint, 'origin'>> & {
  name?: string;
  address?: string;
  /** Distance north of `DEPOT_POSITION`. */
  distanceKm?: number;
  origin?: Partial<Origin>;
};

export function buildPoint({
  name = 'Garage des Tilleuls',
  address = '12 avenue des Tilleuls, 77000 Melun',
  distanceKm,
  origin,
  ...overrides
}: PointOverrides = {}): CollectionPoint {
  const latitude = DEPOT_POSITION.latitude + (distanceKm ?? 0) / KM_PER_LATITUDE_DEGREE;
  return {
    id: deriveDigits(name + address, 16),
    position: distanceKm === undefined ? null : { ...DEPOT_POSITION, latitude },
    accessNote: null,
    origin: {
      orgId: deriveDigits(name, 14),
      name,
      kind: 'COMPANY',
      siteName: null,
      address,
      contactName: 'Alex Roux',
      contactPhone: '01 99 00 20 20',
      siteInstructions: null,
      ...origin,
    },
    ...overrides,
  };
}

export function buildDestination(overrides: Partial<Destination> = {}): Destination {
  const name = overrides.name ?? 'Centre de traitement de la Brie';
  return {
    orgId: deriveDigits(name, 14),
    name,
    address: '1 route de la Brie, 77130 Montereau',
    acceptanceCertificate: 'CAP-2026-118',
    processingOperation: 'R 1',
    isTemporaryStorage: false,
    ...overrides,
  };
}

type SlipOverrides = Partial<Slip> & { point?: CollectionPoint };

export function buildSlip({ point = buildPoint(), ...overrides }: SlipOverrides = {}): Slip {
  slipCount += 1;
  const producer = { orgId: point.origin.orgId, name: point.origin.name };
  return {
    id: `slip-${slipCount}`,
    readableId: `BSD-20260105-${String(slipCount).padStart(9, '0')}`,
    customId: null,
    status: 'SEALED',
    stage: 'TO_COLLECT',
    pointId: point.id,
    legIndex: 0,
    contentHash: `hash-${slipCount}`,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    wasteCode: '13 02 05*',
    wasteLabel: 'Huiles moteur usagées',
    isDangerous: true,
    isPop: false,
    consistences: ['LIQUID'],
    quantityGrams: 1_000_000,
    quantityType: 'ESTIMATED',
    packaging: [{ type: 'FUT', count: 4, otherLabel: null, volumeLiters: 200 }],
    adrMention: null,
    nonRoadMention: null,
    isAppendix1: false,
    producer,
    origin: point.origin,
    destination: buildDestination(),
    codeHolder: producer,
    ecoOrganisme: null,
    isLoadEditable: true,
    blockers: [],
    transportMode: 'ROAD',
    plates: [],
    roundLabel: null,
    isReceiptExempt: false,
    emittedBy: null,
    emittedAt: null,
    takenOverBy: null,
    takenOverAt: null,
    earlierSignatures: [],
    ...overrides,
  };
}

export function buildSlips(count: number, overrides: SlipOverrides = {}): Slip[] {
  return Array.from({ length: count }, () => buildSlip(overrides));
}

export function buildOnBoardSlip(overrides: SlipOverrides = {}): Slip {
  const signedAt = new Date(Date.now() - 2 * 60 * 60 * 1000).toISOString();
  return buildSlip({
    status: 'SENT',
    stage: 'ON_BOARD',
    codeHolder: null,
    isLoadEditable: false,
    plates: [TRUCK_PLATE],
    emittedBy: 'Alex Roux',
    emittedAt: signedAt,
    takenOverBy: DRIVER.name,
    takenOverAt: signedAt,
    ...overrides,
  });
}

export function buildPickup(overrides: Partial<Pickup> = {}): Pickup {
  const slip = buildSlip();
  return {
    batchId: `10000000-0000-4000-8000-${String(slipCount).padStart(12, '0')}`,
    status: 'SIGNED',
    pointName: slip.origin.name,
    pointAddress: slip.origin.address,
    userName: DRIVER.name,
    driverName: DRIVER.name,
    producerSignerName: 'Alex Roux',
    plates: [TRUCK_PLATE],
    signedAt: CREATED_AT,
    receivedAt: CREATED_AT,
    slips: [
      {
        slipId: slip.id,
        readableId: slip.readableId,
        wasteCode: slip.wasteCode,
        originalQuantityGrams: slip.quantityGrams,
        quantityGrams: slip.quantityGrams,
        quantityType: slip.quantityType,
        originalPackaging: slip.packaging,
        packaging: slip.packaging,
        outcome: 'SIGNED',
        failure: null,
      },
    ],
    ...overrides,
  };
}
