import pytest
from sqlalchemy import update

from kotsu.groups.models import Membership
from kotsu.realtime.publisher import publish_event
from kotsu.realtime.schemas import EventType, RealtimeEvent
from kotsu.transactions import open_unit_of_work
from tests.support.api import build_record, create_record, delete_record, put_record
from tests.support.comments import create_comment, delete_comment, share_record
from tests.support.evaluations import create_evaluation, mark_achieved
from tests.support.learning import put_condition_log
from tests.support.sockets import receive_event


@pytest.fixture
async def accounts(club, create_club, learner, peer, instructor):
    other_group_ids = [await club.add_group("Class B")]
    return [
        learner,
        peer,
        instructor,
        await club.add_account("mei", group_ids=other_group_ids),
        await club.add_account("abe", "instructor", other_group_ids),
        await club.add_account("sato", "admin", group_ids=[]),
        await (await create_club("birch")).add_account("yui"),
    ]


@pytest.fixture
def collect_event_types(accounts, connect_account, resources):
    async def collect_types(action):
        """Await `action`. Return the event types that it caused, by the recipient's login ID."""
        sockets = {account.login_id: await connect_account(account) for account in accounts}
        await action
        # Events arrive in order, so this sentinel follows every event of `action`.
        async with open_unit_of_work(resources) as session:
            sentinel = RealtimeEvent(type=EventType.PONG)
            publish_event(session, sentinel, [account.id for account in accounts])

        types_by_login_id = {}
        for login_id, socket in sockets.items():
            while (event := await receive_event(socket))["type"] != "pong":
                types_by_login_id.setdefault(login_id, []).append(event["type"])
        return types_by_login_id

    return collect_types


def list_recipients(types_by_login_id, event_type):
    return [login_id for login_id, types in types_by_login_id.items() if event_type in types]


async def test_shared_record_is_announced_to_its_group(learner, collect_event_types):
    event_types = await collect_event_types(share_record(learner))

    assert list_recipients(event_types, "record.shared") == ["hana", "ren", "mori"]


async def test_private_record_causes_no_event_for_those_who_cannot_read_it(
    learner, collect_event_types
):
    assert set(await collect_event_types(create_record(learner))) <= {"hana", "mori"}


async def test_editing_a_shared_record_does_not_announce_it_again(learner, collect_event_types):
    record = await share_record(learner)

    event_types = await collect_event_types(put_record(learner, record, selfRating=3))

    assert event_types == {"mori": ["learner.updated"]}


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_changed_entry_is_announced_to_the_instructor(learner, collect_event_types, method):
    record = await create_record(learner, phases=["before", "attempt"])
    entry = record["entries"][0] | {"recordId": record["id"], "text": "Look up."}

    event_types = await collect_event_types(
        learner.client.request(method, f"/entries/{entry['id']}", json=entry)
    )

    assert event_types == {"mori": ["learner.updated"]}


async def test_private_record_is_announced_to_the_instructor(learner, collect_event_types):
    assert (await collect_event_types(create_record(learner)))["mori"] == ["record.created"]


async def test_condition_log_is_announced_to_the_instructor_only(learner, collect_event_types):
    event_types = await collect_event_types(put_condition_log(learner, pain=4))

    assert event_types == {"mori": ["learner.updated"]}


async def test_evaluation_of_a_shared_record_reaches_no_peer(
    learner, instructor, collect_event_types
):
    record = await share_record(learner)

    assert await collect_event_types(create_evaluation(instructor, record)) == {
        "hana": ["notification.created", "evaluation.created"],
        "mori": ["evaluation.created"],
    }


async def test_achieved_skill_is_announced_to_its_learner(learner, instructor, collect_event_types):
    event_types = await collect_event_types(mark_achieved(instructor, [learner]))

    assert event_types == {"hana": ["notification.created", "skill.achieved"]}


async def test_hidden_record_is_withdrawn_from_its_group(learner, instructor, collect_event_types):
    path = f"/records/{(await share_record(learner))['id']}/hidden"

    event_types = await collect_event_types(instructor.client.put(path))

    assert list_recipients(event_types, "record.unshared") == ["hana", "ren", "mori"]


async def test_two_awards_send_one_event_to_their_learner(learner, collect_event_types):
    event_types = await collect_event_types(create_record(learner, phases=("before", "after")))

    assert event_types["hana"] == ["points.changed"]


async def test_comment_sends_each_reader_its_own_events(learner, peer, collect_event_types):
    record = await share_record(learner)

    assert await collect_event_types(create_comment(peer, record)) == {
        "hana": ["comment.created", "notification.created"],
        "ren": ["comment.created", "points.changed"],
        "mori": ["comment.created"],
    }


async def test_comment_on_a_private_record_reaches_no_peer(learner, collect_event_types):
    record = await create_record(learner)

    assert list(await collect_event_types(create_comment(learner, record))) == ["hana", "mori"]


async def test_open_socket_gets_no_event_after_its_user_leaves_the_group(
    club, learner, peer, collect_event_types
):
    record = await share_record(learner)
    await create_comment(peer, record)

    async def reply_after_departure():
        await club.leave_group(peer, club.group_id)
        await create_comment(learner, record)

    assert list(await collect_event_types(reply_after_departure())) == ["hana", "mori"]


async def test_deleted_comment_is_announced_to_readers(learner, peer, collect_event_types):
    comment = await create_comment(peer, await share_record(learner))

    event_types = await collect_event_types(delete_comment(learner, comment))

    assert list_recipients(event_types, "comment.deleted") == ["hana", "ren", "mori"]


async def test_deleted_record_is_withdrawn_from_its_group(learner, collect_event_types):
    event_types = await collect_event_types(delete_record(learner, await share_record(learner)))

    assert list_recipients(event_types, "record.unshared") == ["hana", "ren", "mori"]


async def test_record_of_a_promoted_learner_causes_no_event_for_other_instructors(
    club, learner, collect_event_types
):
    record = await create_record(learner)
    await club.execute_statement(
        update(Membership).filter_by(user_id=learner.id).values(is_instructor=True)
    )

    assert list(await collect_event_types(delete_record(learner, record))) == ["hana"]


async def test_rolled_back_save_sends_no_event(learner, collect_event_types):
    assert await collect_event_types(put_record(learner, build_record(entries=[]))) == {}


async def test_event_carries_ids_only(learner, peer, connect_account):
    record = await share_record(learner)
    socket = await connect_account(learner)

    comment = await create_comment(peer, record)

    expected = {"type": "comment.created", "recordId": record["id"], "commentId": comment["id"]}
    assert await receive_event(socket) == expected
