from tests.support.api import create_record, get_error, list_items
from tests.support.evaluations import mark_achieved, post_achievements


async def list_states(learner):
    return [item["state"] for item in await list_items(learner, "/progress")]


async def revert_achievement(instructor, learner):
    response = await instructor.client.delete(f"/learners/{learner.id}/achievements/bar-pullover")
    response.raise_for_status()


async def test_several_learners_achieve_a_skill_with_or_without_records(learner, peer, instructor):
    await create_record(learner)

    await mark_achieved(instructor, [learner, peer])

    assert (await list_states(learner), await list_states(peer)) == (["achieved"], ["achieved"])


async def test_repeated_achievement_notifies_once(learner, instructor):
    await mark_achieved(instructor, [learner, learner])
    await mark_achieved(instructor, [learner])

    [notification] = await list_items(learner, "/notifications")

    assert (notification["kind"], notification["skillId"]) == ("skillAchieved", "bar-pullover")


async def test_one_foreign_learner_rejects_the_whole_request(club, learner, instructor):
    outsider = await club.add_account("mei", group_ids=[])

    response = await post_achievements(instructor, [learner, outsider])

    assert (get_error(response), await list_states(learner)) == ((404, "not_found"), [])


async def test_unknown_skill_is_rejected(learner, instructor):
    response = await post_achievements(instructor, [learner], "trampoline")

    assert get_error(response) == (422, "unknown_skill")


async def test_reverting_gives_practising_if_a_record_exists(learner, instructor):
    await create_record(learner)
    await mark_achieved(instructor, [learner])

    await revert_achievement(instructor, learner)

    assert await list_states(learner) == ["practising"]


async def test_reverting_gives_not_started_without_a_record(learner, instructor):
    await mark_achieved(instructor, [learner])

    await revert_achievement(instructor, learner)

    assert await list_states(learner) == ["notStarted"]


async def test_reverting_withdraws_the_notification(learner, instructor):
    await mark_achieved(instructor, [learner])

    await revert_achievement(instructor, learner)

    assert await list_items(learner, "/notifications") == []


async def test_grid_has_the_states_of_every_learner(club, learner, peer, instructor):
    await create_record(learner)
    await mark_achieved(instructor, [learner], "mat-roll")

    rows = await list_items(instructor, f"/groups/{club.group_id}/progress")

    assert [
        (row["displayName"], row["practisingSkillIds"], row["achievedSkillIds"]) for row in rows
    ] == [("Hana", ["bar-pullover"], ["mat-roll"]), ("Ren", [], [])]
