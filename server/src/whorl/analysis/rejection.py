"""Decides whether a photo can be scored. `training.evaluation.thresholds` calibrates the limits."""

from whorl.analysis.geometry import FloatArray
from whorl.analysis.network import apply_softmax
from whorl.analysis.signature import ZONE_CHANNELS, View
from whorl.analysis.types import PhotoConditions, RejectionReason, Zone

MINIMUM_BRIGHTNESS = 0.15
MAXIMUM_CLIPPED_FRACTION = 0.12
MAXIMUM_CUT_OFF_FRACTION = 0.25
MAXIMUM_NO_HEAD_PROBABILITY = 0.15
# Without a head, the locator converges on some small detail.
MINIMUM_HEAD_SIZE = 0.18
MINIMUM_VIEW_PROBABILITY = 0.15
MINIMUM_EXACT_VIEW_PROBABILITY = 0.005
MAXIMUM_HIDDEN_PROBABILITY = 0.5

# With the chin down, front and top views overlap, so only a clear mismatch is rejected.
ACCEPTED_VIEWS = {
    Zone.HAIRLINE: [View.FRONT, View.TOP],
    Zone.CROWN: [View.FRONT, View.TOP],
    Zone.TEMPLES: [View.SIDE],
}


def find_rejection_reason(
    zone: Zone,
    conditions: PhotoConditions,
    locator_view_logits: FloatArray,
    coverage_view_logits: FloatArray,
    cut_off_fraction: float,
) -> RejectionReason | None:
    # Bad exposure also hides the head, so it is reported first as the cause.
    if conditions.brightness < MINIMUM_BRIGHTNESS:
        return RejectionReason.UNDEREXPOSED
    if conditions.clipped_fraction > MAXIMUM_CLIPPED_FRACTION:
        return RejectionReason.OVEREXPOSED
    is_too_small = conditions.head_size < MINIMUM_HEAD_SIZE
    # Only the locator sees the surroundings that tell a head from a patch of fur.
    no_head_probability = apply_softmax(locator_view_logits)[View.NO_HEAD]
    if is_too_small or no_head_probability > MAXIMUM_NO_HEAD_PROBABILITY:
        return RejectionReason.HEAD_NOT_DETECTED
    if conditions.sharpness == 0:
        return RejectionReason.BLURRED
    view_probabilities = apply_softmax((locator_view_logits + coverage_view_logits) / 2)
    is_wrong_view = (
        view_probabilities[ACCEPTED_VIEWS[zone]].sum() < MINIMUM_VIEW_PROBABILITY
        or view_probabilities[ZONE_CHANNELS.index(zone)] < MINIMUM_EXACT_VIEW_PROBABILITY
    )
    is_hidden = view_probabilities[View.ZONE_HIDDEN] > MAXIMUM_HIDDEN_PROBABILITY
    if is_wrong_view or is_hidden or cut_off_fraction > MAXIMUM_CUT_OFF_FRACTION:
        return RejectionReason.ZONE_NOT_VISIBLE
    return None
