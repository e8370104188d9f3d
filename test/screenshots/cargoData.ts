import {
  buildCompany,
  buildDestination,
  buildOnBoardSlip,
  buildSlip,
  TRUCK_PLATE,
} from '../fakes/builders';

import { LONG_ADR_MENTION, POINTS, WASTES } from './data';

// Every name, address and identifier here is fictional.
export const PLATES = [TRUCK_PLATE, 'EF-456-GH'];
export const MANAGED_COMPANY = buildCompany({ role: 'ADMIN', isManager: true });

const workshop = POINTS.bodyShop;
const refinery = buildDestination({
  name: 'Régénération Val de Seine',
  address: '40 quai des Usines, 77130 Montereau',
});
const { filters, oil, paint, rags, soil, solvents } = WASTES;

export const ON_BOARD_SLIPS = [
  buildOnBoardSlip({ ...paint, point: workshop, plates: PLATES, roundLabel: 'T3' }),
  buildOnBoardSlip({ destination: refinery, ...oil, quantityType: 'REAL', plates: PLATES }),
  buildOnBoardSlip({ destination: refinery, ...filters, plates: PLATES }),
  buildOnBoardSlip({ plates: ['JK-789-LM'], takenOverBy: 'Sacha Bernard', ...soil }),
] as const;

export const OPEN_SLIPS = [
  buildSlip({ ...paint, point: workshop }),
  buildSlip({ point: workshop, ...rags }),
  buildSlip({ point: workshop, ...solvents }),
] as const;

export const GARAGE_SLIP = buildSlip();

export const LONG_SLIP = buildOnBoardSlip({
  point: POINTS.longName,
  destination: buildDestination({
    name: 'Syndicat Intercommunal de Traitement et de Valorisation des Déchets Industriels du Sud Seine-et-Marne',
    isTemporaryStorage: true,
  }),
  wasteLabel:
    'Boues et gâteaux de filtration provenant du traitement de surface, contenant des substances dangereuses',
  adrMention: LONG_ADR_MENTION,
  quantityGrams: 24_875_000,
});
