"""Cast shadows, back light and haze, which darken or lighten skin without being hair."""

import cv2
import numpy as np
from numpy.random import Generator

from whorl.analysis.geometry import ByteArray, FloatArray, create_grid

FIELD_SIZE = 40


def sample_shadow_mask(random: Generator) -> FloatArray:
    x, y = create_grid(FIELD_SIZE, 1)
    if random.random() < 0.5:
        # Back light leaves the head dark, except for a rim.
        center_x, center_y = random.normal(0, 0.17, 2)
        distance = random.uniform(0.7, 0.9) - np.hypot(x - center_x, y - center_y)
    else:
        angle = random.uniform(0, 2 * np.pi)
        distance = x * np.cos(angle) + y * np.sin(angle) + random.normal(0, 0.3)
    roughness = cv2.resize(random.normal(0, random.uniform(0, 0.2), (5, 5)), x.shape)
    return np.asarray(0.5 + 0.5 * np.tanh((distance + roughness) / random.uniform(0.04, 0.4)))


def add_shadow(random: Generator, image: ByteArray) -> ByteArray:
    mask = sample_shadow_mask(random)[..., None]
    log_depth = random.uniform(0.15, 0.85) + random.normal(0, 0.05, 3)
    gains = np.exp(log_depth * (0.15 - mask)).astype(np.float32)
    values = image * cv2.resize(gains, image.shape[:2])
    haze = random.uniform(0, 0.25) if random.random() < 0.3 else 0.0
    return np.asarray(cv2.convertScaleAbs(values, alpha=1 - haze, beta=150 * haze))
