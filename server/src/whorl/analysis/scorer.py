"""Scores a photo: locate the head, normalise it, measure its coverage."""

import hashlib
from pathlib import Path

from PIL import Image

from whorl.analysis.conditions import measure_conditions, measure_cut_off_fraction
from whorl.analysis.coverage import estimate_coverage
from whorl.analysis.evidence import create_bounding_box, create_coverage_map, measure_regions
from whorl.analysis.locator import locate_head
from whorl.analysis.network import Network
from whorl.analysis.rejection import find_rejection_reason
from whorl.analysis.resampling import calculate_bounds, resample_region
from whorl.analysis.signature import COVERAGE_FILE_NAME, LOCATOR_FILE_NAME, WORKING_HEAD_RADIUS
from whorl.analysis.types import Measurement, Zone

WEIGHTS_DIRECTORY = Path(__file__).with_name("weights")
# Increment with any change to this package that can change a score.
PIPELINE_REVISION = 1


class OnnxScorer:
    def __init__(self, locator_network: Network, coverage_network: Network) -> None:
        self._locator_network = locator_network
        self._coverage_network = coverage_network
        digest = hashlib.sha256(locator_network.digest + coverage_network.digest).hexdigest()
        self.model_version = f"{PIPELINE_REVISION}-{digest[:12]}"

    def measure_photo(self, image: Image.Image, zone: Zone) -> Measurement:
        location = locate_head(self._locator_network, image)
        frame = location.frame
        region = resample_region(image, frame, WORKING_HEAD_RADIUS)
        estimate = estimate_coverage(self._coverage_network, region, frame, zone)
        conditions = measure_conditions(image, region, frame, estimate.zone_weights)
        rejection_reason = find_rejection_reason(
            zone,
            conditions,
            locator_view_logits=location.view_logits,
            coverage_view_logits=estimate.view_logits,
            cut_off_fraction=measure_cut_off_fraction(estimate.zone_weights, frame, image.size),
        )
        return Measurement(
            score=round(100 * estimate.zone_coverage),
            rejection_reason=rejection_reason,
            head_bounding_box=create_bounding_box(calculate_bounds(frame, 1), image.size),
            coverage_map=create_coverage_map(estimate, frame, image.size),
            regional_coverage=measure_regions(estimate, frame, zone),
            conditions=conditions,
        )


def load_scorer(weights_directory: Path = WEIGHTS_DIRECTORY) -> OnnxScorer:
    return OnnxScorer(
        Network(weights_directory / LOCATOR_FILE_NAME),
        Network(weights_directory / COVERAGE_FILE_NAME),
    )
