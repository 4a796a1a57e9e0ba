"""Decoded training samples from rendered heads, with their exact labels."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
from scipy.optimize import brentq

from training.imaging import convert_to_bytes, resize_image, warp_image
from training.renderer import HeadFrame
from training.renderer.dataset import load_sample
from training.samples import Sample
from whorl.analysis import geometry
from whorl.analysis.geometry import ByteArray, FloatArray
from whorl.analysis.signature import COVERAGE_EXTENT, COVERAGE_GRID_SIZE, View

VIEWS_BY_NAME = {"hairline": View.FRONT, "crown": View.TOP, "temples": View.SIDE, "back": View.BACK}
LABEL_SIZE = 56
LABEL_VIEWPORT = geometry.create_viewport(LABEL_SIZE, 1.4)


@dataclass(frozen=True)
class RenderSample(Sample):
    labels: ByteArray
    """Coverage and zone mask as two channels, over `LABEL_VIEWPORT` in head coordinates."""

    def warp_labels(self, jitter: FloatArray) -> FloatArray:
        """Return both labels, channels first and 0..1, on the output grid of a jittered crop."""
        size = COVERAGE_GRID_SIZE
        viewport = geometry.create_viewport(2 * size, COVERAGE_EXTENT)
        matrix = np.linalg.inv(LABEL_VIEWPORT) @ jitter @ viewport
        labels = resize_image(warp_image(self.labels, matrix, 2 * size), size, size)
        return labels.transpose(2, 0, 1).astype(np.float32) / 255


def convert_head_frame(head_frame: HeadFrame) -> FloatArray:
    return (
        geometry.create_translation(head_frame.center_x, head_frame.center_y)
        @ geometry.create_rotation(head_frame.roll)
        @ geometry.create_scaling(head_frame.width / 2, head_frame.height / 2)
    )


def match_coverage(coverage: FloatArray, zone_mask: FloatArray, score: float) -> FloatArray:
    """Scale the optical depth of `coverage` until its mean in `zone_mask` equals `score`.

    Hair looks denser at a grazing angle, whereas the score is defined along the scalp's normal.
    """
    transmittance = (1 - coverage).clip(0.002, 0.998)

    def calculate_error(log_factor: float) -> float:
        mean = np.average(1 - transmittance ** np.exp(log_factor), weights=zone_mask)
        return float(mean - np.clip(score, 0.001, 0.999))

    return np.asarray(1 - transmittance ** np.exp(brentq(calculate_error, -12, 12, xtol=0.002)))


def load_render_sample(path: Path) -> RenderSample:
    render = load_sample(path)
    view = VIEWS_BY_NAME[render.metadata["view"]]
    frame = convert_head_frame(HeadFrame(**render.metadata["head_frame"]))
    if view == View.SIDE and render.metadata["pose"]["yaw"] < 0:
        frame = frame @ geometry.MIRROR
    maps = np.dstack([render.coverage, render.zone_mask])
    labels = warp_image(maps, frame @ LABEL_VIEWPORT, LABEL_SIZE)
    score = 0.0
    if view != View.BACK:
        score = render.metadata["score"] / 100
        coverage, zone_mask = labels.transpose(2, 0, 1) / 255
        matched = match_coverage(coverage, zone_mask, score)
        labels[..., 0] = convert_to_bytes(255 * np.where(zone_mask > 0, matched, coverage))
    return RenderSample(render.image, render.alpha, frame, view, score, labels)


def load_render_samples(render_directory: Path, count: int) -> list[RenderSample]:
    return [load_render_sample(render_directory / f"{index:06d}.npz") for index in range(count)]
