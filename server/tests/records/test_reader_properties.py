"""After any sequence of changes, a record has exactly the readers that the rules give it."""

from dataclasses import dataclass, field
from uuid import UUID, uuid4

from hypothesis import example, given, strategies

from kotsu.records.visibility import select_reader_ids
from tests.support.api import create_record, put_record

GROUP_INDEXES = [0, 1]


@dataclass
class ReaderModel:
    """The rules of docs/visibility.md. Each group has one peer and one instructor."""

    owner_groups: set = field(default_factory=lambda: {0})
    shared_groups: set = field(default_factory=set)
    visibility: str = "private"
    is_hidden: bool = False

    def toggle_membership(self, index):
        self.owner_groups ^= {index}
        self.shared_groups &= self.owner_groups

    def set_visibility(self, visibility):
        if visibility != self.visibility:
            self.shared_groups = set(self.owner_groups) if visibility == "group" else set()
        self.visibility = visibility

    def list_readers(self):
        peers = set() if self.is_hidden else {("learner", index) for index in self.shared_groups}
        return {"owner"} | peers | {("instructor", index) for index in self.owner_groups}


STEP_STRATEGY = strategies.tuples(
    strategies.sampled_from(["toggle_membership", "group", "private", "hide", "unhide"]),
    strategies.sampled_from(GROUP_INDEXES),
)


@given(steps=strategies.lists(STEP_STRATEGY, min_size=3, max_size=8))
@example(steps=[("group", 0), ("toggle_membership", 0), ("toggle_membership", 0), ("group", 0)])
@example(steps=[("hide", 0), ("toggle_membership", 1), ("group", 0), ("unhide", 1)])
async def test_api_and_event_recipients_match_the_rules(club, steps):
    group_ids = [await club.add_group(uuid4().hex) for _ in GROUP_INDEXES]
    accounts = {
        (role, index): await club.add_account(uuid4().hex, role, [group_ids[index]])
        for role in ("learner", "instructor")
        for index in GROUP_INDEXES
    }
    owner = accounts["owner"] = await club.add_account(uuid4().hex, group_ids=group_ids[:1])
    record = await create_record(owner)
    path = f"/records/{record['id']}"
    model = ReaderModel()

    for action, index in steps:
        if action == "toggle_membership":
            change_group = club.leave_group if index in model.owner_groups else club.join_group
            await change_group(owner, group_ids[index])
            model.toggle_membership(index)
        elif action in ("group", "private"):
            await put_record(owner, record, visibility=action, groupIds=None)
            model.set_visibility(action)
        else:
            method = "PUT" if action == "hide" else "DELETE"
            await accounts["instructor", index].client.request(method, f"{path}/hidden")
            if index in model.owner_groups:
                model.is_hidden = action == "hide"

    readers = {key for key, item in accounts.items() if (await item.client.get(path)).is_success}
    recipient_ids = (await club.execute_statement(select_reader_ids(UUID(record["id"])))).scalars()
    assert readers == model.list_readers()
    assert set(recipient_ids) == {accounts[key].id for key in readers}
