"""The optional summary writer: an operator's own chat-completions server."""

import asyncio
import json
from typing import Annotated, Any, Literal

import httpx2
import structlog
from pydantic import BaseModel, Field, StringConstraints, ValidationError

from whorl.settings import Settings
from whorl.wording.agreement import check_agreement
from whorl.wording.filter import WordingError, check_wording
from whorl.wording.summary import SummaryFacts, classify_trend, write_default_summary

logger = structlog.stdlib.get_logger()

SYSTEM_PROMPT = """\
You word the summary of a scan in Whorl, a wellness app that tracks scalp photos.
The user message is JSON. Each zone has a score from 0 to 100: the share of it that hair covers.
A zone with a previous score also has a delta and a trend: improving, steady or losing.

Write two or three short, calm sentences in British English, addressed to the user, as plain text.
Say what changed and agree with each trend. Call a steady zone "holding steady" and give no
direction for it. If no zone has a trend, call the scores a starting point and describe no change.
Say so when a score is marked less reliable. Use only the numbers given.

Never diagnose. Never name a condition, a stage or a cause. Never mention a treatment, a medicine
or a product, or say whether one works. Give no advice and make no prediction."""


class ChatMessage(BaseModel):
    content: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]


class ChatChoice(BaseModel):
    message: ChatMessage
    finish_reason: Literal["stop"] | None = None


class ChatCompletion(BaseModel):
    choices: list[ChatChoice] = Field(min_length=1)


def write_summary(settings: Settings, facts: SummaryFacts) -> str:
    """Use the operator's server if one is set and its reply is acceptable, else the default."""
    if settings.summary_api_url is None or facts.has_model_changed:
        return write_default_summary(facts)
    try:
        summary = check_wording(asyncio.run(_request_summary(settings, facts)))
        check_agreement(summary, facts)
    except (httpx2.HTTPError, TimeoutError, ValidationError, WordingError) as error:
        logger.warning("summary_replaced_by_default", reason=type(error).__name__)
        return write_default_summary(facts)
    return summary


async def _request_summary(settings: Settings, facts: SummaryFacts) -> str:
    headers = {}
    if settings.summary_api_key is not None:
        headers["Authorization"] = f"Bearer {settings.summary_api_key.get_secret_value()}"
    body = {
        "model": settings.summary_model,
        "temperature": 0,
        "messages": [
            {"role": "system", "content": SYSTEM_PROMPT},
            {"role": "user", "content": json.dumps(_serialise_facts(facts))},
        ],
    }
    # The client's own timeout applies to each read; this one bounds the whole exchange.
    async with (
        asyncio.timeout(settings.summary_timeout_seconds),
        httpx2.AsyncClient(timeout=None) as client,
    ):
        response = await client.post(str(settings.summary_api_url), json=body, headers=headers)
    completion = ChatCompletion.model_validate_json(response.raise_for_status().content)
    return completion.choices[0].message.content


def _serialise_facts(facts: SummaryFacts) -> dict[str, dict[str, Any]]:
    zones: dict[str, dict[str, Any]] = {
        zone: {"score": score, "lessReliable": zone in facts.less_reliable_zones}
        for zone, score in facts.scores.items()
    }
    for zone, delta in facts.deltas.items():
        zones[zone].update(delta=delta, trend=classify_trend(delta))
    return zones
