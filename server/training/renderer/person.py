"""The parameters of a head that stay constant between shots. Lengths are in centimetres."""

from dataclasses import dataclass
from typing import Literal

from training.renderer.arrays import Color, Vector

SkinTone = Literal["very_light", "light", "medium", "brown", "dark"]
HairColor = Literal["black", "brown", "blond", "red", "grey", "white", "salt_and_pepper"]
Curl = Literal["straight", "wavy", "curly", "coily"]
LengthGroup = Literal["buzz", "short", "medium", "long"]
Style = Literal["natural", "swept_back", "parted"]

LENGTH_RANGES: dict[LengthGroup, tuple[float, float]] = {
    "buzz": (0.12, 1.2),
    "short": (1.2, 4.5),
    "medium": (4.5, 12.0),
    "long": (16.0, 32.0),
}


@dataclass(frozen=True)
class Skull:
    """`shape_index` selects the proportions of the features; 0 is the average head."""

    shape_index: int = 0
    scale: Vector = (1.0, 1.0, 1.0)


@dataclass(frozen=True)
class Skin:
    tone: SkinTone
    color: Color
    shine: float
    mottling: float


@dataclass(frozen=True)
class Face:
    eyebrow_opacity: float = 0.8
    beard_opacity: float = 0.0
    eye_opening: float = 0.0
    has_glasses: bool = False


@dataclass(frozen=True)
class Hair:
    """A full head of hair, before loss.

    Attributes:
        grey_fraction: Share of the strands that have no pigment.
        side_length_ratio: Length at the sides and back, relative to `length` on top.
        optical_depth: Strand area per scalp area. Unclumped hair covers 1 - exp(-optical_depth).
        volume: Height of the outermost layer above the scalp.
        clumping: Share of the distance to its lock's centre that a strand's tip moves.
        disorder: SD of the deviation from the combing direction, in radians.
        whorl_twist: Ratio of circular to radial flow at the whorl; the sign sets the direction.
        parting_offset: x of the parting.
        vertex_count: Total over all strands. More vertices give more, thinner strands.
    """

    color_group: HairColor
    color: Color
    grey_fraction: float
    curl: Curl
    length: float
    side_length_ratio: float
    style: Style
    optical_depth: float
    volume: float
    clumping: float
    disorder: float
    shine: float
    whorl_position: Vector
    whorl_twist: float
    parting_offset: float = 0.0
    vertex_count: int = 180_000


@dataclass(frozen=True)
class Loss:
    """Hair loss. The defaults are no loss; greater loss keeps a subset of the same strands.

    Attributes:
        density: Factor on the amount of hair everywhere.
        top_density: Further factor on the top of the head (diffuse thinning).
        recession: Retreat of the hairline at the midline.
        temple_recession: Retreat of the hairline's corners.
        vertex_radius: Radius of the loss around the whorl.
        residual_density: Density that remains where the three patterns above apply.
        edge_width: Half-width of the transition at the patterns' edges.
        parting_width: Width of the bare line, for the style "parted".
    """

    density: float = 1.0
    top_density: float = 1.0
    recession: float = 0.0
    temple_recession: float = 0.0
    vertex_radius: float = 0.0
    residual_density: float = 0.0
    edge_width: float = 1.0
    parting_width: float = 0.1


@dataclass(frozen=True)
class Person:
    """`seed` fixes every strand and skin mark. `shirt_color` is None for bare shoulders."""

    seed: int
    skull: Skull
    skin: Skin
    face: Face
    hair: Hair
    loss: Loss
    shirt_color: Color | None


def classify_length(length: float) -> LengthGroup:
    for group, (_, maximum) in LENGTH_RANGES.items():
        if length < maximum:
            return group
    return "long"


def get_groups(person: Person) -> dict[str, str]:
    """Return the labels by which the evaluation reports error."""
    return {
        "skin_tone": person.skin.tone,
        "hair_color": person.hair.color_group,
        "curl": person.hair.curl,
        "length": classify_length(person.hair.length),
    }
