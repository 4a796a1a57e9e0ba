"""Decoded training samples from real photos, with their model-labelled frames and coverage."""

import csv
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from training.imaging import blur_image, resize_image
from training.photos import HeadPhoto, list_head_photos, read_pixels
from whorl.analysis.geometry import (
    MIRROR,
    ByteArray,
    FloatArray,
    calculate_scale,
    create_rotation,
    create_scaling,
    create_translation,
)
from whorl.analysis.signature import WORKING_HEAD_RADIUS, View

MODEL_LABELS_PATH = Path(__file__).with_name("model_labels.csv")
NORWOOD_COVERAGE = {2: 0.88, 3: 0.70, 4: 0.52, 5: 0.32, 6: 0.18, 7: 0.05}
NORWOOD_WEIGHT = 0.35
SILHOUETTE_SIZE = 96


@dataclass(frozen=True)
class Sample:
    image: ByteArray
    alpha: ByteArray
    frame: FloatArray
    """Mirrored where needed, so that a side view faces -x in head coordinates."""
    view: View
    score: float
    """Target coverage, 0..1. Unused for `View.BACK`, which has no zone."""


@dataclass(frozen=True)
class PhotoSample(Sample):
    person: str


def parse_frame(label: dict[str, str]) -> FloatArray:
    """Return the labelled head frame in fractions of the photo's size."""
    left, top, right, bottom = (int(label[key]) / 100 for key in ("left", "top", "right", "bottom"))
    frame = (
        create_translation((left + right) / 2, (top + bottom) / 2)
        @ create_scaling((right - left) / 2, (bottom - top) / 2)
        @ create_rotation(int(label["roll"]))
    )
    return frame @ MIRROR if label["facing"] == "right" else frame


def estimate_silhouette(image: ByteArray, unit_frame: FloatArray) -> ByteArray:
    """Separate the person from the background by GrabCut, seeded from the head frame."""
    rows, columns = (np.indices((SILHOUETTE_SIZE, SILHOUETTE_SIZE)) + 0.5) / SILHOUETTE_SIZE
    x, y, _ = np.tensordot(np.linalg.inv(unit_frame), [columns, rows, np.ones_like(rows)], 1)
    distance = np.hypot(x, y)
    mask = np.full(distance.shape, cv2.GC_PR_BGD, np.uint8)
    mask[(distance > 1.3) & (y < 0.3)] = cv2.GC_BGD
    mask[(distance < 1.08) | ((y > 0) & (abs(x) < 0.8))] = cv2.GC_PR_FGD
    mask[(distance < 0.94) | (np.hypot(x, y - 0.6) < 0.6)] = cv2.GC_FGD
    thumbnail = resize_image(image, SILHOUETTE_SIZE, SILHOUETTE_SIZE)
    background_model, foreground_model = np.zeros((2, 1, 65))
    cv2.setRNGSeed(0)
    cv2.grabCut(
        thumbnail, mask, (0, 0, 0, 0), background_model, foreground_model, 1, cv2.GC_INIT_WITH_MASK
    )
    alpha = np.isin(mask, (cv2.GC_FGD, cv2.GC_PR_FGD)).astype(np.uint8) * np.uint8(255)
    return blur_image(resize_image(alpha, image.shape[1], image.shape[0]), 1)


def load_photo_sample(photo: HeadPhoto, label: dict[str, str]) -> PhotoSample:
    unit_frame = parse_frame(label)
    size = round(WORKING_HEAD_RADIUS / calculate_scale(unit_frame))
    image = resize_image(read_pixels(photo.path), size, size)
    # A Norwood level grades the whole head; the label estimates what this photo's zone shows.
    score = NORWOOD_WEIGHT * NORWOOD_COVERAGE[photo.norwood_level]
    score += (1 - NORWOOD_WEIGHT) * int(label["coverage"] or 0) / 100
    return PhotoSample(
        image=image,
        alpha=estimate_silhouette(image, unit_frame),
        frame=create_scaling(size) @ unit_frame,
        view=photo.view,
        score=score,
        person=photo.person,
    )


def load_photo_samples(photo_directory: Path) -> list[PhotoSample]:
    with MODEL_LABELS_PATH.open(newline="") as file:
        labels = {photo_directory / row["file"]: row for row in csv.DictReader(file)}
    photos = list_head_photos(photo_directory, "train")
    return [load_photo_sample(photo, labels[photo.path]) for photo in photos]
