"""Perspective projection between head space and pixels."""

from dataclasses import dataclass

import numpy as np
from scipy.spatial.transform import Rotation

from training.renderer.anatomy import CRANIUM_RADII
from training.renderer.arrays import FloatArray, Vector, compute_norm, normalize_vectors, to_float32
from training.renderer.person import Skull
from training.renderer.shot import Shot

HEAD_SIZE_CM = 20.0


@dataclass(frozen=True)
class HeadFrame:
    """The cranium in pixels, whatever the hair.

    `width` and `height` are measured before the clockwise `roll` (degrees). `size` is the
    projected length of HEAD_SIZE_CM, which does not depend on the pose. In the crown view,
    `roll` is 0 when the face points down the image and ±180 when it points up.
    """

    center_x: float
    center_y: float
    width: float
    height: float
    roll: float
    size: float


class Camera:
    """The skull's scale is part of the projection, so head space is the same for everyone."""

    def __init__(self, shot: Shot, skull: Skull) -> None:
        pose = shot.pose
        rotation = Rotation.from_euler("yxz", [-pose.yaw, pose.pitch, -pose.roll], degrees=True)
        self._distance = pose.distance
        self._head_to_camera = to_float32((rotation.as_matrix() * skull.scale).T)
        self._camera_to_head = to_float32(np.linalg.inv(self._head_to_camera))
        self.shape = (shot.framing.height, shot.framing.width)
        self.position = to_float32([0, 0, pose.distance]) @ self._camera_to_head
        self.head_frame = _compute_head_frame(shot, self._head_to_camera)
        self.focal_length = self.head_frame.size / HEAD_SIZE_CM * pose.distance

    def project_points(self, points: FloatArray) -> FloatArray:
        """Return (column, row, depth) per point, with pixel centres at whole numbers."""
        projected = (points.reshape(-1, 3) @ self._head_to_camera).reshape(points.shape)
        depth = self._distance - projected[..., 2]
        scale = self.focal_length / depth
        column = self.head_frame.center_x - 0.5 + projected[..., 0] * scale
        row = self.head_frame.center_y - 0.5 - projected[..., 1] * scale
        return np.stack([column, row, depth], axis=-1)

    def compute_rays(self) -> FloatArray:
        """Return each pixel's head-space displacement per unit of depth, in row-major order."""
        rows, columns = np.indices(self.shape, dtype=np.float32).reshape(2, -1)
        x = (columns + 0.5 - self.head_frame.center_x) / self.focal_length
        y = (self.head_frame.center_y - rows - 0.5) / self.focal_length
        return to_float32(np.stack([x, y, -np.ones_like(x)], axis=-1) @ self._camera_to_head)

    def to_head_direction(self, direction: Vector) -> FloatArray:
        return normalize_vectors(to_float32(direction) @ self._camera_to_head)


def _compute_head_frame(shot: Shot, head_to_camera: FloatArray) -> HeadFrame:
    framing, roll = shot.framing, shot.pose.roll
    if shot.view == "crown":
        # Seen from above, yaw also rotates the head within the image.
        lateral_x, lateral_y, _ = head_to_camera[0]
        roll = -float(np.degrees(np.arctan2(lateral_y, lateral_x)))
    upright = Rotation.from_euler("z", roll, degrees=True).as_matrix() @ head_to_camera.T
    size = framing.head_fraction * framing.width
    width, height, _ = (2 * size / HEAD_SIZE_CM * compute_norm(upright * CRANIUM_RADII)).tolist()
    return HeadFrame(
        center_x=framing.center_x * framing.width,
        center_y=framing.center_y * framing.height,
        width=width,
        height=height,
        roll=roll,
        size=size,
    )
