import json

import pytest
from pydantic import SecretStr
from structlog.testing import capture_logs

from tests.support.factories import create_summary_facts
from tests.support.mock_http_server import MockHttpServer
from tests.support.server_thread import serve_in_thread
from whorl.settings import Settings
from whorl.wording.chat_summary import write_summary

FACTS = create_summary_facts(hairline=0, crown=4, temples=-3)
ACCEPTABLE_REPLY = "Your crown is up 4 points and your temples are down 3. Your hairline is steady."
DEFAULT_START = "Since your last scan, your crown score is up 4 points"


def build_completion(content, finish_reason="stop"):
    choice = {"message": {"role": "assistant", "content": content}, "finish_reason": finish_reason}
    return json.dumps({"choices": [choice]})


def summarise_with_server(server, facts=FACTS, **overrides):
    with serve_in_thread(server):
        settings = {"summary_api_url": server.url, "summary_timeout_seconds": 60, **overrides}
        return write_summary(Settings.model_construct(**settings), facts)


@pytest.fixture
def server():
    return MockHttpServer(build_completion(ACCEPTABLE_REPLY))


def test_acceptable_reply_becomes_the_summary(server):
    assert summarise_with_server(server) == ACCEPTABLE_REPLY


def test_server_receives_measurements_only(server):
    summarise_with_server(server)

    _, user_message = json.loads(server.requests[0].body)["messages"]
    assert json.loads(user_message["content"]) == {
        "hairline": {"score": 40, "lessReliable": False, "delta": 0, "trend": "steady"},
        "crown": {"score": 50, "lessReliable": False, "delta": 4, "trend": "improving"},
        "temples": {"score": 60, "lessReliable": False, "delta": -3, "trend": "losing"},
    }


def test_prompt_forbids_diagnosis_and_treatment_advice(server):
    summarise_with_server(server)

    system_message, _ = json.loads(server.requests[0].body)["messages"]
    assert "Never diagnose." in system_message["content"]
    assert "Never mention a treatment" in system_message["content"]


def test_api_key_is_sent_as_a_bearer_token(server):
    summarise_with_server(server, summary_api_key=SecretStr("test-key"))

    assert server.requests[0].headers["Authorization"] == "Bearer test-key"


def test_server_is_not_asked_after_a_model_change(server):
    summarise_with_server(server, create_summary_facts(has_model_changed=True))

    assert server.requests == []


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("<html>", id="not-json"),
        pytest.param('{"choices": []}', id="no-choice"),
        pytest.param(build_completion(None), id="null"),
        pytest.param(build_completion(" \n"), id="blank"),
        pytest.param(build_completion("Steady. " * 100), id="too-long"),
        pytest.param(build_completion("Your crown is", "length"), id="truncated"),
        pytest.param(build_completion("You have alopecia."), id="diagnosis"),
        pytest.param(build_completion("Your crown is down 4 points."), id="wrong-direction"),
    ],
)
def test_unacceptable_reply_is_replaced_by_the_default(body):
    assert summarise_with_server(MockHttpServer(body)).startswith(DEFAULT_START)


def test_error_status_is_replaced_by_the_default(server):
    server.status_code = 500

    assert summarise_with_server(server).startswith(DEFAULT_START)


def test_late_reply_is_replaced_by_the_default():
    summary = summarise_with_server(MockHttpServer(), summary_timeout_seconds=0.1)

    assert summary.startswith(DEFAULT_START)


def test_replacement_is_logged_without_the_reply():
    with capture_logs() as records:
        summarise_with_server(MockHttpServer(build_completion("You have alopecia.")))

    assert records == [
        {"event": "summary_replaced_by_default", "log_level": "warning", "reason": "WordingError"}
    ]
