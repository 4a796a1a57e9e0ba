"""Finds the head: once in the whole photo, then again in crops around each estimate."""

from dataclasses import dataclass

import numpy as np
from PIL import Image

from whorl.analysis.geometry import (
    FloatArray,
    create_grid,
    create_scaling,
    create_translation,
    decode_frame,
)
from whorl.analysis.network import Network, apply_softmax
from whorl.analysis.resampling import Region, resample_region
from whorl.analysis.signature import LOCATOR_EXTENT, LOCATOR_GRID_SIZE, LOCATOR_INPUT_SIZE

REFINEMENT_COUNT = 2
MINIMUM_THUMBNAIL_SIZE = 256
# Slightly above the scale of the crop, because bilinear sampling blurs.
REGION_RADIUS = 1.25 * LOCATOR_INPUT_SIZE / 2 / LOCATOR_EXTENT
# Restricts the vote to the cells around the strongest head, in -1..1 crop coordinates.
VOTE_DEVIATION = 0.35
# The effect of mirroring on each parameter of `encode_frame`.
MIRROR_SIGNS = np.array([-1, 1, 1, -1, 1, 1, -1])[:, None, None]


@dataclass(frozen=True)
class HeadLocation:
    frame: FloatArray
    view_logits: FloatArray


def refine_location(network: Network, region: Region, frame: FloatArray) -> HeadLocation:
    crop = region.extract_crop(frame, LOCATOR_INPUT_SIZE, LOCATOR_EXTENT)
    center_logits, parameters, view_logits = network.run_batch([crop, crop[:, ::-1]])
    center_logits = (center_logits[0] + center_logits[1, :, ::-1]) / 2
    parameters = (parameters[0] + MIRROR_SIGNS * parameters[1, :, :, ::-1]) / 2

    x, y = create_grid(LOCATOR_GRID_SIZE, 1)
    peak_x, peak_y = parameters[:2].reshape(2, -1)[:, center_logits.argmax()]
    squared_distances = (x - peak_x) ** 2 + (y - peak_y) ** 2
    weights = apply_softmax(center_logits - squared_distances / (2 * VOTE_DEVIATION**2))
    correction = decode_frame((parameters * weights).sum((1, 2)))
    return HeadLocation(frame @ create_scaling(LOCATOR_EXTENT) @ correction, view_logits.mean(0))


def locate_head(network: Network, photo: Image.Image) -> HeadLocation:
    reduction = max(1, max(photo.size) // MINIMUM_THUMBNAIL_SIZE)
    thumbnail = photo.reduce(reduction)
    frame = create_translation(thumbnail.width / 2, thumbnail.height / 2)
    frame = frame @ create_scaling(max(thumbnail.size) / 2 / LOCATOR_EXTENT)
    for _ in range(1 + REFINEMENT_COUNT):
        region = resample_region(thumbnail, frame, REGION_RADIUS)
        location = refine_location(network, region, frame)
        frame = location.frame
    return HeadLocation(create_scaling(reduction) @ frame, location.view_logits)
