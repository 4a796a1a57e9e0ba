"""The one check that keeps diagnosis and treatment advice out of the text that users read."""

import re

CONDITION_TERMS = (
    r"alopecia|androgen\w*|areata|effluvium|dermatitis|psoriasis|folliculitis|dandruff|eczema"
    r"|ringworm|tinea|lupus|thyroid|an(?:a)?emia|hormon\w*|genetic\w*|hereditary|deficien\w*"
    r"|infect\w*|inflam\w*|miniaturi[sz]\w*|bald\w*|hair[\s-]?loss|losing (?:your )?hair"
    r"|reced\w*|recession|norwood|ludwig|hamilton|stages?|(?:fe)?male[\s-]pattern"
    r"|aga|mpb|dht|stress|shedding"
)
DIAGNOSIS_TERMS = (
    r"diagnos\w*|prognos\w*|diseases?|disorders?|syndromes?|symptom\w*|condition"
    r"|suffer\w*|signs? of|consistent with|(?:ab)?normal|(?:un)?healthy"
)
TREATMENT_TERMS = (
    r"treat\w*|therap\w*|cure\w*|medic\w*|drugs?|prescri\w*|dos(?:e|es|age|ing)|regimen|routine"
    r"|minoxidil|rogaine|regaine|finasteride|propecia|dutasteride|spironolactone|ketoconazole"
    r"|biotin|vitamins?|supplements?|shampoos?|serums?|oils?|prp|laser|microneedl\w*"
    r"|transplant\w*|surgery|tablets?|pills?|foams?|topical|products?"
    r"|work(?:s|ed|ing)?|help(?:s|ed|ing)|paying off|(?:in)?effective"
)
ADVICE_TERMS = (
    r"recommend\w*|advi[sc]\w*|should|must|ought|need to|consider|try"
    r"|(?:start|stop|keep|continue) (?:tak|us|apply)ing|stick (?:with|to)|keep it up"
    r"|doctors?|gp|dermatolog\w*|tricholog\w*|specialists?|clinic\w*|consult\w*"
)
FORBIDDEN_WORDING = re.compile(
    rf"\b(?:{CONDITION_TERMS}|{DIAGNOSIS_TERMS}|{TREATMENT_TERMS}|{ADVICE_TERMS})\b", re.IGNORECASE
)


class WordingError(ValueError):
    """The message never quotes the text, which contains scores and must stay out of the log."""


def check_wording(text: str) -> str:
    """Return `text`, or raise if users must not see it."""
    if FORBIDDEN_WORDING.search(text):
        raise WordingError("The text names a condition, a treatment or advice.")
    return text
