"""Estimates hair coverage on crops in head coordinates."""

from dataclasses import dataclass

import numpy as np

from whorl.analysis.geometry import FloatArray, create_rotation, create_scaling, create_translation
from whorl.analysis.network import Network, apply_sigmoid
from whorl.analysis.resampling import Region
from whorl.analysis.signature import COVERAGE_EXTENT, COVERAGE_INPUT_SIZE, ZONE_CHANNELS
from whorl.analysis.types import Zone

# The score is the mean over these changes to the head frame and their mirror images.
# The maps and the view come from the first, which must be the identity.
CROP_VARIANTS = (
    create_scaling(1),
    create_translation(0.03, 0.03) @ create_rotation(7) @ create_scaling(1.04),
    create_translation(-0.03, -0.03) @ create_rotation(-7) @ create_scaling(0.97),
    create_translation(0.03, -0.02) @ create_rotation(-3) @ create_scaling(1.06),
)
# The locator can mistake the back of a crown for its front, so half of its crops are turned round.
CROWN_CROP_VARIANTS = tuple(
    create_rotation(180 * index) @ variant for index, variant in enumerate(CROP_VARIANTS)
)
# Keeps weighted means defined when the network finds no zone.
MINIMUM_ZONE_WEIGHT = 1e-6


@dataclass(frozen=True)
class CoverageEstimate:
    """`coverage` and `zone_weights` are grids over `COVERAGE_EXTENT`. All values are 0..1."""

    zone_coverage: float
    coverage: FloatArray
    zone_weights: FloatArray
    view_logits: FloatArray


def estimate_coverage(
    network: Network, region: Region, frame: FloatArray, zone: Zone
) -> CoverageEstimate:
    crops = []
    for variant in CROWN_CROP_VARIANTS if zone == Zone.CROWN else CROP_VARIANTS:
        crop = region.extract_crop(frame @ variant, COVERAGE_INPUT_SIZE, COVERAGE_EXTENT)
        crops += [crop, crop[:, ::-1]]
    coverage_logits, zone_logits, view_logits = network.run_batch(crops)
    coverage = apply_sigmoid(coverage_logits)
    zone_weights = apply_sigmoid(zone_logits[:, ZONE_CHANNELS.index(zone)]) + MINIMUM_ZONE_WEIGHT
    return CoverageEstimate(
        zone_coverage=float(np.average(coverage, axis=(1, 2), weights=zone_weights).mean()),
        coverage=(coverage[0] + coverage[1, :, ::-1]) / 2,
        zone_weights=(zone_weights[0] + zone_weights[1, :, ::-1]) / 2,
        view_logits=view_logits[:2].mean(0),
    )
