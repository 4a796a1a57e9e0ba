"""Inputs and results of a coverage measurement."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from PIL import Image


class Zone(StrEnum):
    HAIRLINE = "hairline"
    CROWN = "crown"
    TEMPLES = "temples"


class RejectionReason(StrEnum):
    HEAD_NOT_DETECTED = "head_not_detected"
    ZONE_NOT_VISIBLE = "zone_not_visible"
    UNDEREXPOSED = "underexposed"
    OVEREXPOSED = "overexposed"
    BLURRED = "blurred"


@dataclass(frozen=True)
class BoundingBox:
    """Axis-aligned, in fractions of the photo's size from its top-left corner; may exceed 0..1."""

    x: float
    y: float
    width: float
    height: float


@dataclass(frozen=True)
class CoverageMap:
    """Row-major grids over `bounding_box`, 0..100. A zone weight of 100 is fully in the zone."""

    bounding_box: BoundingBox
    column_count: int
    row_count: int
    coverage: list[int]
    zone_weights: list[int]


@dataclass(frozen=True)
class RegionalCoverage:
    """Coverage, 0..100, of equal-area parts of the zone.

    `front`, `centre` and `back` are thirds from the face backwards. `left` and `right` are the
    halves on those sides of the photo, which a front camera may mirror; a temple photo shows one
    side only, so both are None for it.
    """

    front: float
    centre: float
    back: float
    left: float | None
    right: float | None


@dataclass(frozen=True)
class PhotoConditions:
    """Properties of the photo that affect how repeatable its score is."""

    brightness: float
    """95th percentile of luma around the head, 0..1."""
    clipped_fraction: float
    """Share of the zone whose pixels are saturated, 0..1."""
    sharpness: float
    """1 in focus, 0 too blurred to score."""
    light_imbalance: float
    """Luma difference between the head's two sides over their sum: 0 even, 1 one side black."""
    head_size: float
    """Head width as a fraction of the photo's shorter side."""
    head_offset: float
    """Distance from the photo's centre to the head's, in fractions of the photo's size."""


@dataclass(frozen=True)
class Measurement:
    """Every field is present for a rejected photo too, so that a caller can skip the check."""

    score: int
    rejection_reason: RejectionReason | None
    head_bounding_box: BoundingBox
    coverage_map: CoverageMap
    regional_coverage: RegionalCoverage
    conditions: PhotoConditions


class Scorer(Protocol):
    @property
    def model_version(self) -> str: ...

    def measure_photo(self, image: Image.Image, zone: Zone) -> Measurement:
        """Measure `zone` in an upright RGB `image`. Deterministic and thread-safe."""
        ...
