"""The distribution of people. It favours even coverage of the groups over real prevalence."""

from dataclasses import replace

import numpy as np

from training.renderer.arrays import Color
from training.renderer.person import (
    LENGTH_RANGES,
    Curl,
    Face,
    Hair,
    HairColor,
    LengthGroup,
    Loss,
    Person,
    Skin,
    SkinTone,
    Skull,
    Style,
    classify_length,
)
from training.renderer.sampling import create_rng, sample_color, sample_option

SKULL_SHAPE_COUNT = 16
SKIN_COLORS: dict[SkinTone, tuple[Color, Color]] = {
    "very_light": ((240, 208, 196), (228, 182, 166)),
    "light": ((226, 182, 158), (208, 158, 132)),
    "medium": ((204, 156, 120), (174, 124, 92)),
    "brown": ((166, 116, 84), (126, 84, 60)),
    "dark": ((118, 78, 58), (74, 50, 40)),
}
HAIR_COLORS: dict[HairColor, tuple[Color, Color]] = {
    "black": ((20, 19, 20), (44, 37, 34)),
    "brown": ((56, 42, 34), (122, 94, 70)),
    "blond": ((152, 124, 88), (222, 196, 146)),
    "red": ((104, 54, 36), (180, 114, 70)),
    "grey": ((112, 110, 108), (176, 174, 172)),
    "white": ((190, 187, 180), (228, 227, 224)),
    "salt_and_pepper": ((26, 25, 26), (72, 62, 56)),
}
SKIN_TONE_WEIGHTS: dict[SkinTone, float] = dict.fromkeys(SKIN_COLORS, 1)
LIGHT_SKIN_HAIR_WEIGHTS: dict[HairColor, float] = {
    "black": 2,
    "brown": 5,
    "blond": 4,
    "red": 2.5,
    "grey": 2,
    "white": 2,
    "salt_and_pepper": 2,
}
DARK_SKIN_HAIR_WEIGHTS: dict[HairColor, float] = {
    "black": 8,
    "brown": 3,
    "blond": 1,
    "red": 1,
    "grey": 2,
    "white": 1.5,
    "salt_and_pepper": 3,
}
CURL_WEIGHTS: dict[Curl, float] = {"straight": 4, "wavy": 2.5, "curly": 1.7, "coily": 1.8}
CURL_VOLUMES: dict[Curl, float] = {"straight": 1, "wavy": 1.15, "curly": 1.5, "coily": 2}
LENGTH_WEIGHTS: dict[LengthGroup, float] = {"buzz": 2.6, "short": 3.6, "medium": 2.2, "long": 2}
STYLE_WEIGHTS: dict[LengthGroup, dict[Style, float]] = {
    "buzz": {"natural": 1},
    "short": {"natural": 7, "swept_back": 2, "parted": 1},
    "medium": {"natural": 3, "swept_back": 3, "parted": 4},
    "long": {"swept_back": 1, "parted": 4},
}

# (length, optical_depth, volume, clumping)
TYPICAL_HAIR_BY_LENGTH = (
    (0.12, 0.7, 0.06, 0.0),
    (0.3, 1.9, 0.14, 0.0),
    (1.0, 3.8, 0.45, 0.1),
    (4.0, 7.5, 1.1, 0.6),
    (10.0, 16.0, 1.4, 0.7),
    (30.0, 40.0, 1.2, 0.7),
)


