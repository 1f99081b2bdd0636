"""The access table. Each module of `tests.access.rows` adds the rows of one domain."""

from collections.abc import Callable
from dataclasses import dataclass

ACTOR_NAMES = (
    "owner",
    "peer",
    "other_group",
    "former_member",
    "instructor",
    "other_instructor",
    "unassigned_admin",
    "other_organisation",
    "other_organisation_admin",
    "anonymous",
)
STAFF_NAMES = ("instructor", "other_instructor", "unassigned_admin", "other_organisation_admin")

# A route for learners refuses staff by role, whether or not the id exists.
LEARNERS_ONLY = dict.fromkeys(STAFF_NAMES, 403)


@dataclass(frozen=True)
class AccessRow:
    route: str
    send_request: Callable
    expected_statuses: dict[str, int]


ACCESS_ROWS = []


def expect_access(route, default=404, **statuses):
    """Add a row for `route`, such as "GET /records/{record_id}".

    The decorated function takes `(club, owner, actor)`. It creates something of `owner` and returns
    the response to `actor`'s request for it. Actors that `statuses` omits must get `default`.
    """

    def add_row(send_request):
        expected_statuses = dict.fromkeys(ACTOR_NAMES, default) | {"anonymous": 401} | statuses
        ACCESS_ROWS.append(AccessRow(route, send_request, expected_statuses))
        return send_request

    return add_row
