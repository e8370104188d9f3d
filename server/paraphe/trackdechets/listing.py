"""Pages through a carrier's open forms without skipping one.

The platform's cursor is a form id, and a page starts after the first match at or past that form.
If the cursor's form stops matching between two requests, the form after it is silently skipped.
So each page starts a few forms early, and counts only if it starts with a form already listed.
"""

from paraphe.trackdechets.errors import PlatformUnavailableError
from paraphe.trackdechets.graphql import GraphQLCaller, Operation, Reply, parse_payload
from paraphe.trackdechets.operations import PAGE_SIZE, build_page_query
from paraphe.trackdechets.payloads import Form, Payload

OVERLAP_COUNT = 5
REWIND_COUNT = PAGE_SIZE // 2
MAX_REWINDS = 10


class FormPage(Payload):
    forms: list[Form]


def build_page_operation(org_id: str, form_filter: str, cursor: str | None = None) -> Operation:
    return Operation(build_page_query(form_filter), {"orgId": org_id, "cursor": cursor})


def read_all_pages(
    caller: GraphQLCaller, org_id: str, form_filter: str, first_reply: Reply
) -> list[Form]:
    """Return every form of `org_id` that matches `form_filter`, given the first page's reply."""
    forms = parse_page(first_reply)
    is_complete = len(forms) < PAGE_SIZE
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
    overlap_indexes = range(len(forms) - OVERLAP_COUNT, len(forms))
    return next(
        (index for index in overlap_indexes if page and forms[index].id == page[0].id), None
    )


def parse_page(reply: Reply) -> list[Form]:
    return parse_payload(FormPage, reply.get_data()).forms
