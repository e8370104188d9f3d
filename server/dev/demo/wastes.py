"""Waste streams, with codes of the European List of Waste and ADR transport descriptions."""

from dataclasses import dataclass

from dev.simulator.builders import SlipOptions
from dev.simulator.records import Fields

DRUM: Fields = {"type": "FUT", "volume": 200}
IBC: Fields = {"type": "GRV", "volume": 1000}
SKIP: Fields = {"type": "BENNE"}
TANK: Fields = {"type": "CITERNE"}
PALLET_BOX: Fields = {"type": "AUTRE", "other": "Caisse-palette", "volume": 600}
CAN: Fields = {"type": "AUTRE", "other": "Bidon", "volume": 20}


@dataclass(frozen=True, eq=False)
class Waste:
    code: str
    name: str
    consistence: str
    packaging: Fields
    kilograms_per_packaging: int
    processing_operation: str
    adr_mention: str | None = None

    def build_options(self, packaging_count: int, tonnes: float | None = None) -> SlipOptions:
        """Describe a load. `tonnes` defaults to the usual weight of `packaging_count` units."""
        return {
            "waste_code": self.code,
            "waste_name": self.name,
            "consistence": self.consistence,
            "adr_mention": self.adr_mention,
            "processing_operation": self.processing_operation,
            "packagings": [{**self.packaging, "quantity": packaging_count}],
            "quantity": tonnes or packaging_count * self.kilograms_per_packaging / 1000,
        }


CUTTING_FLUID = Waste("12 01 09*", "Huiles de coupe solubles", "LIQUID", IBC, 1000, "D 9")
GRINDING_SLUDGE = Waste("12 01 18*", "Boues de rectification", "DOUGHY", DRUM, 280, "R 12")
SOILED_RAGS = Waste(
    "15 02 02*",
    "Chiffons et absorbants souillés",
    "SOLID",
    DRUM,
    60,
    "R 1",
    "UN 3175 DÉCHET SOLIDES CONTENANT DU LIQUIDE INFLAMMABLE, N.S.A. (white-spirit), 4.1, II, (E)",
)
SOLVENTS = Waste(
    "14 06 03*",
    "Solvants de dégraissage usagés",
    "LIQUID",
    DRUM,
    170,
    "R 2",
    "UN 1993 DÉCHET LIQUIDE INFLAMMABLE, N.S.A. (acétone, toluène), 3, II, (D/E)",
)
AEROSOLS = Waste(
    "16 05 04*", "Aérosols usagés", "SOLID", DRUM, 45, "R 12", "UN 1950 DÉCHET AÉROSOLS, 2.1, (D)"
)
SOILED_PACKAGING = Waste(
    "15 01 10*",
    "Emballages vides souillés",
    "SOLID",
    PALLET_BOX,
    55,
    "R 1",
    "UN 3509 EMBALLAGES AU REBUT, VIDES, NON NETTOYÉS (AVEC DES RÉSIDUS DE 3, 8), 9, (E)",
)
PAINT = Waste(
    "08 01 11*",
    "Restes de peintures et vernis",
    "DOUGHY",
    DRUM,
    190,
    "R 1",
    "UN 1263 DÉCHET PEINTURES, 3, II, (D/E)",
)
ENGINE_OIL = Waste("13 02 05*", "Huiles moteur usagées", "LIQUID", IBC, 900, "R 9")
OIL_FILTERS = Waste("16 01 07*", "Filtres à huile", "SOLID", DRUM, 110, "R 12")
LEAD_BATTERIES = Waste(
    "16 06 01*",
    "Batteries au plomb",
    "SOLID",
    PALLET_BOX,
    650,
    "R 4",
    "UN 2794 DÉCHET ACCUMULATEURS REMPLIS D'ÉLECTROLYTE LIQUIDE ACIDE, 8, (E)",
)
COOLANT = Waste("16 01 14*", "Liquide de refroidissement", "LIQUID", DRUM, 210, "R 3")
PICKLING_ACID = Waste(
    "11 01 05*",
    "Bains de décapage acides",
    "LIQUID",
    IBC,
    1150,
    "D 9",
    "UN 3264 DÉCHET LIQUIDE INORGANIQUE CORROSIF, ACIDE, N.S.A. (acide chlorhydrique), 8, II, (E)",
)
ALKALINE_BATH = Waste(
    "11 01 07*",
    "Bains de dégraissage alcalins",
    "LIQUID",
    IBC,
    1100,
    "D 9",
    "UN 1824 DÉCHET HYDROXYDE DE SODIUM EN SOLUTION, 8, II, (E)",
)
HYDROXIDE_SLUDGE = Waste(
    "11 01 09*",
    "Boues d'hydroxydes métalliques",
    "DOUGHY",
    IBC,
    850,
    "D 9",
    "UN 3077 DÉCHET MATIÈRE DANGEREUSE DU POINT DE VUE DE L'ENVIRONNEMENT, SOLIDE, N.S.A. "
    "(hydroxyde de nickel), 9, III, (-)",
)
INK = Waste(
    "08 03 12*",
    "Encres d'imprimerie périmées",
    "LIQUID",
    CAN,
    20,
    "R 1",
    "UN 1210 DÉCHET ENCRES D'IMPRIMERIE, 3, II, (D/E)",
)
DEVELOPER = Waste("09 01 02*", "Révélateur de plaques offset", "LIQUID", CAN, 21, "D 9")
POLLUTED_SOIL = Waste("17 05 03*", "Terres polluées aux hydrocarbures", "SOLID", SKIP, 8500, "R 5")
TREATED_WOOD = Waste("17 02 04*", "Traverses en bois créosoté", "SOLID", SKIP, 3200, "R 1")
FUEL_OIL = Waste(
    "13 07 01*",
    "Fioul domestique, fond de cuve",
    "LIQUID",
    DRUM,
    170,
    "R 1",
    "UN 1202 DÉCHET HUILE DE CHAUFFE LÉGÈRE, 3, III, (D/E), DANGEREUX POUR L'ENVIRONNEMENT",
)
SEPARATOR_WATER = Waste(
    "13 05 07*", "Eaux de séparateur d'hydrocarbures", "LIQUID", TANK, 6000, "D 9"
)
FLUORESCENT_TUBES = Waste("20 01 21*", "Tubes fluorescents", "SOLID", PALLET_BOX, 120, "R 5")

ALL_WASTES = (
    CUTTING_FLUID,
    GRINDING_SLUDGE,
    SOILED_RAGS,
    SOLVENTS,
    AEROSOLS,
    SOILED_PACKAGING,
    PAINT,
    ENGINE_OIL,
    OIL_FILTERS,
    LEAD_BATTERIES,
    COOLANT,
    PICKLING_ACID,
    ALKALINE_BATH,
    HYDROXIDE_SLUDGE,
    INK,
    DEVELOPER,
    POLLUTED_SOIL,
    TREATED_WOOD,
    FUEL_OIL,
    SEPARATOR_WATER,
    FLUORESCENT_TUBES,
)
