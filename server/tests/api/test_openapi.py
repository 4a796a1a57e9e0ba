import json

import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from whorl.settings import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
with_fixed_examples = hypothesis_settings(
    max_examples=25,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)


def test_committed_document_matches_the_routes(client):
    assert json.loads(OPENAPI_PATH.read_text()) == client.get("/openapi.json").json()


@schema.parametrize()
@with_fixed_examples
def test_generated_request_gets_a_documented_response(client, case):
    case.call_and_validate(base_url=str(client.base_url), checks=CHECKS)


@schema.include(operation_id="analyse_scan").parametrize()
@with_fixed_examples
def test_generated_options_for_an_uploaded_scan_get_a_documented_response(device, scan, case):
    case.path_parameters = {"scanId": scan.id}
    case.headers = device.headers
    if isinstance(case.body, dict):
        case.body = {**case.body, "handles": scan.handles}

    case.call_and_validate(base_url=str(device.client.base_url), checks=CHECKS)
