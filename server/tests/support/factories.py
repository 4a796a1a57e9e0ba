"""Photos and measurements with overridable defaults."""

from dataclasses import replace
from io import BytesIO

from PIL import Image

from whorl.analysis.types import (
    BoundingBox,
    CoverageMap,
    Measurement,
    PhotoConditions,
    RegionalCoverage,
    Zone,
)
from whorl.wording.summary import SummaryFacts

EVEN_COVERAGE = RegionalCoverage(front=60, centre=60, back=60, left=60, right=60)
GOOD_CONDITIONS = PhotoConditions(
    brightness=0.7, clipped_fraction=0, sharpness=1, light_imbalance=0, head_size=0.7, head_offset=0
)


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_photo(score=50, size=(48, 64), **options):
    """Return a grey JPEG to which the fake scorer gives `score`."""
    return encode_image(Image.new("RGB", size, (round(score * 2.55),) * 3), **options)


def create_photos(hairline=40, crown=50, temples=60):
    scores = {"hairline": hairline, "crown": crown, "temples": temples}
    return {zone: create_photo(score) for zone, score in scores.items()}


def create_measurement(**overrides):
    box = BoundingBox(x=0.1, y=0.2, width=0.7, height=0.6)
    measurement = Measurement(
        score=60,
        rejection_reason=None,
        head_bounding_box=box,
        coverage_map=CoverageMap(
            box, column_count=2, row_count=1, coverage=[30, 90], zone_weights=[100, 0]
        ),
        regional_coverage=EVEN_COVERAGE,
        conditions=GOOD_CONDITIONS,
    )
    return replace(measurement, **overrides)


def create_summary_facts(less_reliable_zones=(), has_model_changed=False, **deltas):
    return SummaryFacts(
        scores={Zone.HAIRLINE: 40, Zone.CROWN: 50, Zone.TEMPLES: 60},
        deltas={Zone(zone): delta for zone, delta in deltas.items()},
        less_reliable_zones=[Zone(zone) for zone in less_reliable_zones],
        has_model_changed=has_model_changed,
    )
