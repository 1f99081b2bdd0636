import importlib
from pathlib import Path

import pytest
from starlette.routing import compile_path

from tests.access.routes import list_routes_with_id
from tests.access.table import ACCESS_ROWS

for row_file in sorted(Path(__file__).with_name("rows").glob("*.py")):
    importlib.import_module(f"tests.access.rows.{row_file.stem}")


@pytest.fixture
async def actors(club, create_club, learner, peer, instructor):
    other_group_ids = [await club.add_group("Class B")]
    other_club = await create_club("birch")
    anonymous = await club.add_account("guest")
    del anonymous.client.headers["Authorization"]

    # A member while the row creates its data, who leaves just before the request.
    former_member = await club.add_account("sota")
    former_member.client.event_hooks["request"].append(
        lambda _request: club.leave_group(former_member, club.group_id)
    )
    return {
        "owner": learner,
        "peer": peer,
        "other_group": await club.add_account("mei", group_ids=other_group_ids),
        "former_member": former_member,
        "instructor": instructor,
        "other_instructor": await club.add_account("abe", "instructor", other_group_ids),
        "unassigned_admin": await club.add_account("sato", "admin", group_ids=[]),
        "other_organisation": await other_club.add_account("yui"),
        "other_organisation_admin": await other_club.add_account("ito", "admin"),
        "anonymous": anonymous,
    }


def is_request_for_route(request, route):
    method, path = route.split()
    path_pattern, _, _ = compile_path(path)
    return request.method == method and path_pattern.match(request.url.path)


@pytest.mark.parametrize("row", ACCESS_ROWS, ids=lambda row: row.send_request.__name__)
async def test_each_actor_gets_the_expected_status(club, actors, row):
    responses = {
        name: await row.send_request(club, actors["owner"], actor) for name, actor in actors.items()
    }

    assert is_request_for_route(responses["owner"].request, row.route)
    assert {name: item.status_code for name, item in responses.items()} == row.expected_statuses


def test_every_route_that_takes_an_id_has_a_row(app):
    assert list_routes_with_id(app) - {row.route for row in ACCESS_ROWS} == set()


@pytest.mark.parametrize(
    "route", ["GET /comments", "POST /comments", "PATCH /media/{media_id}/upload"]
)
def test_ids_are_found_in_queries_bodies_and_undocumented_routes(app, route):
    assert route in list_routes_with_id(app)
