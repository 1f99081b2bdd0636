"""Sends requests generated from openapi.json, and validates each response against that file."""

import os

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis.errors import Unsatisfiable
from pydantic.alias_generators import to_camel
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from kotsu.settings import SERVER_DIRECTORY

EXAMPLE_COUNT = int(os.environ.get("CONTRACT_EXAMPLE_COUNT", "3"))
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# A generated value of these optional parameters is always refused.
OPAQUE_PARAMETER_NAMES = {"cursor", "token", "Time-Zone"}


def generate_cases(operation, mode):
    cases = []

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(operation.as_strategy(mode))
    def collect_case(case):
        cases.append(case)

    try:
        collect_case()
    except Unsatisfiable:
        assert mode is GenerationMode.NEGATIVE, "Only invalid input can be impossible to generate"
    return cases


def substitute_values(node, known_values):
    if isinstance(node, list):
        return [substitute_values(child, known_values) for child in node]
    if not isinstance(node, dict):
        return node
    return {
        name: child and known_values.get(to_camel(name), substitute_values(child, known_values))
        for name, child in node.items()
        if name not in OPAQUE_PARAMETER_NAMES
    }


def build_case_with_known_values(case, known_values):
    """A generated id ends at 404. A known one lets the other generated values reach the service."""
    return case.operation.Case(
        path_parameters=substitute_values(case.path_parameters, known_values),
        query=substitute_values(case.query, known_values),
        body=substitute_values(case.body, known_values),
        media_type=case.media_type,
    )


async def send_case(account, case):
    """Schemathesis's own ASGI transport would run the app outside the engine's event loop."""
    arguments = case.as_transport_kwargs(base_url=str(account.client.base_url))
    request = requests.Request(**arguments).prepare()
    request.headers.pop("Authorization", None)
    headers = {name: value.encode("latin-1") for name, value in request.headers.items()}
    return await account.client.request(
        request.method, request.url, headers=headers, content=request.body
    )


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_responses_are_declared_and_not_5xx(operation, learner, admin, known_values):
    cases = [case for mode in GenerationMode for case in generate_cases(operation, mode)]
    cases += [build_case_with_known_values(case, known_values) for case in cases]

    for case in cases:
        for account in (learner, admin):
            response = await send_case(account, case)
            case.validate_response(response, checks=CHECKS)
