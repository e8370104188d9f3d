"""The server's share of the fictional demo data."""

from collections.abc import Iterable

from dev.demo import DEMO_CARRIER_ORG_IDS, DEMO_CODES, DEMO_SITES, load_demo
from dev.simulator import Simulator
from paraphe.schemas import MIN_TIMESTAMP, Environment, Position
from paraphe.sites.schemas import SiteEdit
from paraphe.sites.store import apply_site_edit


def seed_demo_sites(environments: Iterable[Environment]) -> None:
    """Store the demo sites, dated so early that any edit made in the app stays."""
    for environment in environments:
        for site in DEMO_SITES[environment]:
            edit = SiteEdit(
                org_id=site.org_id,
                address=site.address,
                position=Position(latitude=site.latitude, longitude=site.longitude),
                access_note=site.access_note,
                edited_at=MIN_TIMESTAMP,
            )
            apply_site_edit(environment, DEMO_CARRIER_ORG_IDS[environment], edit)


def describe_demo(environments: Iterable[Environment]) -> str:
    """Return the demo accounts and producer codes, as text for the console."""
    simulator = Simulator()
    load_demo(simulator)
    lines = []
    for environment in environments:
        carrier_org_id = DEMO_CARRIER_ORG_IDS[environment]
        lines.append(f"Demo accounts ({environment}, fictional):")
        register = simulator.registers[environment]
        for user in register.users.values():
            role = register.get_roles(user).get(carrier_org_id, "no carrier")
            lines.append(f"  {user.name}: {role}")
        lines.append(f"Producer codes ({environment}):")
        lines.extend(f"  {company.code}  {company.name}" for company in DEMO_CODES[environment])
    return "\n".join(lines)
