import pytest

from kotsu.content.files import ContentError
from tests.support.api import list_items
from tests.support.content import SKILL


async def test_loading_twice_changes_nothing(content, learner):
    expected = [await list_items(learner, "/skills"), await list_items(learner, "/terms")]

    await content.load_into_database()

    assert [await list_items(learner, "/skills"), await list_items(learner, "/terms")] == expected


async def test_edited_skill_is_updated(content, learner):
    content.write_skill("mat-roll", name="Tucked roll")

    await content.load_into_database()

    assert (await list_items(learner, "/skills"))[0]["name"] == "Tucked roll"


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"stage": "nursery"}, "mat-roll.yaml: stage: Input should be"),
        ({"nmae": "Roll"}, "mat-roll.yaml: nmae: Extra inputs"),
        ({"taskGroup": "flips"}, "mat-roll.yaml: taskGroup: unknown task group 'flips'"),
        ({"preparatorySkillIds": ["x"]}, "mat-roll.yaml: preparatorySkillIds: unknown skill 'x'"),
        ({"preparatorySkillIds": ["mat-roll"]}, "mat-roll.yaml: preparatorySkillIds: cycle"),
        (
            {"quiz": [SKILL["quiz"][0] | {"correctIndex": 3}] * 3},
            "mat-roll.yaml: quiz.0: .*correctIndex 3 is out of range",
        ),
    ],
)
async def test_invalid_skill_names_file_and_field(content, overrides, expected_message):
    content.write_skill("mat-roll", **overrides)

    with pytest.raises(ContentError, match=expected_message):
        await content.load_into_database()


async def test_malformed_yaml_names_the_file(content):
    (content.path / "skills/mat-roll.yaml").write_text("name: [unclosed")

    with pytest.raises(ContentError, match=r"mat-roll\.yaml: invalid YAML"):
        await content.load_into_database()


async def test_file_saved_with_a_bom_and_crlf_loads(content):
    path = content.path / "skills/mat-roll.yaml"
    path.write_text(path.read_text(), encoding="utf-8-sig", newline="\r\n")

    assert await content.load_into_database() == 3


async def test_missing_video_names_the_file(content):
    (content.path / "media/mat-roll/side.mp4").unlink()

    with pytest.raises(ContentError, match=r"mat-roll/side\.mp4: the file does not exist"):
        await content.load_into_database()


async def test_key_point_time_must_lie_inside_the_clip(content):
    content.write_clip("mat-roll", durationSec=2)

    with pytest.raises(ContentError, match=r"clip\.json: keyframes\.end: 2\.5 exceeds"):
        await content.load_into_database()


async def test_published_skill_cannot_be_removed(content):
    (content.path / "skills/mat-roll.yaml").unlink()

    with pytest.raises(ContentError, match=r"mat-roll\.yaml: the file of a published skill"):
        await content.load_into_database()


async def test_published_terms_cannot_be_edited(content):
    content.write_terms("terms", version=1, body="Different rules.")

    with pytest.raises(ContentError, match=r"terms-v1\.yaml: body: differs"):
        await content.load_into_database()
