"""Regenerates the shipped model's test photos: `python -m training.fixtures`."""

from collections.abc import Iterator
from dataclasses import replace
from pathlib import Path

from PIL import Image

from training.renderer import Loss, Person, Pose, Shot, render_head
from training.renderer.product_images import build_product_person, build_product_shot
from training.renderer.shot import ZONES

FIXTURE_DIRECTORY = Path(__file__).resolve().parents[1] / "tests/analysis/fixtures"
IMAGE_SIZE = (384, 512)
SEVERITIES = {"dense": 0.0, "thinning": 0.5, "sparse": 1.0}


def list_crown_people() -> dict[str, Person]:
    person = replace(build_product_person(0), loss=Loss())
    long_hair = replace(
        person.hair, length=24, side_length_ratio=0.9, style="parted", optical_depth=32
    )
    dark_person = replace(
        person,
        skin=replace(person.skin, tone="dark", color=(90, 60, 46)),
        hair=replace(person.hair, color_group="black", color=(30, 26, 25), curl="coily"),
    )
    blond_hair = replace(person.hair, color_group="blond", color=(205, 176, 130))
    return {
        "long_hair": replace(person, hair=long_hair),
        "wide_parting": replace(person, hair=long_hair, loss=Loss(parting_width=2)),
        "dark_skin": dark_person,
        "dark_skin_bald": replace(dark_person, loss=Loss(recession=14, vertex_radius=9)),
        "blond": replace(person, hair=blond_hair),
    }


def list_scenes() -> Iterator[tuple[str, Person, Shot]]:
    for zone in ZONES:
        shot = build_product_shot(zone, *IMAGE_SIZE)
        for density, severity in SEVERITIES.items():
            yield f"{zone}_{density}", build_product_person(severity), shot
    for name, person in list_crown_people().items():
        yield f"crown_{name}", person, build_product_shot("crown", *IMAGE_SIZE)
    shot = replace(build_product_shot("hairline", *IMAGE_SIZE), view="back", pose=Pose(180, 0))
    yield "back", build_product_person(0), shot


def main() -> None:
    FIXTURE_DIRECTORY.mkdir(exist_ok=True)
    for name, person, shot in list_scenes():
        render = render_head(person, shot)
        Image.fromarray(render.image).save(FIXTURE_DIRECTORY / f"{name}.jpg", quality=88)
        print(name, {zone: round(score) for zone, score in render.scores.items()})


if __name__ == "__main__":
    main()
