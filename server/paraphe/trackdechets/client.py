"""The client of one platform environment."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, replace
from datetime import timedelta
from http import HTTPStatus
from typing import Any
from urllib.parse import urlencode

import httpx
from pydantic import Field

from paraphe.clock import get_current_time
from paraphe.companies.schemas import Company
from paraphe.documents.schemas import InspectionLink
from paraphe.route.schemas import FamilyCount, SlipFamily
from paraphe.signatures.schemas import SignatureFailure
from paraphe.slips import QuantityType, Slip
from paraphe.trackdechets import accounts, listing, operations
from paraphe.trackdechets.budget import Priority
from paraphe.trackdechets.emitters import EmitterWaivers
from paraphe.trackdechets.errors import (
    PlatformError,
    PlatformGrantError,
    PlatformRefusalError,
    PlatformUnavailableError,
)
from paraphe.trackdechets.graphql import GraphQLCaller, GraphQLError, Operation, parse_payload
from paraphe.trackdechets.http import HttpSession, PlatformConfig, parse_json
from paraphe.trackdechets.mapping import map_slip
from paraphe.trackdechets.payloads import Form, Payload
from paraphe.trackdechets.pickup import (
    Pickup,
    build_contact_update,
    build_pickup_operation,
    find_refusal,
)
from paraphe.trackdechets.refusals import convert_error
from paraphe.trackdechets.requirements import Carrier, list_eco_organisme_emitters
from paraphe.trackdechets.state import SlipState

MAX_PDFS_PER_REQUEST = 5
MAX_PDF_BYTES = 10_000_000
# Short, because the route waits for these counts but does not need them.
COUNT_TIMEOUT_SECONDS = 3
INSPECTION_LINK_LIFETIME = timedelta(minutes=30)
UNREADABLE_FAILURES = (SignatureFailure.SLIP_DELETED, SignatureFailure.NOT_THE_CARRIER)


@dataclass(frozen=True)
class Listing:
    """A carrier's route. The role fields of `company` are those of the user who listed it."""

    company: Company
    slips: list[Slip]
    # Lets the next listing request several pages at once.
    page_cursors: Sequence[str] = ()


class TokenReply(Payload):
    access_token: str = Field(alias="access_token", min_length=1, repr=False)


class Connection(Payload):
    total_count: int


