"""A wall with a light gradient and defocused clutter."""

import cv2
import numpy as np

from training.renderer.arrays import FloatArray, blur_image, to_float32, to_linear
from training.renderer.sampling import create_rng, sample_color, sample_option
from training.renderer.shot import Shot

CANVAS_SIZE = 256


def draw_background(shot: Shot) -> FloatArray:
    """Return a linear RGB image of the shot's size."""
    rng = create_rng(shot.seed, "background")
    canvas = np.tile(to_linear(shot.background.color), (CANVAS_SIZE, CANVAS_SIZE, 1))
    for _ in range(shot.background.object_count):
        _draw_object(canvas, rng)
    y, x = np.indices((CANVAS_SIZE, CANVAS_SIZE), dtype=np.float32) / CANVAS_SIZE - 0.5
    light_x, light_y, _ = shot.light.direction
    gradient = np.exp(0.45 * (light_x * x - light_y * y) - 0.3 * (x * x + y * y))
    canvas = blur_image(canvas * gradient[..., None], sigma=rng.uniform(0.5, 2.2))
    return to_float32(cv2.resize(canvas, (shot.framing.width, shot.framing.height)))


def _draw_object(canvas: FloatArray, rng: np.random.Generator) -> None:
    # Wood tones are frequent, because they are the backgrounds most like skin and hair.
    brightest = (235, 180, 135) if rng.random() < 0.35 else (245, 245, 245)
    color = to_linear(sample_color(rng, (14, 12, 10), brightest, 0.3 * rng.random() ** 3)).tolist()
    x, y = rng.uniform(0, CANVAS_SIZE, 2).tolist()
    width, height = (CANVAS_SIZE * rng.uniform(0.12, 0.9, 2) ** 2).tolist()
    angle = rng.normal(0, 6) if rng.random() < 0.6 else rng.uniform(0, 180)
    shape = sample_option(rng, {"box": 6, "ellipse": 2, "stripes": 2})
    if shape == "ellipse":
        cv2.ellipse(canvas, ((x, y), (width, height), angle), color, cv2.FILLED)
        return
    box_count = int(rng.integers(4, 14)) if shape == "stripes" else 1
    box_width = width / box_count
    for index in range(box_count):
        corners = cv2.boxPoints(((x + 2.5 * index * box_width, y), (box_width, height), angle))
        cv2.fillConvexPoly(canvas, corners.astype(np.int32), color)
