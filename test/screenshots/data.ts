import type { Packaging, PackagingType, Slip } from '@/api/types';

import { buildDestination, buildPoint, buildSlip, TRUCK_PLATE } from '../fakes/builders';

// Every company, person and address here is fictional.

function createPackaging(
  type: PackagingType,
  count: number,
  details: Partial<Packaging> = {},
): Packaging[] {
  return [{ type, count, otherLabel: null, volumeLiters: null, ...details }];
}

export const WASTES = {
  solvents: {
    wasteCode: '14 06 03*',
    wasteLabel: 'Solvants de nettoyage usagés',
    quantityGrams: 640_000,
    packaging: createPackaging('FUT', 4, { volumeLiters: 200 }),
    adrMention: 'UN 1993 DÉCHET LIQUIDE INFLAMMABLE, N.S.A. (acétone, toluène), 3, II, (D/E)',
  },
  oil: {
    wasteCode: '13 02 05*',
    wasteLabel: 'Huiles moteur usagées',
    quantityGrams: 1_800_000,
    packaging: createPackaging('GRV', 2),
  },
  filters: {
    wasteCode: '16 01 07*',
    wasteLabel: 'Filtres à huile',
    quantityGrams: 120_000,
    packaging: createPackaging('FUT', 2),
  },
  batteries: {
    wasteCode: '16 06 01*',
    wasteLabel: 'Batteries au plomb',
    quantityGrams: 450_000,
    packaging: createPackaging('AUTRE', 1, { otherLabel: 'Caisse-palette' }),
    adrMention: 'UN 2794 DÉCHET ACCUMULATEURS REMPLIS D’ÉLECTROLYTE LIQUIDE ACIDE, 8, (E)',
  },
  rags: {
    wasteCode: '15 02 02*',
    wasteLabel: 'Chiffons et absorbants souillés',
    quantityGrams: 90_000,
    packaging: createPackaging('FUT', 1),
  },
  paint: {
    wasteCode: '08 01 11*',
    wasteLabel: 'Boues de peinture',
    quantityGrams: 300_000,
    packaging: createPackaging('FUT', 2),
    adrMention: 'UN 1263 DÉCHET PEINTURES, 3, III, (D/E)',
  },
  soil: {
    wasteCode: '17 05 03*',
    wasteLabel: 'Terres polluées aux hydrocarbures',
    quantityGrams: 8_500_000,
    packaging: createPackaging('BENNE', 1),
  },
} satisfies Record<string, Partial<Slip>>;

export const POINTS = {
  garage: buildPoint({ distanceKm: 2.4, accessNote: 'Portail B, sonner deux fois' }),
  printer: buildPoint({
    name: 'Imprimerie Delorme',
    address: '8 rue des Presses, 77190 Dammarie-les-Lys',
    distanceKm: 5.1,
  }),
  workSite: buildPoint({
    name: 'Bâtir en Brie',
    address: 'ZAC du Tertre, 77550 Moissy-Cramayel',
    distanceKm: 12,
    origin: {
      kind: 'WORK_SITE',
      siteName: 'Chantier du Tertre',
      siteInstructions: 'Casque obligatoire, se présenter à la base vie',
    },
  }),
  bodyShop: buildPoint({
    name: 'Carrosserie Lemoine',
    address: '41 route de Nangis, 77000 Vaux-le-Pénil',
    distanceKm: 18,
  }),
  longName: buildPoint({
    name: 'Société coopérative agricole des producteurs de Saint-Germain-sous-Doue et environs',
    address:
      'Zone d’activités intercommunale des Champs-Saint-Père, bâtiment C, 1248 boulevard du Maréchal-de-Lattre-de-Tassigny, 77169 Saint-Germain-sous-Doue',
    distanceKm: 0.35,
  }),
};

export const LONG_ADR_MENTION = [
  'UN 3286 DÉCHET LIQUIDE INFLAMMABLE, TOXIQUE, CORROSIF, N.S.A.',
  ...Array(6).fill(
    '(méthanol, dichlorométhane, acide chlorhydrique en solution, résidus de laboratoire en mélange), 3 (6.1, 8), II, (D/E),',
  ),
]
  .join(' ')
  .slice(0, 750);

const SOIL_FACILITY = buildDestination({
  name: 'Biocentre du Gâtinais',
  address: 'Lieu-dit Les Sablons, 77140 Nemours',
});
const { solvents, oil, filters, batteries, rags, paint, soil } = WASTES;

export const GARAGE_SLIPS = [solvents, oil, filters, batteries, rags, paint].map((waste) =>
  buildSlip({ point: POINTS.garage, ...waste }),
);

export const DAY_SLIPS = [
  ...GARAGE_SLIPS,
  buildSlip({ point: POINTS.printer, ...solvents, roundLabel: 'T3' }),
  buildSlip({ point: POINTS.printer, ...rags, roundLabel: 'T3' }),
  buildSlip({ point: POINTS.workSite, ...soil, destination: SOIL_FACILITY, roundLabel: 'T4' }),
  buildSlip({ point: POINTS.bodyShop, ...paint, plates: [TRUCK_PLATE] }),
];

export const LONG_SLIPS = Array.from({ length: 22 }, (_, index) =>
  buildSlip({
    point: POINTS.longName,
    wasteCode: '16 05 06*',
    wasteLabel:
      'Produits chimiques de laboratoire à base de ou contenant des substances dangereuses, y compris les mélanges',
    quantityGrams: 12_345_000,
    packaging: [
      ...createPackaging('FUT', 12, { volumeLiters: 220 }),
      ...createPackaging('AUTRE', 140, { otherLabel: 'Bidons en polyéthylène homologués' }),
    ],
    adrMention: index === 0 ? LONG_ADR_MENTION : null,
  }),
);

/** Launch options for an ordinary day. */
export const DAY = { slips: DAY_SLIPS, points: Object.values(POINTS), plates: [TRUCK_PLATE] };
