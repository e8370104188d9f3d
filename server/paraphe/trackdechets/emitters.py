"""Tells which emitters need not sign the appendix 1 slips of an eco-organisme."""

from datetime import datetime, timedelta

from paraphe.clock import get_current_time
from paraphe.trackdechets.graphql import GraphQLCaller
from paraphe.trackdechets.operations import COMPANY_TYPES_LOOKUP

SIGNING_COMPANY_TYPES = frozenset({"WASTEPROCESSOR", "COLLECTOR"})
CACHE_LIFETIME = timedelta(hours=1)


class EmitterWaivers:
    """A per-process cache of a rule that depends only on public company types."""

    def __init__(self) -> None:
        self._is_waived: dict[str, bool] = {}
        self._expires_at: datetime = get_current_time() + CACHE_LIFETIME

    def fetch_waived_sirets(self, caller: GraphQLCaller, sirets: list[str]) -> frozenset[str]:
        """Return those of `sirets` that need not sign.

        An emitter whose lookup fails is left out: the platform always accepts its signature.
        """
        if get_current_time() >= self._expires_at:
            self._is_waived = {}
            self._expires_at = get_current_time() + CACHE_LIFETIME
        is_waived = self._is_waived
        unknown_sirets = [siret for siret in sirets if siret not in is_waived]
        companies, _ = caller.look_up(COMPANY_TYPES_LOOKUP, unknown_sirets)
        for siret, company in companies.items():
            if isinstance(company, dict):
                is_waived[siret] = SIGNING_COMPANY_TYPES.isdisjoint(company["companyTypes"])
        return frozenset(siret for siret in sirets if is_waived.get(siret))
