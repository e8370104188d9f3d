"""A slip as read from the platform just before or after signing."""

from dataclasses import dataclass, field

from paraphe.signatures.schemas import SignatureFailure
from paraphe.slips import Slip, SlipStage
from paraphe.trackdechets.legs import Leg, Signature, list_legs
from paraphe.trackdechets.mapping import map_slip
from paraphe.trackdechets.payloads import Form
from paraphe.trackdechets.requirements import Carrier


@dataclass(frozen=True)
class SlipState:
    """One slip for one carrier. `slip` is None when the slip is not on that carrier's route."""

    slip: Slip | None
    carrier: Carrier = field(repr=False)
    legs: list[Leg] = field(repr=False)
    # Set when no leg can be signed any more: the slip is deleted, cancelled or unreadable.
    terminal_failure: SignatureFailure | None = None

    @classmethod
    def from_form(cls, form: Form, carrier: Carrier) -> "SlipState":
        failure = SignatureFailure.SLIP_CANCELED if form.status == "CANCELED" else None
        return cls(map_slip(form, carrier), carrier, list_legs(form), failure)

    def get_emission(self, leg_index: int) -> Signature | None:
        """Return the emission that precedes the carrier's leg `leg_index`, whatever the status."""
        leg = self._find_own_leg(leg_index)
        return leg.emission if leg else None

    def get_transport(self, leg_index: int) -> Signature | None:
        """Return the transport signature of the carrier's leg `leg_index`, whatever the status."""
        leg = self._find_own_leg(leg_index)
        return leg.transport if leg else None

    def find_conflict(self, leg_index: int) -> SignatureFailure | None:
        """Return why the carrier cannot take over leg `leg_index` now, or None when it can."""
        if self.terminal_failure is not None:
            return self.terminal_failure
        leg = self._find_own_leg(leg_index)
        if leg is None:
            return SignatureFailure.NOT_THE_CARRIER
        if leg.transport is not None:
            return SignatureFailure.SLIP_ALREADY_TAKEN
        slip = self.slip
        if slip is None or slip.stage is not SlipStage.TO_COLLECT or slip.leg_index != leg_index:
            return SignatureFailure.SLIP_MOVED_ON
        return None

    def _find_own_leg(self, leg_index: int) -> Leg | None:
        if leg_index >= len(self.legs):
            return None
        leg = self.legs[leg_index]
        return leg if leg.transporter.company.org_id == self.carrier.profile.org_id else None
