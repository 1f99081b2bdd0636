"""Every route checks the token, consent and password change, unless it is exempt here."""

import re
from uuid import uuid4

import pytest

PUBLIC_ROUTES = {
    "GET /health",
    "GET /ready",
    "GET /ws",
    "POST /auth/login",
    "POST /auth/logout",
    "POST /auth/refresh",
}
ONBOARDING_ROUTES = {"GET /me", "GET /terms", "POST /consents", "POST /auth/change-password"}


async def list_routes_without_error(app, client, error_code):
    routes = set()
    for path, operations in app.openapi()["paths"].items():
        for method in operations:
            response = await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))
            if response.is_success or response.json()["code"] != error_code:
                routes.add(f"{method.upper()} {path}")
    return routes


async def test_only_public_routes_need_no_token(app, anonymous_client):
    assert await list_routes_without_error(app, anonymous_client, "invalid_token") == PUBLIC_ROUTES


@pytest.mark.parametrize(
    ("options", "error_code"),
    [
        ({"has_consent": False}, "consent_required"),
        ({"must_change_password": True}, "password_change_required"),
    ],
)
async def test_unfinished_sign_in_opens_only_onboarding_routes(app, club, options, error_code):
    account = await club.add_account("ito", "admin", **options)

    open_routes = await list_routes_without_error(app, account.client, error_code)

    assert open_routes == PUBLIC_ROUTES | ONBOARDING_ROUTES
