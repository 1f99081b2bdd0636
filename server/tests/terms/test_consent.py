import pytest

from tests.support.api import get_error, get_json, list_items


@pytest.fixture
async def new_learner(club):
    return await club.add_account("aoi", has_consent=False)


async def post_consent(account, kind, version=1):
    return await account.client.post("/consents", json={"docKind": kind, "version": version})


async def list_pending_documents(account):
    documents = await list_items(account, "/terms")
    return [(item["kind"], item["version"]) for item in documents if item["agreedAt"] is None]


async def test_new_user_has_both_documents_pending_in_reading_order(new_learner):
    assert await list_pending_documents(new_learner) == [("terms", 1), ("privacy", 1)]


async def test_one_missing_consent_blocks_data_routes(new_learner):
    await post_consent(new_learner, "terms")

    assert get_error(await new_learner.client.get("/records")) == (403, "consent_required")


async def test_both_consents_open_data_routes(new_learner):
    await post_consent(new_learner, "terms")
    await post_consent(new_learner, "privacy")

    assert (await new_learner.client.get("/records")).status_code == 200


async def test_consent_of_another_user_does_not_count(learner, new_learner):
    assert (await get_json(new_learner, "/me"))["mustConsent"] is True


async def test_consent_is_required_before_the_password_change(club):
    account = await club.add_account("aoi", has_consent=False, must_change_password=True)

    assert get_error(await account.client.get("/records")) == (403, "consent_required")


async def test_new_version_makes_only_that_document_pending(learner, content):
    await content.publish_terms("privacy", version=2)

    assert await list_pending_documents(learner) == [("privacy", 2)]


async def test_new_version_blocks_a_signed_in_user(learner, content):
    await content.publish_terms("privacy", version=2)

    assert get_error(await learner.client.get("/records")) == (403, "consent_required")


async def test_consent_to_a_superseded_version_is_refused(new_learner, content):
    await content.publish_terms("privacy", version=2)

    assert get_error(await post_consent(new_learner, "privacy")) == (409, "terms_outdated")


async def test_repeated_consent_succeeds(learner):
    assert (await post_consent(learner, "terms")).status_code == 204
