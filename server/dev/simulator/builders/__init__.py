"""Functions that add valid records to a register, with defaults for every field."""

from dev.simulator.builders.accounts import (
    add_carrier,
    add_company,
    add_facility,
    add_foreign_carrier,
    add_user,
    make_siret,
)
from dev.simulator.builders.slips import SlipOptions, add_slip
from dev.simulator.builders.special_slips import (
    add_appendix1_round,
    add_foreign_ship_slip,
    add_other_family_slip,
    add_private_individual_slip,
    add_temporary_storage_slip,
)

__all__ = [
    "SlipOptions",
    "add_appendix1_round",
    "add_carrier",
    "add_company",
    "add_facility",
    "add_foreign_carrier",
    "add_foreign_ship_slip",
    "add_other_family_slip",
    "add_private_individual_slip",
    "add_slip",
    "add_temporary_storage_slip",
    "add_user",
    "make_siret",
]
