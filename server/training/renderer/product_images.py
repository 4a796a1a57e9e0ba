"""Regenerates the app's head images: `python -m training.renderer.product_images`."""

from pathlib import Path

from PIL import Image

from training.renderer.person import Face, Hair, Loss, Person, Skin, Skull
from training.renderer.render import render_head
from training.renderer.shot import ZONES, Background, Framing, Light, Pose, Shot, Zone

REPOSITORY_ROOT = Path(__file__).resolve().parents[3]
ILLUSTRATION_DIRECTORY = REPOSITORY_ROOT / "src/assets/heads"
CAMERA_DIRECTORY = REPOSITORY_ROOT / "dev/camera/heads"
ILLUSTRATION_SIZE = (480, 640)
CAMERA_SIZE = (768, 1024)
RENDER_SIZE = (1152, 1536)
JPEG_QUALITY = 86
SEVERITIES = {"dense": 0.1, "medium": 0.5, "sparse": 0.9}

POSES: dict[Zone, Pose] = {
    "hairline": Pose(yaw=0, pitch=25, neck_flexion=20),
    "crown": Pose(yaw=180, pitch=58, neck_flexion=-32),
    "temples": Pose(yaw=58, pitch=12, neck_flexion=4, neck_rotation=25),
}
# (center_x, center_y, head_fraction)
PLACEMENTS: dict[Zone, tuple[float, float, float]] = {
    "hairline": (0.5, 0.39, 0.84),
    "crown": (0.5, 0.49, 0.97),
    "temples": (0.52, 0.39, 0.76),
}


def build_product_person(severity: float, vertex_count: int = 480_000) -> Person:
    """Return the person of the app's images, with loss of `severity` from 0 to 1."""
    return Person(
        seed=7,
        skull=Skull(scale=(0.99, 0.98, 1.01)),
        skin=Skin(tone="light", color=(218, 174, 148), shine=0.34, mottling=0.3),
        face=Face(eyebrow_opacity=0.72),
        hair=Hair(
            color_group="brown",
            color=(74, 53, 40),
            grey_fraction=0,
            curl="straight",
            length=3.8,
            side_length_ratio=0.45,
            style="natural",
            optical_depth=6.5,
            volume=0.95,
            clumping=0.35,
            disorder=0.16,
            shine=0.3,
            whorl_position=(0.3, 7.2, -5.2),
            whorl_twist=1.1,
            vertex_count=vertex_count,
        ),
        loss=Loss(
            top_density=0.62 * 0.3**severity,
            recession=2.8 * severity,
            temple_recession=1.5 + 3.2 * severity,
            vertex_radius=0.5 + 3 * severity,
            residual_density=0.25,
            edge_width=2.5,
        ),
        shirt_color=(78, 112, 108),
    )


def build_product_shot(zone: Zone, width: int, height: int) -> Shot:
    return Shot(
        seed=0,
        view=zone,
        pose=POSES[zone],
        framing=Framing(width, height, *PLACEMENTS[zone]),
        light=Light(
            direction=(-0.55, 0.55, 0.85), ambient_fraction=0.42, softness=0.55, intensity=1.15
        ),
        background=Background(color=(201, 204, 194)),
    )


def _save_jpeg(image: Image.Image, size: tuple[int, int], path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    image.resize(size, Image.Resampling.LANCZOS).save(path, quality=JPEG_QUALITY, optimize=True)


def main() -> None:
    for density, severity in SEVERITIES.items():
        for zone in ZONES:
            render = render_head(
                build_product_person(severity), build_product_shot(zone, *RENDER_SIZE)
            )
            image = Image.fromarray(render.image)
            _save_jpeg(image, CAMERA_SIZE, CAMERA_DIRECTORY / f"{zone}-{density}.jpg")
            if density == "medium":
                _save_jpeg(image, ILLUSTRATION_SIZE, ILLUSTRATION_DIRECTORY / f"{zone}.jpg")
            print(f"{zone}-{density}: true score {render.scores[zone]:.0f}")


if __name__ == "__main__":
    main()
