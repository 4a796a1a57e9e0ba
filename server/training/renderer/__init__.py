"""Renders synthetic heads with exact coverage labels.

Head space is in centimetres, with the origin at the centre of the cranium, y up and z towards
the face. Colours are sRGB in the parameters and linear RGB during shading.
"""

from training.renderer.camera import HeadFrame
from training.renderer.person import Face, Hair, Loss, Person, Skin, Skull, get_groups
from training.renderer.population import sample_person
from training.renderer.render import Render, render_head
from training.renderer.shot import Background, Framing, Light, Pose, Shot, View, Zone, sample_shot

__all__ = [
    "Background",
    "Face",
    "Framing",
    "Hair",
    "HeadFrame",
    "Light",
    "Loss",
    "Person",
    "Pose",
    "Render",
    "Shot",
    "Skin",
    "Skull",
    "View",
    "Zone",
    "get_groups",
    "render_head",
    "sample_person",
    "sample_shot",
]
