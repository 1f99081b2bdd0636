import pytest
from pydantic import ValidationError

from kotsu.settings import Settings
from tests.support.api import get_error


async def test_health_needs_no_authentication(anonymous_client):
    assert (await anonymous_client.get("/health")).status_code == 200


async def test_unknown_route_has_the_standard_error_body(anonymous_client):
    assert get_error(await anonymous_client.get("/unknown")) == (404, "not_found")


async def test_cross_origin_requests_are_not_allowed_by_default(anonymous_client):
    response = await anonymous_client.get("/health", headers={"Origin": "http://localhost:1"})

    assert "access-control-allow-origin" not in response.headers


def test_settings_require_a_secret_key(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(database_url="postgresql:///kotsu", redis_url="redis://localhost")
