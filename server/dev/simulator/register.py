"""The data of one environment: accounts, tokens and slips."""

import itertools
import secrets
import threading
from collections import defaultdict
from datetime import datetime, timedelta
from typing import NamedTuple

from dev.simulator.accounts import PERMISSIONS_BY_ROLE, Company, Role, User
from dev.simulator.clock import Clock
from dev.simulator.errors import SlipNotFoundError
from dev.simulator.records import normalize_timestamp
from dev.simulator.security_codes import CodeAttemptCounter
from dev.simulator.slips import OtherFamilySlip, Slip, StatusLog
from dev.simulator.tickets import TicketStore

_LOGGED_FIELDS = {"emitted_at", "emitted_by", "taken_over_at", "taken_over_by", "received_at"}


class Grant(NamedTuple):
    user: User
    redirect_uri: str


class Register:
    """Records are immutable: a reader needs no lock, and a read-modify-write holds `lock`."""

    def __init__(self, environment: str, clock: Clock) -> None:
        self.environment = environment
        self.clock = clock
        self.client_id = f"paraphe-{environment}"
        self.client_secret = f"paraphe-{environment}-secret"
        self.lock = threading.RLock()
        self.clear()

    def clear(self) -> None:
        with self.lock:
            self.redirect_uris: set[str] = set()
            self.companies: dict[str, Company] = {}
            self.users: dict[str, User] = {}
            self.status_logs: list[StatusLog] = []
            self.other_family_slips: list[OtherFamilySlip] = []
            self.serial_numbers = itertools.count(1000)
            self.code_attempts = CodeAttemptCounter(self.clock)
            self.grants = TicketStore[Grant](self.clock, timedelta(minutes=10))
            self.downloads = TicketStore[str](self.clock, timedelta(seconds=10))
            self.road_controls = TicketStore[str](self.clock, timedelta(minutes=30))
            self._roles: dict[str, dict[str, Role]] = {}
            self._users_by_token: dict[str, User] = {}
            self._slips: dict[str, Slip] = {}
            self._row_numbers: dict[str, int] = {}
            self._slip_ids_by_org_id: dict[str, set[str]] = defaultdict(set)
            self._slip_ids_by_leg_id: dict[str, str] = {}

    def update_company(self, company: Company, **fields: object) -> Company:
        with self.lock:
            updated = Company.model_validate(dict(self.companies[company.org_id]) | fields)
            self.companies[company.org_id] = updated
        return updated

    def set_membership(self, user: User, company: Company, role: Role | None) -> None:
        """Give `user` a role in `company`, or remove the membership when `role` is None."""
        with self.lock:
            roles = dict(self.get_roles(user))
            if role:
                roles[company.org_id] = role
            else:
                roles.pop(company.org_id, None)
            self._roles[user.id] = roles

    def get_roles(self, user: User) -> dict[str, Role]:
        """Return the role of `user` by company `org_id`."""
        return self._roles.get(user.id, {})

    def get_permitted_org_ids(self, user: User, permission: str) -> set[str]:
        roles = self.get_roles(user)
        return {org_id for org_id in roles if permission in PERMISSIONS_BY_ROLE[roles[org_id]]}

    def issue_token(self, user: User) -> str:
        token = secrets.token_hex(20)
        with self.lock:
            self._users_by_token[token] = user
        return token

    def revoke_tokens(self, user: User) -> None:
        with self.lock:
            self._users_by_token = {
                token: owner for token, owner in self._users_by_token.items() if owner.id != user.id
            }

    def find_token_owner(self, token: str) -> User | None:
        return self._users_by_token.get(token)

    def get_slip(self, slip_id: str, *, include_deleted: bool = False) -> Slip:
        slip = self._slips.get(slip_id)
        if slip is None or (slip.is_deleted and not include_deleted):
            raise SlipNotFoundError(slip_id)
        return slip

    def get_slip_by_readable_id(self, readable_id: str) -> Slip:
        for slip in self.list_slips():
            if slip.readable_id == readable_id:
                return slip
        raise SlipNotFoundError(readable_id)

    def find_slip_id_by_leg_id(self, leg_id: str) -> str | None:
        return self._slip_ids_by_leg_id.get(leg_id)

    def find_row_number(self, slip_id: str) -> int | None:
        """Return the slip's rank in creation order. A deleted slip keeps its rank."""
        return self._row_numbers.get(slip_id)

    def list_slips(self, org_id: str | None = None) -> list[Slip]:
        """Return the slips that name `org_id` (all of them for None), newest first."""
        with self.lock:
            slip_ids = self._slips if org_id is None else self._slip_ids_by_org_id[org_id]
            ordered_ids = sorted(slip_ids, key=self._row_numbers.__getitem__, reverse=True)
            slips = [self._slips[slip_id] for slip_id in ordered_ids]
        return [slip for slip in slips if not slip.is_deleted]

    def save_slip(
        self, slip: Slip, *, user: User | None = None, at: datetime | None = None
    ) -> Slip:
        """Store `slip` with a later `updated_at`, and log its status if that changed."""
        with self.lock:
            previous = self._slips.get(slip.id)
            updated_at = normalize_timestamp(at or self.clock())
            if previous:
                # Two writes never share a timestamp, even under a frozen clock.
                updated_at = max(updated_at, previous.updated_at + timedelta(milliseconds=1))
            slip = slip.model_copy(update={"updated_at": updated_at})
            self.replace_slip(slip)
            if previous is None or previous.status != slip.status:
                self._log_status(slip, previous, user)
        return slip

    def replace_slip(self, slip: Slip) -> None:
        """Store `slip` unchanged, for the platform's writes that do not move `updated_at`."""
        with self.lock:
            previous = self._slips.get(slip.id)
            for org_id in previous.get_org_ids() if previous else ():
                self._slip_ids_by_org_id[org_id].discard(slip.id)
            for org_id in slip.get_org_ids():
                self._slip_ids_by_org_id[org_id].add(slip.id)
            self._slip_ids_by_leg_id.update({leg.id: slip.id for leg in slip.legs})
            self._row_numbers.setdefault(slip.id, len(self._row_numbers))
            self._slips[slip.id] = slip

    def _log_status(self, slip: Slip, previous: Slip | None, user: User | None) -> None:
        changed_fields = {
            name for name in _LOGGED_FIELDS if getattr(slip, name) != getattr(previous, name, None)
        }
        self.status_logs.append(
            StatusLog(
                slip_id=slip.id,
                status=slip.status,
                logged_at=slip.updated_at,
                updated_fields=slip.model_dump(mode="json", include=changed_fields),
                user=user,
            )
        )
