"""The analysis that the stand-in server returns for any photos."""

from pathlib import Path

from stand_in_server.state import Switches
from whorl.analysis.types import Zone
from whorl.schemas import AnalysisRequest, AnalysisResponse

DEFAULT_MODEL_VERSION = "stand-in"
BASELINE_SUMMARY = "This is your baseline. Later scans are compared with it."
COMPARISON_SUMMARY = "Your photos were compared with your previous scan."
OBSERVATIONS = {
    Zone.HAIRLINE: ["Coverage is even from left to right.", "The photo is clear and evenly lit."],
    Zone.CROWN: ["More scalp shows at the centre than at the edges."],
    Zone.TEMPLES: ["More scalp shows at the front than at the back."],
}

# Its bounding boxes and coverage maps line up with the preview's default camera.
HEAD_ANALYSIS_PATH = Path(__file__).parents[1] / "camera" / "headAnalysis.json"


def build_response(request: AnalysisRequest, switches: Switches) -> AnalysisResponse:
    zones = AnalysisResponse.model_validate_json(HEAD_ANALYSIS_PATH.read_bytes()).zones
    for analysis in zones:
        analysis.score = getattr(switches.scores, analysis.zone)
        analysis.observations = OBSERVATIONS[analysis.zone]
    return AnalysisResponse(
        zones=zones,
        summary=COMPARISON_SUMMARY if request.previous_scores else BASELINE_SUMMARY,
        model_version=(
            switches.model_version or request.previous_model_version or DEFAULT_MODEL_VERSION
        ),
    )
