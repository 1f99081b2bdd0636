"""A file size limit makes real writes fail midway, without privileges and without using space."""

import errno
import os
import resource
from contextlib import contextmanager
from unittest.mock import patch

import pytest

from kotsu.media.processing import remux_upload
from tests.faults.clips import VIDEO, is_clip_intact, resume_upload
from tests.support.media import create_upload, list_file_names, patch_chunk

FULL_VOLUME_ERROR = (503, {"code": "service_unavailable", "detail": "The media volume is full"})


@contextmanager
def limit_file_size(size_bytes):
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (size_bytes, hard_limit))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, (soft_limit, hard_limit))


@pytest.fixture
async def media_id(learner):
    return await create_upload(learner, VIDEO)


async def test_upload_resumes_after_the_volume_fills_in_mid_chunk(learner, media_id):
    with limit_file_size(500):
        response = await patch_chunk(learner, media_id, VIDEO)

    assert (response.status_code, response.json()) == FULL_VOLUME_ERROR
    assert await resume_upload(learner, media_id) == 500
    assert await is_clip_intact(learner, media_id)


async def test_upload_resumes_after_the_volume_fills_during_the_remux(learner, media_id, settings):
    with patch("kotsu.media.uploads.remux_upload", limit_file_size(500)(remux_upload)):
        response = await patch_chunk(learner, media_id, VIDEO)

    assert (response.status_code, response.json()) == FULL_VOLUME_ERROR
    assert list_file_names(settings) == ["upload"]
    assert await resume_upload(learner, media_id) == len(VIDEO) - 1
    assert await is_clip_intact(learner, media_id)


@pytest.mark.parametrize("error_number", [errno.ENOSPC, errno.EDQUOT], ids=errno.errorcode.get)
async def test_volume_without_space_for_a_directory_is_reported(learner, media_id, error_number):
    with patch("pathlib.Path.mkdir", side_effect=OSError(error_number, os.strerror(error_number))):
        response = await patch_chunk(learner, media_id, VIDEO)

    assert (response.status_code, response.json()) == FULL_VOLUME_ERROR
