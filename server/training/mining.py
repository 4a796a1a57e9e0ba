"""Unusable photos with the frames that a trained locator finds in them.

The locator converges on whatever looks most like a head, so these are much harder to reject than
random crops.
"""

from collections.abc import Sequence
from pathlib import Path
from tempfile import TemporaryDirectory

import cv2
import numpy as np
import torch
from numpy.random import Generator
from PIL import Image

from training.export import export_network
from training.imaging import warp_image
from training.networks import LocatorNetwork
from training.randomness import choose_item
from training.samples import Sample
from whorl.analysis import geometry
from whorl.analysis.geometry import ByteArray
from whorl.analysis.locator import locate_head
from whorl.analysis.network import Network
from whorl.analysis.resampling import resample_region
from whorl.analysis.signature import LOCATOR_FILE_NAME, WORKING_HEAD_RADIUS, View

NON_HEAD_COUNT = 2400
CUT_OFF_COUNT = 800
CROP_SIZE = 400


def crop_non_head(random: Generator, photo: ByteArray) -> ByteArray:
    size = np.array(photo.shape[1::-1])
    zoom = 3 ** random.random()
    matrix = (
        geometry.create_translation(*size / 2 * (1 + random.uniform(-1, 1, 2) * (1 - 1 / zoom)))
        @ geometry.create_rotation(random.uniform(-180, 180))
        @ geometry.create_viewport(CROP_SIZE, size.min() / 2 / zoom)
    )
    crop = warp_image(photo, matrix, CROP_SIZE, cv2.BORDER_REFLECT)
    return crop[..., random.permutation(3)] if random.random() < 0.25 else crop


def cut_off_zone(random: Generator, sample: Sample) -> ByteArray:
    """Return the image without the part of the head that holds most of the zone."""
    offset = random.uniform(-0.15, 0.35) * geometry.calculate_scale(sample.frame)
    center_x, center_y = sample.frame[:2, 2]
    if sample.view == View.SIDE or random.random() < 0.6:
        return sample.image[round(center_y - offset) :]
    return sample.image[:, round(center_x - offset / 2) :]


def create_sample(network: Network, image: ByteArray, view: View) -> Sample:
    photo = Image.fromarray(image)
    frame = locate_head(network, photo).frame
    region = resample_region(photo, frame, WORKING_HEAD_RADIUS)
    pixels = np.asarray(region.image)
    alpha = np.full(pixels.shape[:2], 255, np.uint8)
    return Sample(pixels, alpha, region.photo_to_region @ frame, view, score=0)


def load_locator(checkpoint_path: Path) -> Network:
    locator = LocatorNetwork()
    locator.load_state_dict(torch.load(checkpoint_path))
    with TemporaryDirectory() as directory:
        path = Path(directory) / LOCATOR_FILE_NAME
        export_network(locator, path)
        return Network(path)


def mine_unusable_samples(
    checkpoint_path: Path, non_heads: Sequence[ByteArray], heads: Sequence[Sample]
) -> list[Sample]:
    network, random = load_locator(checkpoint_path), np.random.default_rng(0)
    samples = []
    for _ in range(NON_HEAD_COUNT):
        image = crop_non_head(random, choose_item(random, non_heads))
        samples.append(create_sample(network, image, View.NO_HEAD))
    for _ in range(CUT_OFF_COUNT):
        image = cut_off_zone(random, choose_item(random, heads))
        samples.append(create_sample(network, image, View.ZONE_HIDDEN))
    return samples