def sample_person(seed: int) -> Person:
    rng = create_rng(seed, "person")
    tone = sample_option(rng, SKIN_TONE_WEIGHTS)
    hair = _sample_hair(rng, tone)
    has_beard = rng.random() < (0.1 if classify_length(hair.length) == "long" else 0.55)
    shirt_color = sample_color(
        rng,
        (10, 10, 10),
        (70, 70, 70) if rng.random() < 0.4 else (230, 230, 230),
        0.5 * rng.random() ** 2,
    )
    return Person(
        seed=seed,
        skull=Skull(
            shape_index=int(rng.integers(SKULL_SHAPE_COUNT)),
            scale=(rng.uniform(0.95, 1.08), rng.uniform(0.95, 1.05), rng.uniform(0.94, 1.05)),
        ),
        skin=Skin(
            tone=tone,
            color=sample_color(rng, *SKIN_COLORS[tone], jitter=0.015),
            shine=rng.uniform(0.1, 1),
            mottling=rng.uniform(0.2, 1),
        ),
        face=Face(
            eyebrow_opacity=rng.uniform(0.45, 1),
            beard_opacity=rng.uniform(0.15, 1) if has_beard else 0,
            eye_opening=max(0, rng.uniform(-0.5, 1)),
            has_glasses=rng.random() < 0.1,
        ),
        hair=hair,
        loss=_sample_loss(rng, hair),
        shirt_color=shirt_color if rng.random() < 0.85 else None,
    )


def _sample_hair(rng: np.random.Generator, tone: SkinTone) -> Hair:
    is_light_skin = tone in ("very_light", "light")
    color_group = sample_option(
        rng, LIGHT_SKIN_HAIR_WEIGHTS if is_light_skin else DARK_SKIN_HAIR_WEIGHTS
    )
    curl = sample_option(rng, CURL_WEIGHTS)
    length_group = sample_option(rng, LENGTH_WEIGHTS)
    length = rng.uniform(*LENGTH_RANGES[length_group])
    lengths, *columns = zip(*TYPICAL_HAIR_BY_LENGTH, strict=True)
    optical_depth, volume, clumping = (
        float(np.interp(length, lengths, column)) for column in columns
    )
    return Hair(
        color_group=color_group,
        color=sample_color(rng, *HAIR_COLORS[color_group], jitter=0.012),
        grey_fraction=rng.uniform(0.15, 0.5) if color_group in ("grey", "salt_and_pepper") else 0,
        curl=curl,
        length=length,
        side_length_ratio=0.9 if length_group == "long" else rng.uniform(0.2, 1),
        style=sample_option(rng, STYLE_WEIGHTS[length_group]),
        optical_depth=optical_depth * rng.uniform(0.8, 1.35),
        volume=min(0.75 * length, volume * CURL_VOLUMES[curl] * rng.uniform(0.55, 1.5)),
        clumping=clumping * rng.uniform(0.2, 1.4),
        disorder=rng.uniform(0.05, 0.2 if length_group == "long" else 0.6),
        shine=rng.uniform(0.3, 1.5) ** 2,
        whorl_position=(rng.normal(0, 1.1), 6.6, rng.uniform(-7, -4.5)),
        whorl_twist=rng.uniform(-1.3, 1.3),
        parting_offset=rng.normal(0, 0.3) if rng.random() < 0.45 else rng.uniform(-3.8, 3.8),
    )


def _sample_loss(rng: np.random.Generator, hair: Hair) -> Loss:
    loss = Loss(parting_width=rng.uniform(0.05, 0.3), temple_recession=rng.uniform(0, 1))
    patterned_weight = 1.5 if classify_length(hair.length) == "long" else 6.5
    pattern = sample_option(rng, {"none": 1.5, "diffuse": 2.5, "patterned": patterned_weight})
    if pattern == "none":
        return loss
    if pattern == "diffuse":
        return replace(
            loss,
            density=rng.uniform(0.4, 1) ** 2,
            top_density=rng.uniform(0.25, 1) ** 2,
            parting_width=0.1 + 2.4 * rng.random() ** 1.5,
        )
    severity = rng.random()
    return replace(
        loss,
        density=rng.uniform(0.6, 1),
        top_density=float(np.exp(-severity * rng.uniform(0.3, 3))),
        recession=14 * severity**2.5 * rng.uniform(0.3, 1.3),
        temple_recession=(1 + 8 * severity) * rng.uniform(0.65, 1.25),
        vertex_radius=max(0, 9 * severity + rng.uniform(-3, 1)),
        residual_density=0.3 * rng.random() ** 4,
        edge_width=rng.uniform(0.5, 1.2) + severity * rng.uniform(0, 2),
    )
