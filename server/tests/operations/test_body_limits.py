from tests.support.media import create_upload, patch_chunk


async def test_body_over_1_mb_is_refused(anonymous_client):
    response = await anonymous_client.post("/auth/login", json={"loginId": "a" * 1_000_000})

    assert response.status_code == 413


async def test_body_without_a_declared_length_is_limited_too(anonymous_client):
    async def generate_chunks():
        for _ in range(11):
            yield b" " * 100_000

    response = await anonymous_client.post("/auth/login", content=generate_chunks())

    assert response.status_code == 413


async def test_upload_chunk_may_exceed_1_mb(learner):
    media_id = await create_upload(learner, bytes(3_000_000))

    assert (await patch_chunk(learner, media_id, bytes(2_000_000))).status_code == 204
