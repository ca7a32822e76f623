"""Fuzzes every route in process, with generated input and the ids of existing rows."""

import os
from contextlib import suppress

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from hypothesis.errors import Unsatisfiable
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.contract.examples import ExampleBuilder

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8"))
SESSION_ENDING_OPERATIONS = {"POST /auth/sign-out", "DELETE /me"}


@pytest.fixture
def operations(app, openapi_document):
    schema = schemathesis.openapi.from_dict(openapi_document)
    schema.app = app
    return [
        result.ok()
        for result in schema.get_all_operations()
        if result.ok().label not in SESSION_ENDING_OPERATIONS
    ]


@pytest.fixture
def check_case(app, create_token, user):
    headers = {"Authorization": f"Bearer {create_token(user)}"}

    def call_and_check_case(case):
        with app.app_context():
            response = case.call(headers=headers)
        case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])

    return call_and_check_case


def test_responses_about_existing_rows_match_their_schemas(
    operations, check_case, openapi_document
):
    operations_by_label = {operation.label.lower(): operation for operation in operations}
    requests = ExampleBuilder(openapi_document).list_requests()

    # Reads come first and deletions last, so that each finds its row.
    for request in sorted(
        requests, key=lambda entry: (entry.method != "get", entry.method == "delete")
    ):
        if operation := operations_by_label.get(request.operation):
            body = (
                {"body": request.body, "media_type": "application/json"}
                if request.body is not None
                else {}
            )
            check_case(operation.Case(path_parameters=request.path_parameters, **body))


@pytest.mark.parametrize("mode", schemathesis.GenerationMode)
def test_generated_input_causes_no_server_error_or_schema_mismatch(operations, check_case, mode):
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(data=st.data())
    def check_operation(operation, data):
        check_case(data.draw(operation.as_strategy(generation_mode=mode)))

    for operation in operations:
        has_input = operation.body or operation.query or operation.path_parameters
        if has_input:
            # An unconstrained parameter has no invalid value.
            with suppress(Unsatisfiable):
                check_operation(operation)
