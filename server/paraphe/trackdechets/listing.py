"""Pages through a carrier's open forms without skipping one.

The platform's cursor is a form id, and a page starts after the first match at or past that form.
If the cursor's form stops matching between two requests, the form after it is silently skipped.
So each page starts a few forms early, and counts only if it starts with a form already listed.

The same rule makes it safe to request several pages at once, from an earlier listing's cursors.
"""

from collections.abc import Iterable

from paraphe.trackdechets.errors import PlatformUnavailableError
from paraphe.trackdechets.graphql import GraphQLCaller, Operation, Reply, parse_payload
from paraphe.trackdechets.operations import PAGE_SIZE, build_page_query
from paraphe.trackdechets.payloads import Form, Payload

OVERLAP_COUNT = 5
# The overlap of 10 lets up to 9 new forms appear before the pages stop joining.
PREDICTED_PAGE_STRIDE = PAGE_SIZE - 10
REWIND_COUNT = PAGE_SIZE // 2
MAX_REWINDS = 10


class FormPage(Payload):
    forms: list[Form]


def build_page_operation(org_id: str, form_filter: str, cursor: str | None = None) -> Operation:
    return Operation(build_page_query(form_filter), {"orgId": org_id, "cursor": cursor})


def list_page_cursors(forms: list[Form]) -> list[str]:
    """Return the cursors of the pages after the first, if the next listing is like `forms`."""
    page_starts = range(0, len(forms) - PAGE_SIZE + 1, PREDICTED_PAGE_STRIDE)
    return [forms[start + PREDICTED_PAGE_STRIDE - 1].id for start in page_starts]


def join_pages(replies: Iterable[Reply]) -> tuple[list[Form], bool]:
    """Return the forms up to the first gap between pages, and whether they are all the forms."""
    forms: list[Form] = []
    for page in map(parse_page, replies):
        start_index = find_start_index(forms, page) if forms else 0
        if start_index is None:
            break
        forms[start_index:] = page
        if len(page) < PAGE_SIZE:
            return forms, True
    return forms, False


def read_all_pages(
    caller: GraphQLCaller, org_id: str, form_filter: str, replies: Iterable[Reply]
) -> list[Form]:
    """Return every form of `org_id` that matches `form_filter`, given the first pages' replies."""
    forms, is_complete = join_pages(replies)
    rewind_count = 0
    while not is_complete:
        cursor = forms[-OVERLAP_COUNT - 1].id if len(forms) > OVERLAP_COUNT else None
        page = parse_page(caller.execute(build_page_operation(org_id, form_filter, cursor)))
        start_index = 0 if cursor is None else find_start_index(forms, page)
        if start_index is not None:
            forms[start_index:] = page
            is_complete = len(page) < PAGE_SIZE
        elif rewind_count < MAX_REWINDS:
            rewind_count += 1
            del forms[-REWIND_COUNT:]
        else:
            raise PlatformUnavailableError(f"The listing lost its cursor {MAX_REWINDS + 1} times")
    return forms


def find_start_index(forms: list[Form], page: list[Form]) -> int | None:
    """Return the index in `forms` at which `page` starts, or None when they do not overlap."""
    indexes = reversed(range(len(forms)))
    return next((index for index in indexes if page and forms[index].id == page[0].id), None)


def parse_page(reply: Reply) -> list[Form]:
    return parse_payload(FormPage, reply.get_data()).forms
