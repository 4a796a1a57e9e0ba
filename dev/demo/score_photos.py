"""Analyse the demo history's photos and the preview camera's head, as the worker would."""

from pathlib import Path

from whorl.analysis.scorer import load_scorer
from whorl.analysis.types import Measurement, Scorer, Zone
from whorl.images import decode_stored_photo, normalise_photo
from whorl.schemas import AnalysisRequest, AnalysisResponse, PhotoHandles
from whorl.services.scoring import build_analysis_response
from whorl.settings import Settings

DEMO_DIRECTORY = Path(__file__).parent
CAMERA_DIRECTORY = DEMO_DIRECTORY.parent / "camera"


def measure_file(scorer: Scorer, path: Path, zone: Zone) -> Measurement:
    image = decode_stored_photo(normalise_photo(path.read_bytes()))
    measurement = scorer.measure_photo(image, zone)
    if measurement.rejection_reason:
        raise SystemExit(f"The model rejects {path.name}: {measurement.rejection_reason}.")
    return measurement


def analyse_photos(
    scorer: Scorer, paths: dict[Zone, Path], previous: AnalysisResponse | None
) -> AnalysisResponse:
    request = AnalysisRequest(
        handles=PhotoHandles.model_validate({zone: path.name for zone, path in paths.items()}),
        previous_scores={result.zone: result.score for result in previous.zones}
        if previous
        else None,
    )
    measurements = {zone: measure_file(scorer, path, zone) for zone, path in paths.items()}
    return build_analysis_response(Settings(), request, measurements, scorer.model_version)


def analyse_history(scorer: Scorer) -> list[AnalysisResponse]:
    paths_by_zone = [sorted(DEMO_DIRECTORY.glob(f"photos/week-*-{zone}.jpg")) for zone in Zone]
    analyses: list[AnalysisResponse] = []
    for week_paths in zip(*paths_by_zone, strict=True):
        paths = dict(zip(Zone, week_paths, strict=True))
        analyses.append(analyse_photos(scorer, paths, analyses[-1] if analyses else None))
    return analyses


def main() -> None:
    scorer = load_scorer()
    analyses = analyse_history(scorer)
    head_paths = {zone: CAMERA_DIRECTORY / "heads" / f"{zone}-medium.jpg" for zone in Zone}
    head_analysis = analyse_photos(scorer, head_paths, None)

    lines = ",\n".join(analysis.model_dump_json() for analysis in analyses)
    (DEMO_DIRECTORY / "analyses.json").write_text(f"[\n{lines}\n]\n")
    (CAMERA_DIRECTORY / "headAnalysis.json").write_text(f"{head_analysis.model_dump_json()}\n")
    for index, zone in enumerate(Zone):
        print(zone, [analysis.zones[index].score for analysis in analyses])


if __name__ == "__main__":
    main()
