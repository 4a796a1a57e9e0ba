"""Render the demo history's photos: the preview camera's head, with a crown that fills in."""

from dataclasses import replace
from pathlib import Path

import numpy as np
from PIL import Image

from training.renderer.person import Person
from training.renderer.product_images import (
    RENDER_SIZE,
    SEVERITIES,
    build_product_person,
    build_product_shot,
)
from training.renderer.render import render_head
from training.renderer.shot import ZONES, Shot

PHOTO_DIRECTORY = Path(__file__).parent / "photos"
WEEK_COUNT = 26
PHOTO_SIZE = (648, 864)
JPEG_QUALITY = 80
INITIAL_EXTRA_VERTEX_RADIUS_CM = 1.45
REGROWTH_WEEKS = (6, 24)


def build_person(week_number: int, rng: np.random.Generator) -> Person:
    person = build_product_person(SEVERITIES["medium"])
    phase = np.interp(week_number, REGROWTH_WEEKS, (0, np.pi))
    remaining_fraction = float(1 + np.cos(phase)) / 2
    loss = replace(
        person.loss,
        vertex_radius=person.loss.vertex_radius
        + INITIAL_EXTRA_VERTEX_RADIUS_CM * remaining_fraction,
        # Represents the way that hair lies differently from week to week.
        top_density=person.loss.top_density * rng.normal(1, 0.012),
    )
    return replace(person, loss=loss)


def perturb_shot(shot: Shot, rng: np.random.Generator) -> Shot:
    """Add the differences that remain when a user lines a photo up with the overlay."""
    pose, framing, light = shot.pose, shot.framing, shot.light
    light_x, light_y, light_z = rng.normal(light.direction, 0.1, size=3)
    return replace(
        shot,
        pose=replace(
            pose,
            yaw=rng.normal(pose.yaw, 2),
            pitch=rng.normal(pose.pitch, 1.5),
            roll=rng.normal(pose.roll, 1),
        ),
        framing=replace(
            framing,
            center_x=rng.normal(framing.center_x, 0.012),
            center_y=rng.normal(framing.center_y, 0.012),
            head_fraction=rng.normal(framing.head_fraction, 0.015),
        ),
        light=replace(
            light,
            direction=(light_x, light_y, light_z),
            intensity=rng.normal(light.intensity, 0.04),
        ),
    )


def main() -> None:
    PHOTO_DIRECTORY.mkdir(exist_ok=True)
    for week_number in range(1, WEEK_COUNT + 1):
        rng = np.random.default_rng(week_number)
        person = build_person(week_number, rng)
        for zone in ZONES:
            render = render_head(person, perturb_shot(build_product_shot(zone, *RENDER_SIZE), rng))
            image = Image.fromarray(render.image).resize(PHOTO_SIZE, Image.Resampling.LANCZOS)
            path = PHOTO_DIRECTORY / f"week-{week_number:02}-{zone}.jpg"
            image.save(path, quality=JPEG_QUALITY, optimize=True)
            print(f"{path.name}: true score {render.scores[zone]:.1f}")


if __name__ == "__main__":
    main()
