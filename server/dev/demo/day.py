"""A carrier's working day in the production register, and a short exercise in the sandbox."""

from datetime import timedelta

from dev.demo import companies, wastes
from dev.demo.companies import DemoCompany
from dev.demo.wastes import Waste
from dev.simulator import builders, office
from dev.simulator.accounts import Company, Role
from dev.simulator.builders import SlipOptions
from dev.simulator.register import Register
from dev.simulator.slips import Slip
from dev.simulator.state import Simulator

# Name, email and role in the carrier.
_STAFF: tuple[tuple[str, str, Role], ...] = (
    ("Karim Benali", "karim.benali@example.test", "DRIVER"),
    ("Élodie Marchand", "elodie.marchand@example.test", "DRIVER"),
    ("Sophie Lemaire", "sophie.lemaire@example.test", "ADMIN"),
    ("Hugo Perrin", "hugo.perrin@example.test", "READER"),
)
_FIRST_TRUCK = {"taken_over_by": "Karim Benali", "plate": "GH-482-KL"}
_SECOND_TRUCK = {"taken_over_by": "Élodie Marchand", "plate": "FT-917-BD"}
_FACILITIES_BY_OPERATION = {
    "D 9": companies.TREATMENT_PLANT,
    "R 5": companies.TREATMENT_PLANT,
    "R 1": companies.SOLVENT_PLANT,
    "R 2": companies.SOLVENT_PLANT,
}


class _DayBuilder:
    """Adds one carrier's slips, and each company the first time that a slip names it."""

    def __init__(self, register: Register, carrier: DemoCompany) -> None:
        self.register = register
        self.carrier = self.get_company(carrier)

    def get_company(self, company: DemoCompany) -> Company:
        is_carrier = "TRANSPORTER" in company.company_types
        add_company = builders.add_carrier if is_carrier else builders.add_company
        return self.register.companies.get(company.org_id) or add_company(
            self.register,
            siret=company.org_id,
            name=company.name,
            address=company.address,
            contact=company.contact,
            contact_phone=f"01 99 00 40 {company.serial_number:02}",
            security_code=company.code,
            company_types=company.company_types,
        )

    def add_accounts(self, producer: DemoCompany) -> None:
        for name, email, role in _STAFF:
            builders.add_user(self.register, self.carrier, role, name=name, email=email)
        builders.add_user(
            self.register,
            self.get_company(producer),
            "ADMIN",
            name="Nadia Roussel",
            email="nadia.roussel@example.test",
        )

    def build_options(self, waste: Waste, packaging_count: int, round_label: str) -> SlipOptions:
        return {
            **waste.build_options(packaging_count),
            "facility": self.get_company(self._select_facility(waste)),
            "custom_info": round_label,
            "created_at": self.register.clock() - timedelta(days=2),
        }

    def _select_facility(self, waste: Waste) -> DemoCompany:
        if self.register.environment == "sandbox":
            return companies.TRAINING_PLANT
        return _FACILITIES_BY_OPERATION.get(waste.processing_operation, companies.RECYCLING_PLANT)

    def add_slips(
        self,
        producer: DemoCompany,
        round_label: str,
        loads: dict[Waste, int],
        work_site: dict[str, str] | None = None,
    ) -> list[Slip]:
        """Add one slip per waste of `loads`, which gives its packaging count."""
        company = self.get_company(producer)
        slips = []
        for waste, packaging_count in loads.items():
            options = self.build_options(waste, packaging_count, round_label)
            options["work_site"] = work_site
            slips.append(builders.add_slip(self.register, self.carrier, company, **options))
        return slips

    def sign_emission(self, slip: Slip, minutes_ago: int) -> None:
        time = self.register.clock() - timedelta(minutes=minutes_ago)
        signer = slip.emitter.company.contact or ""
        office.sign_emission(
            self.register, slip.id, emitted_by=signer, emitted_at=time, logged_at=time
        )

    def sign_pickup(self, slip: Slip, minutes_ago: int, taken_over_by: str, plate: str) -> None:
        self.sign_emission(slip, minutes_ago)
        time = self.register.clock() - timedelta(minutes=minutes_ago)
        office.sign_transport(
            self.register,
            slip.id,
            taken_over_by=taken_over_by,
            taken_over_at=time,
            plate=plate,
            logged_at=time,
        )


def load_demo(simulator: Simulator) -> None:
    """Add the demo data to both registers."""
    day = _DayBuilder(simulator.prod, companies.CARRIER)
    day.add_accounts(companies.BODY_SHOP)
    _add_ordinary_pickups(day)
    _add_special_pickups(day)
    _add_loads_on_board(day)
    for family in ("bsdas", "bsdas", "bsffs"):
        builders.add_other_family_slip(day.register, day.carrier, family)
    _add_exercise(_DayBuilder(simulator.sandbox, companies.TRAINING_CARRIER))


