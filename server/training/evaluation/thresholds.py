"""Prints score error against each measured condition, to calibrate the rejection thresholds."""

import argparse
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from itertools import pairwise
from pathlib import Path

import cv2
import numpy as np

from training.evaluation.scored_photos import ScoredPhoto, measure_pixels, score_photos
from training.imaging import blur_image, compress_jpeg, convert_to_bytes
from whorl.analysis.geometry import ByteArray
from whorl.analysis.scorer import WEIGHTS_DIRECTORY, load_scorer
from whorl.analysis.types import Scorer


@dataclass(frozen=True)
class Sweep:
    condition_name: str
    degrade_image: Callable[[ByteArray, float], ByteArray]
    strengths: tuple[float, ...]
    bin_edges: tuple[float, ...]


def change_exposure(image: ByteArray, stops: float) -> ByteArray:
    noise = 2 * np.random.default_rng(0).standard_normal(image.shape, np.float32)
    return convert_to_bytes(image * np.float32(2 ** (stops / 2.2)) + noise)


def shake_image(image: ByteArray, pixel_count: float) -> ByteArray:
    return np.asarray(cv2.blur(image, (round(pixel_count), 1)))


SHARPNESS_BIN_EDGES = (0, 0.001, 0.2, 0.4, 1)
SWEEPS = (
    Sweep("brightness", change_exposure, (-3, -5, -6, -7, -9), (0, 0.1, 0.15, 0.2, 1)),
    Sweep("clipped_fraction", change_exposure, (1, 2, 3, 4), (0, 0.05, 0.12, 0.25, 0.5, 1)),
    Sweep("sharpness", blur_image, (2, 4, 6, 8, 12), SHARPNESS_BIN_EDGES),
    Sweep("sharpness", shake_image, (9, 17, 25, 45), SHARPNESS_BIN_EDGES),
)


def run_sweep(scorer: Scorer, photos: list[ScoredPhoto], sweep: Sweep) -> Iterator[str]:
    rows = []
    for photo in photos:
        for strength in sweep.strengths:
            image = compress_jpeg(sweep.degrade_image(photo.image, strength), 80)
            result = measure_pixels(scorer, image, photo.zone)
            value = getattr(result.conditions, sweep.condition_name)
            error = abs(result.score - photo.measurement.score)
            rows.append((value, error, result.rejection_reason is not None))
    values, errors, rejections = np.transpose(rows)
    bin_indices = np.digitize(values, sweep.bin_edges[1:-1])
    for index, (lower, upper) in enumerate(pairwise(sweep.bin_edges)):
        selected = bin_indices == index
        if selected.any():
            yield (
                f"{sweep.condition_name} {lower:g} to {upper:g}: {selected.sum()} photos, mean "
                f"error {errors[selected].mean():.1f}, {rejections[selected].mean():.0%} rejected"
            )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--photo-directory", type=Path, required=True)
    parser.add_argument("--weights-directory", type=Path, default=WEIGHTS_DIRECTORY)
    arguments = parser.parse_args()
    scorer = load_scorer(arguments.weights_directory)
    photos = score_photos(scorer, arguments.photo_directory, "validation")
    for sweep in SWEEPS:
        print(sweep.degrade_image.__name__, *run_sweep(scorer, photos, sweep), sep="\n")


if __name__ == "__main__":
    main()
