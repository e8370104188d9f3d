"""Page sizes and cursor connections."""

from collections.abc import Sequence
from typing import Protocol

from dev.simulator.errors import ValidationFailedError
from dev.simulator.records import Fields

DEFAULT_PAGE_SIZE = 50


class Node(Protocol):
    @property
    def id(self) -> str: ...


def get_page_size(first: int | None, maximum: int) -> int:
    if first is None:
        return DEFAULT_PAGE_SIZE
    if first < 1:
        raise ValidationFailedError("`first` doit être positif")
    if first > maximum:
        raise ValidationFailedError(f"`first` doit être inférieur à {maximum}")
    return first


def build_connection(nodes: Sequence[Node], page_size: int, after: str | None) -> Fields:
    """Return the page that follows the node `after`. An unknown cursor gives an empty page."""
    start = 0
    if after:
        start = next(
            (index + 1 for index, node in enumerate(nodes) if node.id == after), len(nodes)
        )
    page = nodes[start : start + page_size]
    return {
        "totalCount": len(nodes),
        "edges": [{"cursor": node.id, "node": node} for node in page],
        "pageInfo": {
            "hasNextPage": start + page_size < len(nodes),
            "hasPreviousPage": start > 0,
            "startCursor": page[0].id if page else None,
            "endCursor": page[-1].id if page else None,
        },
    }