def _add_ordinary_pickups(day: _DayBuilder) -> None:
    machine_shop_loads = {
        wastes.CUTTING_FLUID: 2,
        wastes.GRINDING_SLUDGE: 3,
        wastes.SOILED_RAGS: 4,
        wastes.SOLVENTS: 2,
        wastes.AEROSOLS: 1,
        wastes.SOILED_PACKAGING: 2,
    }
    day.add_slips(companies.MACHINE_SHOP, "T1", machine_shop_loads)
    garage_loads = {
        wastes.ENGINE_OIL: 1,
        wastes.OIL_FILTERS: 2,
        wastes.LEAD_BATTERIES: 1,
        wastes.COOLANT: 2,
    }
    day.add_slips(companies.GARAGE, "T1", garage_loads)
    work_site_loads = {wastes.POLLUTED_SOIL: 1, wastes.TREATED_WOOD: 1, wastes.PAINT: 2}
    day.add_slips(companies.BUILDER, "T2", work_site_loads, companies.WORK_SITE)


def _add_special_pickups(day: _DayBuilder) -> None:
    register, carrier = day.register, day.carrier
    partner = day.get_company(companies.PARTNER_CARRIER)

    # The producer has already signed two of these four slips.
    day.add_slips(companies.PLATING_SHOP, "T2", {wastes.HYDROXIDE_SLUDGE: 2, wastes.SOILED_RAGS: 2})
    baths = {wastes.PICKLING_ACID: 2, wastes.ALKALINE_BATH: 1}
    for slip in day.add_slips(companies.PLATING_SHOP, "T2", baths):
        day.sign_emission(slip, minutes_ago=16 * 60)

    # A partner takes the second leg of the last slip.
    day.add_slips(companies.PRINTER, "T3", {wastes.INK: 9, wastes.DEVELOPER: 12})
    options = day.build_options(wastes.SOLVENTS, 1, "T3")
    options["later_carriers"] = [partner]
    builders.add_slip(register, carrier, day.get_company(companies.PRINTER), **options)

    for waste, status in ((wastes.PAINT, "RESEALED"), (wastes.AEROSOLS, "SIGNED_BY_TEMP_STORER")):
        options = day.build_options(waste, 6, "T3")
        options["status"] = status
        first_leg = {"takenOverBy": "Élodie Marchand", "numberPlate": _SECOND_TRUCK["plate"]}
        options["changes"] = {"takenOverBy": "Élodie Marchand", "transporters": {0: first_leg}}
        builders.add_temporary_storage_slip(
            register,
            carrier,
            day.get_company(companies.STORAGE_SITE),
            producer=day.get_company(companies.LABORATORY),
            **options,
        )

    # The driver fills in the quantity and packaging of the appendix 1 slip.
    day.add_slips(companies.BODY_SHOP, "T1", {wastes.PAINT: 1})
    options = day.build_options(wastes.OIL_FILTERS, 1, "T1")
    options.update({"quantity": None, "packagings": ()})
    builders.add_appendix1_round(
        register, carrier, [day.get_company(companies.BODY_SHOP)], **options
    )

    # The platform signs for a private individual when the slip is sealed.
    options = day.build_options(wastes.FUEL_OIL, 2, "T2")
    options["status"] = "SIGNED_BY_PRODUCER"
    builders.add_private_individual_slip(register, carrier, **options)


def _add_loads_on_board(day: _DayBuilder) -> None:
    loads = {wastes.SOLVENTS: 4, wastes.SOILED_PACKAGING: 3, wastes.FLUORESCENT_TUBES: 1}
    for slip in day.add_slips(companies.LABORATORY, "T1", loads):
        day.sign_pickup(slip, 50, **_FIRST_TRUCK)
    for slip in day.add_slips(companies.LABORATORY, "T3", {wastes.SEPARATOR_WATER: 1}):
        day.sign_pickup(slip, 85, **_SECOND_TRUCK)


def _add_exercise(day: _DayBuilder) -> None:
    day.add_accounts(companies.TRAINING_GARAGE)
    workshop_loads = {wastes.SOILED_RAGS: 2, wastes.PAINT: 1, wastes.CUTTING_FLUID: 1}
    day.add_slips(companies.TRAINING_WORKSHOP, "Exercice", workshop_loads)
    day.add_slips(companies.TRAINING_GARAGE, "Exercice", {wastes.ENGINE_OIL: 1, wastes.COOLANT: 1})
    for slip in day.add_slips(companies.TRAINING_GARAGE, "Exercice", {wastes.LEAD_BATTERIES: 1}):
        day.sign_pickup(slip, 24 * 60, **_FIRST_TRUCK)
