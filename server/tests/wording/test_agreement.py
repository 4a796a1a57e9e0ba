from itertools import product

import pytest

from tests.support.factories import create_summary_facts
from whorl.wording.agreement import check_agreement
from whorl.wording.filter import WordingError
from whorl.wording.summary import write_default_summary

FACTS = create_summary_facts(hairline=0, crown=4, temples=-3)


def is_accepted(summary, facts=FACTS):
    try:
        check_agreement(summary, facts)
    except WordingError:
        return False
    return True


@pytest.mark.parametrize(
    "summary",
    [
        "Your crown is down 4 points.",
        "Your hairline is improving.",
        "Your temple area is holding steady.",
        "Your hairline and crown are improving.",
        "All three scores are holding steady.",
        "Nothing has changed.",
    ],
)
def test_trend_that_differs_from_the_label_is_rejected(summary):
    assert not is_accepted(summary)


def test_number_of_another_zone_is_rejected():
    assert not is_accepted("Your crown is up 40 points.")


def test_change_stated_for_a_first_scan_is_rejected():
    assert not is_accepted("Your hair looks thicker.", create_summary_facts())


@pytest.mark.parametrize(
    "summary",
    [
        "Your crown rose 4 points to 50, while your temples dipped by 3.",
        "Your crown, at 50 out of 100, is improving. Your hairline is holding steady.",
    ],
)
def test_summary_that_matches_the_facts_is_accepted(summary):
    assert is_accepted(summary)


@pytest.mark.parametrize(("hairline", "crown", "temples"), list(product([-3, 2, 3], repeat=3)))
def test_default_summary_agrees_with_every_combination_of_trends(hairline, crown, temples):
    facts = create_summary_facts(hairline=hairline, crown=crown, temples=temples)

    assert is_accepted(write_default_summary(facts), facts)
