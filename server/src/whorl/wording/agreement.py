"""The check that a summary from another writer agrees with the scores and trend labels."""

import re

from whorl.analysis.types import Zone
from whorl.wording.filter import WordingError
from whorl.wording.summary import SummaryFacts, Trend, classify_trend

MAX_SCORE = 100
PATTERN_BY_TREND = {
    Trend.IMPROVING: re.compile(
        r"\b(?:up|improv\w*|higher|better|r[io]se\w*|increas\w*|gain\w*|thicker|fuller|denser"
        r"|(?:re)?gr[oe]w\w*)\b"
    ),
    Trend.STEADY: re.compile(
        r"\b(?:steady|stable|unchanged|the same|no change|(?:not|nothing has|little has) changed)\b"
    ),
    Trend.LOSING: re.compile(
        r"\b(?:down|los(?:s|t|ing)|lower|worse\w*|f[ae]ll\w*|dec(?:reas|lin)\w*|drop\w*|dip\w*"
        r"|thinn\w*)\b"
    ),
}
ALL_ZONES_PATTERN = re.compile(r"\b(?:all|each|every\w*|nothing)\b")
CLAUSE_SEPARATOR = re.compile(r"[,;]|\b(?:and|but|while|whereas)\b")


def check_agreement(summary: str, facts: SummaryFacts) -> None:
    """Raise if a clause states a trend or a number that its zones do not have."""
    for sentence in re.split(r"[.!?]", summary.lower()):
        subject_zones: set[Zone] = set()
        for clause in CLAUSE_SEPARATOR.split(sentence):
            # In "your hairline and crown are improving" the subject spans two clauses.
            subject_zones |= _find_zones(clause)
            _check_numbers(clause, subject_zones or set(Zone), facts)
            if stated_trends := _find_trends(clause):
                _check_trends(stated_trends, subject_zones, facts)
                subject_zones = set()


def _find_zones(clause: str) -> set[Zone]:
    if ALL_ZONES_PATTERN.search(clause):
        return set(Zone)
    return {zone for zone in Zone if zone.removesuffix("s") in clause}


def _find_trends(clause: str) -> set[Trend]:
    return {trend for trend, pattern in PATTERN_BY_TREND.items() if pattern.search(clause)}


def _check_trends(stated_trends: set[Trend], zones: set[Zone], facts: SummaryFacts) -> None:
    """A stated trend must hold for all of `zones`, or for some zone if `zones` is empty."""
    trends = {zone: classify_trend(delta) for zone, delta in facts.deltas.items()}
    for trend in stated_trends:
        if trend not in trends.values() or any(trends.get(zone) is not trend for zone in zones):
            raise WordingError("The text states a trend that the scores do not have.")


def _check_numbers(clause: str, zones: set[Zone], facts: SummaryFacts) -> None:
    scores = {facts.scores[zone] for zone in zones}
    deltas = {abs(facts.deltas.get(zone, 0)) for zone in zones}
    stated_numbers = {int(digits) for digits in re.findall(r"\d+", clause)}
    if not stated_numbers <= {*scores, *deltas, MAX_SCORE}:
        raise WordingError("The text states a number that was not measured.")
