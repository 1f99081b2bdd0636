import io
import json
from zipfile import ZipFile

import pytest


@pytest.fixture
async def archive(admin, learner, media_id):
    response = await admin.client.get(f"/admin/users/{learner.id}/export")
    return ZipFile(io.BytesIO(response.raise_for_status().content))


async def test_export_has_the_video_as_it_is_served(archive, learner, media_id):
    served_video = (await learner.client.get(f"/media/{media_id}")).content

    assert archive.read(f"media/{media_id}.mp4") == served_video


@pytest.mark.parametrize(
    ("table_name", "column_name", "expected_values"),
    [
        ("record_entries", "text", {None, "<b>Kick</b> high."}),
        ("comments", "text", {"From the peer.", "From the learner."}),
        ("evaluations", "advice", {"From the instructor."}),
        ("goals", "text", {"Ten times"}),
        ("condition_logs", "pain", {2}),
    ],
)
def test_export_has_the_learners_rows(archive, table_name, column_name, expected_values):
    rows = json.loads(archive.read("data.json"))["tables"][table_name]

    assert {row[column_name] for row in rows} == expected_values


@pytest.mark.parametrize("text", ["argon2", "A note of the peer."])
def test_export_has_no_password_hash_or_peer_record(archive, text):
    assert text not in archive.read("data.json").decode()


def test_records_page_escapes_the_learners_text(archive):
    assert "&lt;b&gt;Kick&lt;/b&gt; high." in archive.read("records.html").decode()


def test_records_page_names_the_author_of_advice(archive):
    assert "Mori (3/5):</b> From the instructor." in archive.read("records.html").decode()


def test_records_page_links_to_the_video(archive, media_id):
    assert f'src="media/{media_id}.mp4"' in archive.read("records.html").decode()
