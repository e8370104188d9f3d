"""The demo's companies and sites, in Seine-et-Marne and Essonne. All of them are fictional."""

from dataclasses import dataclass
from typing import NamedTuple

from dev.simulator.builders import make_siret


@dataclass(frozen=True)
class DemoCompany:
    serial_number: int
    name: str
    address: str
    contact: str
    code: int
    company_types: tuple[str, ...] = ("PRODUCER",)

    @property
    def org_id(self) -> str:
        return make_siret(self.serial_number)


class DemoSite(NamedTuple):
    org_id: str
    name: str
    address: str
    latitude: float
    longitude: float
    access_note: str | None


def _locate_company(
    company: DemoCompany, latitude: float, longitude: float, access_note: str | None = None
) -> DemoSite:
    return DemoSite(company.org_id, company.name, company.address, latitude, longitude, access_note)


_CARRIER = ("TRANSPORTER",)
_FACILITY = ("WASTEPROCESSOR",)

CARRIER = DemoCompany(
    1,
    "Transports Valbrie",
    "14 rue des Rouliers 77000 Vaux-le-Pénil",
    "Sophie Lemaire",
    7001,
    _CARRIER,
)
PARTNER_CARRIER = DemoCompany(
    2, "Gâtinais Collecte", "6 route des Charrons 77140 Nemours", "Yann Le Goff", 7002, _CARRIER
)
TRAINING_CARRIER = DemoCompany(
    3,
    "Valbrie Formation",
    "14 bis rue des Rouliers 77000 Vaux-le-Pénil",
    "Sophie Lemaire",
    7003,
    _CARRIER,
)

TREATMENT_PLANT = DemoCompany(
    11,
    "Brie Traitement",
    "Route de la Plaine Basse 77370 Grandpuits",
    "Rémi Garnier",
    8011,
    _FACILITY,
)
SOLVENT_PLANT = DemoCompany(
    12,
    "Solvalor Essonne",
    "22 avenue des Distillateurs 91150 Étampes",
    "Inès Caron",
    8012,
    _FACILITY,
)
RECYCLING_PLANT = DemoCompany(
    13,
    "Confluence Recyclage",
    "3 quai des Deux Rives 77130 Montereau-Fault-Yonne",
    "Paul Vasseur",
    8013,
    _FACILITY,
)

MACHINE_SHOP = DemoCompany(
    21,
    "Mécanique de Précision Sénart",
    "18 rue des Tourneurs 77550 Moissy-Cramayel",
    "Claire Dumont",
    4821,
)
GARAGE = DemoCompany(
    22,
    "Garage des Trois Ormes",
    "52 avenue des Trois Ormes 77190 Dammarie-les-Lys",
    "Marc Tessier",
    3517,
)
PLATING_SHOP = DemoCompany(
    23,
    "Traitements de Surface de l'Yerres",
    "7 allée des Étameurs 77170 Brie-Comte-Robert",
    "Farid Mansouri",
    9264,
)
PRINTER = DemoCompany(
    24,
    "Imprimerie du Coudray",
    "11 rue des Typographes 91100 Corbeil-Essonnes",
    "Anne-Laure Petit",
    6048,
)
BUILDER = DemoCompany(
    25, "Bâtiseine Travaux", "90 boulevard des Carriers 75013 Paris", "Luis Ferreira", 2793
)
STORAGE_SITE = DemoCompany(
    26,
    "Plateforme de Transit de Lisses",
    "4 rue des Entrepôts 91090 Lisses",
    "Samir Haddad",
    5136,
    ("COLLECTOR",),
)
BODY_SHOP = DemoCompany(
    27, "Carrosserie Bellevue", "29 rue des Tôliers 77176 Savigny-le-Temple", "Nadia Roussel", 1958
)
LABORATORY = DemoCompany(
    28,
    "Laboratoires Orgeval",
    "2 chemin des Alambics 91000 Évry-Courcouronnes",
    "Hélène Barbier",
    7385,
)

TRAINING_PLANT = DemoCompany(
    30,
    "Centre de Traitement École",
    "5 route du Simulateur 77000 Melun",
    "Alex Colin",
    8030,
    _FACILITY,
)
TRAINING_WORKSHOP = DemoCompany(
    31, "Atelier École", "1 rue de l'Apprentissage 77000 Melun", "Camille Renaud", 1234
)
TRAINING_GARAGE = DemoCompany(
    32,
    "Garage d'Entraînement",
    "8 avenue des Essais 77350 Le Mée-sur-Seine",
    "Dominique Morel",
    5678,
)

WORK_SITE = {
    "name": "Chantier des Anciennes Halles",
    "address": "5 place des Mariniers",
    "postalCode": "77000",
    "city": "Melun",
    "infos": "Entrée poids lourds côté quai. Casque et gilet obligatoires.",
}

DEMO_CARRIER_ORG_IDS = {"prod": CARRIER.org_id, "sandbox": TRAINING_CARRIER.org_id}

# The companies whose signature code a demo pickup asks for.
DEMO_CODES = {
    "prod": [MACHINE_SHOP, GARAGE, PLATING_SHOP, PRINTER, BUILDER, STORAGE_SITE, BODY_SHOP],
    "sandbox": [TRAINING_WORKSHOP, TRAINING_GARAGE],
}

# Known positions. The private individual has none, like any site before its first pickup.
DEMO_SITES = {
    "prod": [
        _locate_company(MACHINE_SHOP, 48.6262, 2.5921, "Portail B, sonner deux fois. Quai 3."),
        _locate_company(GARAGE, 48.5168, 2.6389, "Fermé de 12 h à 14 h. Fûts derrière l'atelier."),
        _locate_company(PLATING_SHOP, 48.6921, 2.6104, "Badge à retirer au poste de garde."),
        _locate_company(PRINTER, 48.6035, 2.4712),
        _locate_company(STORAGE_SITE, 48.5987, 2.4261, "Passer sur le pont-bascule en entrant."),
        _locate_company(BODY_SHOP, 48.5841, 2.5832, "Cour étroite : entrer en marche arrière."),
        DemoSite(
            BUILDER.org_id,
            WORK_SITE["name"],
            f"{WORK_SITE['address']} {WORK_SITE['postalCode']} {WORK_SITE['city']}",
            48.5372,
            2.6594,
            "Appeler le chef de chantier 10 minutes avant.",
        ),
    ],
    "sandbox": [
        _locate_company(TRAINING_WORKSHOP, 48.5421, 2.6553, "Exercice : signature groupée."),
        _locate_company(TRAINING_GARAGE, 48.5379, 2.6281),
    ],
}
