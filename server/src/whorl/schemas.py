"""JSON documents of the HTTP contract. The worker reads and writes the same documents."""

from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from whorl.analysis.types import RejectionReason, Zone
from whorl.models import AnalysisStatus

Percentage = Annotated[int, Field(ge=0, le=100)]
# Printable ASCII only: PostgreSQL cannot store NUL or a lone surrogate.
Identifier = Annotated[str, Field(min_length=1, max_length=64, pattern=r"^[ -~]+$")]
Observation = Annotated[str, Field(max_length=140)]


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


class PhotoUploadResponse(Schema):
    remote_handle: str


class PhotoHandles(Schema):
    """The `remoteHandle` of each zone's latest upload."""

    hairline: Identifier
    crown: Identifier
    temples: Identifier

    def get_handle(self, zone: Zone) -> str:
        handle: str = getattr(self, zone)
        return handle


class AnalysisRequest(Schema):
    handles: PhotoHandles
    previous_scores: dict[Zone, Percentage] | None = Field(
        default=None, description="Scores that the summary compares with. They affect no score."
    )
    previous_model_version: Identifier | None = Field(
        default=None, description="If it is not the current version, the summary names no change."
    )
    skip_quality_check_zones: list[Zone] | None = Field(
        default=None, description="Zones to score even if the photo is unusable."
    )


class BoundingBox(Schema):
    """Fractions of the upright photo's size from its top-left corner; may exceed 0 to 1."""

    x: float
    y: float
    width: float
    height: float


class CoverageMap(Schema):
    """Row-major grids over `boundingBox`. A zone weight of 100 is fully in the measured zone."""

    bounding_box: BoundingBox
    column_count: int = Field(ge=1, le=32)
    row_count: int = Field(ge=1, le=32)
    coverage: list[Percentage]
    zone_weights: list[Percentage]


class ZoneAnalysis(Schema):
    zone: Zone
    score: Percentage
    observations: list[Observation] = Field(max_length=3)
    head_bounding_box: BoundingBox | None = None
    coverage_map: CoverageMap | None = None


class AnalysisResponse(Schema):
    zones: list[ZoneAnalysis]
    summary: str
    model_version: str | None = None


class AnalysisEvent(Schema):
    """A message on the WebSocket `/v1/scans/{scanId}/events`."""

    status: AnalysisStatus
    completed_zones: list[Zone]


class ErrorResponse(Schema):
    code: str = Field(description="Stable identifier of the cause. New codes may be added.")
    message: str = Field(description="Explanation for developers, not for display.")
    request_id: str
    zone: Zone | None = None
    rejection_reason: RejectionReason | None = None


class HealthResponse(Schema):
    status: Literal["ok"]
