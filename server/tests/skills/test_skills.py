from tests.support.api import list_items


async def get_skill(account, skill_id):
    return next(skill for skill in await list_items(account, "/skills") if skill["id"] == skill_id)


async def test_skills_follow_the_task_group_order(learner):
    skills = await list_items(learner, "/skills")

    assert [skill["id"] for skill in skills] == ["mat-roll", "bar-hang", "bar-pullover"]


async def test_follow_on_links_are_derived_from_preparatory_links(learner):
    assert (await get_skill(learner, "bar-hang"))["followOnSkillIds"] == ["bar-pullover"]


async def test_key_points_have_the_times_of_their_keyframes(learner):
    assert (await get_skill(learner, "mat-roll"))["clip"]["keyPointTimesSec"] == [0.5, 1.5, 2.5]


async def test_curriculum_contains_no_quiz_answer(learner):
    assert "correct" not in (await learner.client.get("/skills")).text


async def test_model_video_supports_range_requests(learner, anonymous_client):
    url = (await get_skill(learner, "mat-roll"))["modelVideoUrl"]

    response = await anonymous_client.get(url, headers={"Range": "bytes=0-3"})

    assert (response.status_code, response.text) == (206, "side")


async def test_replaced_video_gets_a_new_url(learner, content):
    previous_url = (await get_skill(learner, "mat-roll"))["modelVideoUrl"]
    (content.path / "media/mat-roll/side.mp4").write_text("filmed footage")

    await content.load_into_database()

    assert (await get_skill(learner, "mat-roll"))["modelVideoUrl"] != previous_url
