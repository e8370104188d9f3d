"""Reuses the rendered fields of slips that have not changed since an earlier `forms` query.

graphql-core needs three times the platform's latency to render a page. Under a fleet's load the
simulator would then be the bottleneck, and its delays would be measured as the server's.
"""

import re
from typing import Any

from dev.simulator.records import Fields
from dev.simulator.slips import Slip

# With a directive or another slip's fields, a slip's result depends on more than the slip.
_UNCACHEABLE_QUERY = re.compile(r"@|\bgrouping\b|\bgroupedIn\b")

# The record and its result, by operation, alias and slip id. A change replaces the record.
RenderedSlips = dict[tuple[str, str, str], tuple[Slip, Fields]]


class ListingCache:
    """The use of `rendered_slips` by one execution of `query`."""

    def __init__(
        self, rendered_slips: RenderedSlips, query: str, operation_name: str | None
    ) -> None:
        self._rendered_slips = rendered_slips
        self._is_enabled = not _UNCACHEABLE_QUERY.search(query)
        self._operation_key = f"{operation_name} {query}"
        self._pages: dict[str, list[tuple[Slip, Fields | None]]] = {}

    def remove_rendered_slips(self, alias: str, slips: list[Slip]) -> list[Slip]:
        """Return those of `slips`, the page of root field `alias`, that must be rendered."""
        if not self._is_enabled:
            return slips
        page = self._pages[alias] = [(slip, self._find_fields(alias, slip)) for slip in slips]
        return [slip for slip, fields in page if fields is None]

    def complete_pages(self, data: dict[str, Any]) -> None:
        """Put the removed slips back into the execution's `data`, and store the new results."""
        for alias, page in self._pages.items():
            new_results = iter(data[alias])
            data[alias] = [next(new_results) if fields is None else fields for _, fields in page]
            for (slip, _), fields in zip(page, data[alias], strict=True):
                self._rendered_slips[self._operation_key, alias, slip.id] = (slip, fields)

    def _find_fields(self, alias: str, slip: Slip) -> Fields | None:
        record, fields = self._rendered_slips.get(
            (self._operation_key, alias, slip.id), (None, None)
        )
        return fields if record is slip else None
