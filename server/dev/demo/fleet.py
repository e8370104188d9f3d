"""Seeded generation of fictional carriers with their drivers and open slips."""

import random
from datetime import timedelta

from dev.demo.wastes import ALL_WASTES
from dev.simulator import builders
from dev.simulator.accounts import Company, Role
from dev.simulator.builders import SlipOptions
from dev.simulator.records import Record
from dev.simulator.register import Register

# Slip counts of successive collection points: most are small, and groups of 6 and 20 occur early.
_POINT_SIZES = (6, 3, 1, 6, 2, 20, 6, 4, 6, 1, 6, 2)
_FACILITY_COUNT = 6
_FIRST_NAMES = "Karim Élodie Luc Aïcha Mathieu Chloé João Fatou Thierry Maëlle Yann Inès"
_LAST_NAMES = "Benali Marchand Lefèvre Diallo Nguyen Moreau Ferreira Kowalski Roux Guérin Picard"
_TRADES = "Garage Ateliers Imprimerie Carrosserie Fonderie Laboratoires Menuiserie Plasturgie"
_STREET_TYPES = "rue avenue allée boulevard chemin impasse route"
_STREET_NAMES = "Tourneurs Peupliers Forges Mariniers Acacias Vignes Moulins Sablons Écluses"
_TOWNS = (
    "77000 Melun",
    "77100 Meaux",
    "77130 Montereau-Fault-Yonne",
    "77170 Brie-Comte-Robert",
    "77340 Pontault-Combault",
    "77550 Moissy-Cramayel",
    "91000 Évry-Courcouronnes",
    "91100 Corbeil-Essonnes",
    "91150 Étampes",
    "91300 Massy",
)


class FleetUser(Record):
    name: str
    email: str
    token: str


class FleetCompany(Record):
    org_id: str
    name: str
    manager: FleetUser
    drivers: list[FleetUser]
    producer_codes: dict[str, int]


def generate_fleet(
    register: Register,
    *,
    seed: int = 0,
    company_count: int = 1,
    driver_count: int = 1,
    slip_count: int = 25,
    two_leg_ratio: float = 0,
) -> list[FleetCompany]:
    """Add `company_count` carriers, each with `driver_count` drivers and `slip_count` slips.

    Every slip is `SEALED` and valid. About `two_leg_ratio` of them name their carrier on two legs.
    `seed` determines the content; ids and tokens are always random.
    """
    generator = _FleetGenerator(register, seed, two_leg_ratio)
    return [generator.add_carrier(driver_count, slip_count) for _ in range(company_count)]


class _FleetGenerator:
    def __init__(self, register: Register, seed: int, two_leg_ratio: float) -> None:
        self._register = register
        self._random = random.Random(seed)
        self._two_leg_ratio = two_leg_ratio
        self._facilities = [
            builders.add_facility(register, **self._generate_profile("Recyclage"))
            for _ in range(_FACILITY_COUNT)
        ]

    def add_carrier(self, driver_count: int, slip_count: int) -> FleetCompany:
        carrier = builders.add_carrier(self._register, **self._generate_profile("Transports"))
        producer_codes: dict[str, int] = {}
        remaining_count = slip_count
        while remaining_count > 0:
            point_size = min(_POINT_SIZES[len(producer_codes) % len(_POINT_SIZES)], remaining_count)
            producer = self._add_point(carrier, point_size, driver_count)
            producer_codes[producer.org_id] = producer.security_code
            remaining_count -= point_size
        return FleetCompany(
            org_id=carrier.org_id,
            name=carrier.name,
            manager=self._add_user(carrier, "ADMIN"),
            drivers=[self._add_user(carrier, "DRIVER") for _ in range(driver_count)],
            producer_codes=producer_codes,
        )

    def _add_user(self, carrier: Company, role: Role) -> FleetUser:
        name = self._generate_person_name()
        user = builders.add_user(self._register, carrier, role, name=name)
        return FleetUser(name=name, email=user.email, token=self._register.issue_token(user))

    def _add_point(self, carrier: Company, slip_count: int, round_count: int) -> Company:
        profile = self._generate_profile(self._choose_word(_TRADES))
        producer = builders.add_company(self._register, **profile)
        round_label = f"T{self._random.randint(1, max(1, round_count))}"
        for _ in range(slip_count):
            options = self._generate_load()
            options["custom_info"] = round_label
            if self._random.random() < self._two_leg_ratio:
                options["later_carriers"] = [carrier]
            builders.add_slip(self._register, carrier, producer, **options)
        return producer

    def _generate_load(self) -> SlipOptions:
        waste = self._random.choice(ALL_WASTES)
        is_bulk = waste.packaging["type"] in ("BENNE", "CITERNE")
        packaging_count = 1 if is_bulk else self._random.randint(1, 8)
        kilograms = packaging_count * waste.kilograms_per_packaging * self._random.uniform(0.7, 1.1)
        age = timedelta(seconds=self._random.uniform(3600, 14 * 24 * 3600))
        return {
            **waste.build_options(packaging_count, round(kilograms) / 1000),
            "facility": self._random.choice(self._facilities),
            "created_at": self._register.clock() - age,
        }

    def _generate_profile(self, trade: str) -> dict[str, object]:
        street = f"{self._choose_word(_STREET_TYPES)} des {self._choose_word(_STREET_NAMES)}"
        phone_pairs = (self._random.randrange(100), self._random.randrange(100))
        return {
            "name": f"{trade} {self._choose_word(_LAST_NAMES)}-{self._choose_word(_LAST_NAMES)}",
            "address": f"{self._random.randint(1, 180)} {street} {self._random.choice(_TOWNS)}",
            "contact": self._generate_person_name(),
            "contact_phone": "01 99 00 {:02} {:02}".format(*phone_pairs),
            "security_code": self._random.randint(1000, 9999),
        }

    def _generate_person_name(self) -> str:
        return f"{self._choose_word(_FIRST_NAMES)} {self._choose_word(_LAST_NAMES)}"

    def _choose_word(self, words: str) -> str:
        return self._random.choice(words.split())
