from dataclasses import replace

import pytest

from training.renderer import Loss
from training.renderer.product_images import build_product_person, build_product_shot


@pytest.fixture
def build_person():
    """Return a factory of short-haired people without loss. Keywords override the hair."""

    def build(loss=None, **hair_overrides):
        person = build_product_person(severity=0, vertex_count=60_000)
        return replace(person, loss=loss or Loss(), hair=replace(person.hair, **hair_overrides))

    return build


@pytest.fixture
def build_shot():
    """Return a factory of 96 x 128 shots. Keywords override the pose."""

    def build(zone="crown", **pose_overrides):
        shot = build_product_shot(zone, width=96, height=128)
        return replace(shot, pose=replace(shot.pose, **pose_overrides))

    return build