class PlatformClient:
    """Calls the platform on behalf of the user whose `token` each method takes.

    Every request can raise PlatformUnavailableError, and PlatformAuthenticationError when it
    carries a token.
    """

    def __init__(
        self, config: PlatformConfig, transport: httpx.BaseTransport | None = None
    ) -> None:
        self._config = config
        self._api_url = config.api_url.rstrip("/")
        self._session = HttpSession(transport)
        self._emitter_waivers = EmitterWaivers()

    def close(self) -> None:
        self._session.close()

    def build_authorization_url(self, redirect_uri: str, state: str) -> str:
        query = {
            "response_type": "code",
            "client_id": self._config.client_id,
            "redirect_uri": redirect_uri,
            "state": state,
        }
        return f"{self._config.ui_url.rstrip('/')}/oauth2/authorize/dialog?{urlencode(query)}"

    def exchange_code(self, code: str, redirect_uri: str) -> str:
        """Return the platform token for the authorization `code`, or raise PlatformGrantError."""
        response = self._session.send(
            Priority.SIGNATURE,
            "POST",
            f"{self._api_url}/oauth2/token",
            auth=(self._config.client_id, self._config.client_secret.get_secret_value()),
            data={"grant_type": "authorization_code", "code": code, "redirect_uri": redirect_uri},
        )
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            raise PlatformGrantError("The platform refused the OAuth client id or secret")
        if not response.is_success:
            raise PlatformGrantError(f"The token request got HTTP {response.status_code}")
        return parse_payload(TokenReply, parse_json(response)).access_token

    def fetch_account(self, token: str, priority: Priority = Priority.ROUTE) -> accounts.Account:
        """Return the user and all of their companies, carriers or not."""
        return accounts.fetch_account(self._create_caller(token, priority))

    def list_slips(
        self,
        token: str,
        org_id: str,
        priority: Priority = Priority.ROUTE,
        page_cursors: Sequence[str] = (),
    ) -> Listing:
        """Return every slip that carrier `org_id` must collect or has on board.

        The `page_cursors` of an earlier listing change the request count, never the result.
        """
        caller = self._create_caller(token, priority)
        first_filter = operations.FIRST_SHIPMENT_FILTER
        storage_filter = operations.AFTER_STORAGE_FILTER
        replies = caller.execute_lazily(
            [
                accounts.FIRST_ACCOUNT_PAGE,
                listing.build_page_operation(org_id, storage_filter),
                *(
                    listing.build_page_operation(org_id, first_filter, cursor)
                    for cursor in [None, *page_cursors]
                ),
            ]
        )
        profile = accounts.read_profile(caller, next(replies), org_id)
        storage_forms = listing.read_all_pages(caller, org_id, storage_filter, [next(replies)])
        first_forms = listing.read_all_pages(caller, org_id, first_filter, replies)
        forms = first_forms + storage_forms
        carrier = self._load_carrier(caller, profile, forms)
        slips = [slip for form in forms if (slip := map_slip(form, carrier))]
        is_carrier = bool(slips) or "TRANSPORTER" in profile.company_types
        company = accounts.map_company(profile, is_carrier=is_carrier)
        return Listing(company, slips, listing.list_page_cursors(first_forms))

    def count_other_families(
        self, token: str, company: Company, priority: Priority = Priority.ROUTE
    ) -> list[FamilyCount]:
        """Return the other slip families in which `company` is the carrier on an open slip."""
        identifier = "vatNumber" if company.is_foreign else "siret"
        variables = {"company": {identifier: {"_eq": company.org_id}}}
        caller = replace(
            self._create_caller(token, priority), timeout_seconds=COUNT_TIMEOUT_SECONDS
        )
        data = caller.execute(Operation(operations.FAMILY_COUNTS_QUERY, variables)).get_data()
        counts = {family: parse_payload(Connection, data.get(family)) for family in SlipFamily}
        return [
            FamilyCount(family=family, count=connection.total_count)
            for family, connection in counts.items()
            if connection.total_count
        ]

    def read_slips(self, token: str, org_id: str, slip_ids: Sequence[str]) -> dict[str, SlipState]:
        """Return the current state of each of `slip_ids` for carrier `org_id`.

        Up to 20 readable slips take one request. It also reads the company's profile, so that a
        receipt or contact that the office has just added counts at once.
        """
        caller = self._create_caller(token, Priority.SIGNATURE)
        results, account_reply = caller.look_up(
            operations.FORM_LOOKUP, slip_ids, companion=accounts.FIRST_ACCOUNT_PAGE
        )
        if account_reply is None:
            return {}
        profile = accounts.read_profile(caller, account_reply, org_id)
        errors = {key: value for key, value in results.items() if isinstance(value, GraphQLError)}
        forms = {key: parse_payload(Form, results[key]) for key in results if key not in errors}
        carrier = self._load_carrier(caller, profile, list(forms.values()))
        return {
            slip_id: SlipState.from_form(forms[slip_id], carrier)
            if slip_id in forms
            else SlipState(None, carrier, [], get_read_failure(errors[slip_id]))
            for slip_id in slip_ids
        }

    def sign_pickup(self, token: str, state: SlipState, pickup: Pickup) -> SlipState:
        """Apply the corrections and the remaining signatures of `pickup`, and return the result.

        The platform signs whichever leg is next, so `state` must have just been read and have no
        conflict. Raises PlatformRefusalError, after which earlier steps stay applied.
        """
        slip = state.slip
        if slip is None:
            raise PlatformRefusalError(state.terminal_failure or SignatureFailure.SLIP_MOVED_ON)
        if failure := state.find_conflict(slip.leg_index) or find_refusal(slip, pickup):
            raise PlatformRefusalError(failure)
        if not state.carrier.profile.can_sign:
            # The platform checks the role only at transport, after it has recorded the emission.
            raise PlatformRefusalError(SignatureFailure.SIGNATURE_NOT_ALLOWED)
        leg = state.legs[slip.leg_index]
        if contact_update := build_contact_update(leg, state.carrier.profile):
            self._mutate(token, contact_update)
        data = self._mutate(token, build_pickup_operation(slip, leg, pickup))
        return SlipState.from_form(parse_payload(Form, data.get("transport")), state.carrier)

    def restore_quantity_type(self, token: str, slip_id: str, quantity_type: QuantityType) -> None:
        """Undo the quantity type update of a pickup whose emission was then refused."""
        update = {"id": slip_id, "wasteDetails": {"quantityType": quantity_type}}
        self._mutate(token, Operation(operations.UPDATE_FORM_MUTATION, {"update": update}))

    def create_inspection_link(self, token: str, slip_id: str) -> InspectionLink:
        """Return a public link to the PDF of a slip in transit, or raise PlatformRefusalError."""
        expires_at = get_current_time() + INSPECTION_LINK_LIFETIME
        operation = Operation(operations.INSPECTION_LINK_MUTATION, {"input": {"bsdId": slip_id}})
        data = self._mutate(token, operation)
        return parse_payload(InspectionLink, data | {"expiresAt": expires_at})

    def check_pdf_budget(self) -> None:
        """Raise the PlatformRateLimitError that `download_pdfs` would raise now, if any."""
        self._session.budget.check_request(Priority.BACKGROUND)

    def download_pdfs(
        self, token: str, slip_ids: Sequence[str]
    ) -> dict[str, bytes | PlatformError]:
        """Return the PDF, or the error, of each of at most MAX_PDFS_PER_REQUEST `slip_ids`."""
        caller = self._create_caller(token, Priority.BACKGROUND)
        links, _ = caller.look_up(operations.PDF_LINK_LOOKUP, slip_ids)
        # A link expires after 10 s, and the platform renders each PDF on request.
        with ThreadPoolExecutor(MAX_PDFS_PER_REQUEST) as executor:
            return dict(zip(links, executor.map(self._download_pdf, links.values()), strict=True))

    def _download_pdf(self, link: GraphQLError | dict[str, Any]) -> bytes | PlatformError:
        if isinstance(link, GraphQLError):
            return convert_error(link)
        url = str(link.get("downloadLink"))
        if not url.startswith(f"{self._api_url}/"):
            return PlatformUnavailableError(f"The download link is not under {self._api_url}")
        try:
            # Above BACKGROUND, so that the budget does not waste a link that it has granted.
            response = self._session.send(Priority.ROUTE, "GET", url)
        except PlatformError as error:
            return error
        content = response.content
        if not response.is_success or not content.startswith(b"%PDF-"):
            return PlatformUnavailableError(f"The HTTP {response.status_code} reply is not a PDF")
        if len(content) > MAX_PDF_BYTES:
            return PlatformUnavailableError(f"The PDF is larger than {MAX_PDF_BYTES} bytes")
        return content

    def _mutate(self, token: str, operation: Operation) -> dict[str, Any]:
        reply = self._create_caller(token, Priority.SIGNATURE).execute(operation)
        if reply.errors:
            raise convert_error(reply.errors[0], operation.variables.get("code"))
        return reply.get_data()

    def _load_carrier(
        self, caller: GraphQLCaller, profile: accounts.CompanyProfile, forms: list[Form]
    ) -> Carrier:
        emitter_sirets = list_eco_organisme_emitters(forms)
        return Carrier(profile, self._emitter_waivers.fetch_waived_sirets(caller, emitter_sirets))

    def _create_caller(self, token: str, priority: Priority) -> GraphQLCaller:
        return GraphQLCaller(self._session, f"{self._api_url}/", token, priority)


def get_read_failure(error: GraphQLError) -> SignatureFailure:
    """Return why a slip cannot be read, or raise when `error` does not say that it never will."""
    exception = convert_error(error)
    if isinstance(exception, PlatformRefusalError) and exception.failure in UNREADABLE_FAILURES:
        return exception.failure
    raise PlatformUnavailableError(f"Reading a slip failed with {error.code}")
