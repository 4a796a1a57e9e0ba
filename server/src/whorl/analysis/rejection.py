"""Decides whether a photo can be scored. `training.evaluation.thresholds` calibrates the limits."""

from whorl.analysis.geometry import FloatArray
from whorl.analysis.signature import View
from whorl.analysis.types import PhotoConditions, RejectionReason, Zone

MINIMUM_BRIGHTNESS = 0.1
MAXIMUM_CLIPPED_FRACTION = 0.5
MAXIMUM_CUT_OFF_FRACTION = 0.25
MAXIMUM_NO_HEAD_PROBABILITY = 0.5
MINIMUM_VIEW_PROBABILITY = 0.1

# With the chin down, front and top views overlap, and either shows both zones.
ACCEPTED_VIEWS = {
    Zone.HAIRLINE: [View.FRONT, View.TOP],
    Zone.CROWN: [View.FRONT, View.TOP],
    Zone.TEMPLES: [View.SIDE],
}


def find_rejection_reason(
    zone: Zone, conditions: PhotoConditions, view_probabilities: FloatArray, cut_off_fraction: float
) -> RejectionReason | None:
    # Bad exposure also hides the head, so it is reported first as the cause.
    if conditions.brightness < MINIMUM_BRIGHTNESS:
        return RejectionReason.UNDEREXPOSED
    if conditions.clipped_fraction > MAXIMUM_CLIPPED_FRACTION:
        return RejectionReason.OVEREXPOSED
    if view_probabilities[View.NO_HEAD] > MAXIMUM_NO_HEAD_PROBABILITY:
        return RejectionReason.HEAD_NOT_DETECTED
    if conditions.sharpness == 0:
        return RejectionReason.BLURRED
    is_wrong_view = view_probabilities[ACCEPTED_VIEWS[zone]].sum() < MINIMUM_VIEW_PROBABILITY
    if is_wrong_view or cut_off_fraction > MAXIMUM_CUT_OFF_FRACTION:
        return RejectionReason.ZONE_NOT_VISIBLE
    return None
