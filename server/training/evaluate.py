"""Prints every measurement of the scorer beside its target. Exits with 1 if one is missed."""

import argparse
import sys
from collections.abc import Iterator
from itertools import chain
from pathlib import Path

import cv2

from training.evaluation import photo_metrics, render_metrics, render_series
from training.evaluation.metric import Metric
from training.evaluation.rejection_metrics import measure_rejections
from training.evaluation.scored_photos import score_photos
from training.photos import list_head_photos, list_non_head_photos, read_pixels
from whorl.analysis.scorer import WEIGHTS_DIRECTORY, load_scorer
from whorl.analysis.signature import View
from whorl.analysis.types import Scorer

# Cache subdirectory, scene factory, number of people, measurement.
RENDERED_MEASUREMENTS = (
    ("thinning", render_series.create_thinning_scenes, 90, render_metrics.measure_sensitivity),
    ("retakes", render_series.create_retake_scenes, 60, render_metrics.measure_repeatability),
    ("long_hair", render_series.create_long_hair_scenes, 45, render_metrics.measure_long_hair),
    ("accuracy", render_series.create_single_scene, 360, render_metrics.measure_accuracy),
)


def evaluate_photos(scorer: Scorer, photo_directory: Path) -> Iterator[Metric]:
    photos = score_photos(scorer, photo_directory, "validation")
    non_heads = [read_pixels(path) for path in list_non_head_photos(photo_directory, "validation")]
    yield from photo_metrics.measure_validity(photos)
    yield from photo_metrics.measure_retakes(scorer, photos)
    yield from photo_metrics.measure_reframing(scorer, photos, non_heads)
    yield from photo_metrics.measure_thinning(scorer, photos)
    sources = list_head_photos(photo_directory, "validation")
    back_views = [read_pixels(source.path) for source in sources if source.view == View.BACK]
    yield from measure_rejections(scorer, photos, back_views, non_heads)


def evaluate_renders(scorer: Scorer, cache_directory: Path) -> Iterator[Metric]:
    for name, create_scenes, count, measure in RENDERED_MEASUREMENTS:
        all_series = render_series.load_series(cache_directory / name, create_scenes, count)
        yield from measure(scorer, all_series)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--photo-directory", type=Path, required=True)
    parser.add_argument("--weights-directory", type=Path, default=WEIGHTS_DIRECTORY)
    parser.add_argument(
        "--cache-directory",
        type=Path,
        default=Path("var/evaluation"),
        help="holds the rendered heads; delete it after a change to the renderer",
    )
    arguments = parser.parse_args()
    cv2.setNumThreads(1)
    scorer = load_scorer(arguments.weights_directory)
    print(f"Model version {scorer.model_version}")
    is_every_target_met = True
    for metric in chain(
        evaluate_photos(scorer, arguments.photo_directory),
        evaluate_renders(scorer, arguments.cache_directory),
    ):
        print(metric.format_line(), flush=True)
        is_every_target_met &= metric.is_met
    sys.exit(0 if is_every_target_met else 1)


if __name__ == "__main__":
    main()
