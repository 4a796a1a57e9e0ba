"""Up to three sentences about what was measured in one photo."""

from whorl.analysis.types import Measurement, PhotoConditions, RegionalCoverage, Zone
from whorl.wording.filter import check_wording

MIN_REGIONAL_DIFFERENCE = 10
HIGH_COVERAGE = 80
LOW_COVERAGE = 25

MIN_BRIGHTNESS = 0.35
MAX_CLIPPED_FRACTION = 0.05
MIN_SHARPNESS = 0.4
MAX_LIGHT_IMBALANCE = 0.25
MIN_HEAD_SIZE = 0.35
MAX_HEAD_OFFSET = 0.25

# The front, centre and back third of each zone.
REGION_PHRASES = {
    Zone.HAIRLINE: (
        "along the front edge of the hairline",
        "just behind the front edge of the hairline",
        "further back from the hairline",
    ),
    Zone.CROWN: (
        "towards the front of the crown",
        "in the middle of the crown",
        "towards the back of the crown",
    ),
    Zone.TEMPLES: (
        "at the front of the temple",
        "in the middle of the temple",
        "towards the back of the temple",
    ),
}


def write_observations(zone: Zone, measurement: Measurement) -> list[str]:
    if measurement.rejection_reason is not None:
        # Regional detail from an unusable photo would be a guess.
        observations = [
            "This photo was hard to measure, so its score is less reliable.",
            _describe_conditions(measurement.conditions),
        ]
    else:
        observations = [
            _describe_regions(zone, measurement.regional_coverage),
            _describe_sides(measurement.regional_coverage),
            _describe_conditions(measurement.conditions),
        ]
    return [check_wording(text) for text in observations if text is not None]


def _describe_regions(zone: Zone, coverage: RegionalCoverage) -> str:
    thirds = (coverage.front, coverage.centre, coverage.back)
    if min(thirds) >= HIGH_COVERAGE:
        return "Hair covers most of this area, with little scalp showing."
    if max(thirds) <= LOW_COVERAGE:
        return "Scalp shows across most of this area."
    if max(thirds) - min(thirds) < MIN_REGIONAL_DIFFERENCE:
        return "Coverage is about the same from the front of this area to the back."
    return f"Scalp shows most {REGION_PHRASES[zone][thirds.index(min(thirds))]}."


def _describe_sides(coverage: RegionalCoverage) -> str | None:
    if coverage.left is None or coverage.right is None:
        return None
    if abs(coverage.left - coverage.right) < MIN_REGIONAL_DIFFERENCE:
        return "The left and right sides look about the same."
    side = "left" if coverage.left < coverage.right else "right"
    return f"More scalp shows on the {side} side of the photo."


def _describe_conditions(conditions: PhotoConditions) -> str | None:
    """Name the one condition that is most worth fixing, if any."""
    if conditions.sharpness < MIN_SHARPNESS:
        return "The photo is not quite sharp. Next time, hold the phone still a moment longer."
    if conditions.brightness < MIN_BRIGHTNESS:
        return "The photo is on the dark side. A brighter room will give steadier scores."
    if conditions.clipped_fraction > MAX_CLIPPED_FRACTION:
        return "There is some glare. Softer, indirect light will give steadier scores."
    if conditions.light_imbalance > MAX_LIGHT_IMBALANCE:
        return "One side is more brightly lit. Even light will give steadier scores."
    if conditions.head_size < MIN_HEAD_SIZE:
        return "Your head is small in the frame. Next time, hold the phone a little closer."
    if conditions.head_offset > MAX_HEAD_OFFSET:
        return "Your head is off-centre. Next time, line it up with the guide."
    return None
