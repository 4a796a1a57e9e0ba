"""Finds the point of the head or torso behind each pixel."""

from dataclasses import dataclass

import numpy as np
from scipy.spatial.transform import Rotation

from training.renderer.anatomy import build_head_field, build_torso_field
from training.renderer.arrays import (
    FloatArray,
    IndexArray,
    to_float32,
)
from training.renderer.camera import Camera
from training.renderer.grid import MAX_DEPTH_CM, compute_normals, march_rays
from training.renderer.person import Person
from training.renderer.shot import Pose

NECK_PIVOT = to_float32([0, -17, -2])


@dataclass(frozen=True)
class Surface:
    """The visible part of one object: row-major `pixel_indices` with head-space geometry."""

    pixel_indices: IndexArray
    points: FloatArray
    normals: FloatArray


@dataclass(frozen=True)
class Body:
    head: Surface
    torso: Surface
    depth_buffer: FloatArray


def trace_body(person: Person, pose: Pose, camera: Camera) -> Body:
    rays = camera.compute_rays()
    head_field, torso_field = build_head_field(person.skull.shape_index), build_torso_field()
    neck = Rotation.from_euler("yx", [pose.neck_rotation, -pose.neck_flexion], degrees=True)
    head_to_torso = to_float32(neck.as_matrix())
    torso_origin = (camera.position - NECK_PIVOT) @ head_to_torso + NECK_PIVOT
    head_depths = march_rays(head_field, camera.position, rays)
    torso_depths = march_rays(torso_field, torso_origin, rays @ head_to_torso)

    head_indices = np.flatnonzero((head_depths <= torso_depths) & (head_depths < MAX_DEPTH_CM))
    head_points = camera.position + rays[head_indices] * head_depths[head_indices, None]
    torso_indices = np.flatnonzero(torso_depths < head_depths)
    torso_points = camera.position + rays[torso_indices] * torso_depths[torso_indices, None]
    torso_normals = compute_normals(
        torso_field, (torso_points - NECK_PIVOT) @ head_to_torso + NECK_PIVOT
    )
    return Body(
        head=Surface(head_indices, head_points, compute_normals(head_field, head_points)),
        torso=Surface(torso_indices, torso_points, torso_normals @ head_to_torso.T),
        depth_buffer=np.minimum(head_depths, torso_depths).reshape(camera.shape),
    )
