"""The curriculum in `server/content`, for tests that check every entry."""

from pathlib import Path

import pytest

from kotsu.content.curriculum import read_curriculum

CONTENT_DIRECTORY = Path(__file__).parents[2] / "content"
MEDIA_DIRECTORY = CONTENT_DIRECTORY / "media"

# Reading also validates the formats, the links and the key points' labels.
SKILLS = read_curriculum(CONTENT_DIRECTORY)

parametrize_skills = pytest.mark.parametrize("skill", SKILLS, ids=lambda skill: skill.id)
