"""No input causes a 5xx. Each request is sent by a caller for whom the valid request succeeds."""

import os
from dataclasses import replace

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.routes.examples import OPENAPI_DOCUMENT, ROUTES, build_example
from tests.support.mutations import MALFORMED_VALUES, list_mutations

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
# The first is within the limits of a name and a password, and over bcrypt's 72 bytes.
LONG_TEXTS = ["🌙" * 128, "x" * 5001]
SCHEMA = schemathesis.openapi.from_dict(
    OPENAPI_DOCUMENT,
    config=schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}}),
)


def list_routes_with(*keys):
    """Return the routes whose OpenAPI operation has any of `keys`."""
    return [
        route
        for route in ROUTES
        if SCHEMA.find_operation_by_label(route).definition.raw.keys() & keys
    ]


@pytest.fixture
def example(scenario, route):
    return build_example(route, scenario)


@pytest.fixture
async def caller(scenario, example):
    for name in ("manager", "claimant", "other_midwife"):
        if (await example.send_request(scenario.callers[name])).is_success:
            return scenario.callers[name]
    pytest.fail(f"the example of {example.route} succeeds for no caller")


def list_requests(example, case):
    """Yield `case`, then `example` with one part of `case` at a time.

    Random ids and dates end at the first lookup or rule. The valid rest reaches the write.
    """
    body = case.body if case.media_type else None
    yield replace(example, path_parameters=case.path_parameters, query=case.query, body=body)
    if case.query:
        yield replace(example, query=case.query)
    if isinstance(body, dict):
        for name, value in body.items():
            yield replace(example, body=example.body | {name: value})


@pytest.mark.parametrize("route", list_routes_with("parameters", "requestBody"))
@seed(SEED)
@settings(
    max_examples=EXAMPLE_COUNT,
    phases=[Phase.generate],
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
async def test_generated_request_causes_no_server_error(example, caller, route, data):
    operation = SCHEMA.find_operation_by_label(route)
    case = data.draw(st.sampled_from(GenerationMode).flatmap(operation.as_strategy))

    for request in list_requests(example, case):
        assert not (await request.send_request(caller)).is_server_error, request


@pytest.mark.parametrize("route", list_routes_with("requestBody"))
async def test_malformed_value_in_any_field_causes_no_server_error(example, caller, route):
    for value in MALFORMED_VALUES + LONG_TEXTS:
        for body in list_mutations(example.body, value):
            response = await replace(example, body=body).send_request(caller)

            assert not response.is_server_error, ascii(body)
