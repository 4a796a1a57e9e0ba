"""Measuring a job's photos and composing its result."""

from collections.abc import Callable

from whorl.analysis.types import Measurement, Scorer, Zone
from whorl.errors import ErrorCode, ServiceError
from whorl.images import decode_stored_photo
from whorl.resources import Resources
from whorl.schemas import AnalysisRequest, AnalysisResponse, BoundingBox, CoverageMap, ZoneAnalysis
from whorl.services.jobs import Job
from whorl.services.scans import HandleNotFoundError, resolve_handles
from whorl.settings import Settings
from whorl.wording.chat_summary import write_summary
from whorl.wording.observations import write_observations
from whorl.wording.summary import SummaryFacts


def score_job(
    resources: Resources, scorer: Scorer, job: Job, report_progress: Callable[[list[Zone]], None]
) -> AnalysisResponse:
    """`report_progress` receives the zones measured so far."""
    measurements: dict[Zone, Measurement] = {}
    for zone, content in _read_photos(resources, job).items():
        report_progress(list(measurements))
        measurements[zone] = scorer.measure_photo(decode_stored_photo(content), zone)
        if zone not in (job.request.skip_quality_check_zones or []):
            _require_usable_photo(zone, measurements[zone])
    return build_analysis_response(
        resources.settings, job.request, measurements, scorer.model_version
    )


def build_analysis_response(
    settings: Settings,
    request: AnalysisRequest,
    measurements: dict[Zone, Measurement],
    model_version: str,
) -> AnalysisResponse:
    facts = _collect_summary_facts(request, measurements, model_version)
    return AnalysisResponse(
        zones=[_build_zone_analysis(zone, measurements[zone]) for zone in Zone],
        summary=write_summary(settings, facts),
        model_version=model_version,
    )


def _read_photos(resources: Resources, job: Job) -> dict[Zone, bytes]:
    with resources.engine.begin() as connection:
        photos = resolve_handles(connection, job.scan_row_id, job.request.handles)
    contents = {}
    for zone in Zone:
        content = resources.storage.read_object(photos[zone].object_key)
        if content is None:
            raise HandleNotFoundError(zone)
        contents[zone] = content
    return contents


def _require_usable_photo(zone: Zone, measurement: Measurement) -> None:
    if measurement.rejection_reason is not None:
        raise ServiceError(
            ErrorCode.PHOTO_UNUSABLE,
            f"The {zone} photo is unusable: {measurement.rejection_reason}.",
            zone=zone,
            rejection_reason=measurement.rejection_reason,
        )


def _build_zone_analysis(zone: Zone, measurement: Measurement) -> ZoneAnalysis:
    return ZoneAnalysis(
        zone=zone,
        score=measurement.score,
        observations=write_observations(zone, measurement),
        head_bounding_box=BoundingBox.model_validate(measurement.head_bounding_box),
        coverage_map=CoverageMap.model_validate(measurement.coverage_map),
    )


def _collect_summary_facts(
    request: AnalysisRequest, measurements: dict[Zone, Measurement], model_version: str
) -> SummaryFacts:
    has_model_changed = request.previous_model_version not in (None, model_version)
    previous_scores = {} if has_model_changed else request.previous_scores or {}
    scores = {zone: measurement.score for zone, measurement in measurements.items()}
    return SummaryFacts(
        scores=scores,
        deltas={
            zone: score - previous_scores[zone]
            for zone, score in scores.items()
            if zone in previous_scores
        },
        less_reliable_zones=[zone for zone in Zone if measurements[zone].rejection_reason],
        has_model_changed=has_model_changed,
    )
