import pytest
from sqlalchemy import delete, select

from kotsu.media.models import MediaAsset
from kotsu.media.storage import get_owner_directory
from kotsu.users.models import User
from tests.support.api import (
    build_entry,
    build_record,
    create_record,
    delete_record,
    get_error,
    put_record,
)
from tests.support.media import (
    build_media_entry,
    create_upload,
    create_video_record,
    encode_video,
    list_file_names,
    upload_media,
)


async def put_entries(account, *entries):
    return await put_record(account, build_record(entries=list(entries)))


async def test_entry_has_the_measured_duration(learner):
    media_id = await upload_media(learner, encode_video(7))

    record = await create_record(learner, entries=[build_media_entry(media_id)])

    assert record["entries"][0]["durationSec"] == 7


async def test_resent_record_keeps_its_media(learner, settings):
    record, _ = await create_video_record(learner)

    response = await put_record(learner, record)

    assert response.json()["entries"] == record["entries"]
    assert list_file_names(settings) == ["clip.mp4", "poster.jpg"]


async def test_media_of_another_user_cannot_be_attached(learner, peer):
    response = await put_entries(peer, build_media_entry(await upload_media(learner)))

    assert get_error(response) == (422, "media_not_uploaded")


async def test_unfinished_upload_cannot_be_attached(learner):
    media_id = await create_upload(learner, encode_video())

    response = await put_entries(learner, build_media_entry(media_id))

    assert get_error(response) == (422, "media_not_uploaded")


async def test_video_cannot_be_attached_as_audio(learner):
    response = await put_entries(learner, build_media_entry(await upload_media(learner), "audio"))

    assert get_error(response) == (422, "media_not_uploaded")


async def test_media_cannot_belong_to_two_records(learner):
    _, media_id = await create_video_record(learner)

    response = await put_entries(learner, build_media_entry(media_id))

    assert get_error(response) == (409, "id_conflict")


async def test_media_cannot_appear_twice_in_one_record(learner):
    media_id = await upload_media(learner)

    response = await put_entries(learner, build_media_entry(media_id), build_media_entry(media_id))

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("entry", [build_media_entry(None), build_entry(text=None)])
async def test_entry_without_its_content_is_refused(learner, entry):
    assert get_error(await put_entries(learner, entry)) == (422, "validation_failed")


async def test_removing_an_entry_deletes_its_files(learner, settings):
    record, _ = await create_video_record(learner)

    await put_record(
        learner, record, entries=[build_entry()], removedEntryIds=[record["entries"][0]["id"]]
    )

    assert list_file_names(settings) == []


async def test_deleting_a_record_deletes_its_files(learner, settings):
    record, _ = await create_video_record(learner)

    await delete_record(learner, record)

    assert list_file_names(settings) == []


async def test_one_directory_holds_all_files_of_a_user(learner, settings):
    await create_video_record(learner)
    await upload_media(learner)

    assert list(settings.media_root.iterdir()) == [get_owner_directory(settings, learner.id)]


async def test_deleting_a_user_cascades_to_attached_assets(club, learner):
    await create_video_record(learner)

    await club.execute_statement(delete(User).filter_by(id=learner.id))

    assert (await club.execute_statement(select(MediaAsset.id))).all() == []
