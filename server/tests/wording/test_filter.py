import pytest

from whorl.wording.filter import WordingError, check_wording


@pytest.mark.parametrize(
    "text",
    [
        "This looks like androgenetic alopecia.",
        "You are at NORWOOD 3.",
        "There are signs of male-pattern baldness.",
        "Your hair loss has slowed.",
        "Your hairline is receding.",
        "Your scalp looks healthy.",
        "Your treatment is helping.",
        "Whatever you are doing is working.",
        "Minoxidil could help.",
        "You should see a doctor.",
        "Keep taking the tablets.",
        "Please see a dermatologist.",
        "What you are doing works.",
        "This looks like shedding.",
    ],
)
def test_diagnosis_and_advice_are_rejected(text):
    with pytest.raises(WordingError):
        check_wording(text)


@pytest.mark.parametrize(
    "text",
    [
        "Your crown is improving and your temples are losing ground.",
        "Lighting conditions can move a score.",
        "The left and right sides show symmetry.",
    ],
)
def test_plain_description_is_returned_unchanged(text):
    assert check_wording(text) == text
