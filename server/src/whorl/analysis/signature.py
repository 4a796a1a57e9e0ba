"""Input and output conventions of the two networks, shared by inference and training."""

from enum import IntEnum

from whorl.analysis.types import Zone

LOCATOR_FILE_NAME = "locator.onnx"
LOCATOR_INPUT_SIZE = 96
LOCATOR_GRID_SIZE = 12
# An extent is half the side of a crop, in head radii.
LOCATOR_EXTENT = 1.6

COVERAGE_FILE_NAME = "coverage.onnx"
COVERAGE_INPUT_SIZE = 160
COVERAGE_GRID_SIZE = 20
COVERAGE_EXTENT = 1.2

# Photos are resampled to this head radius, in pixels, before they are cropped.
WORKING_HEAD_RADIUS = 84

ZONE_CHANNELS = (Zone.HAIRLINE, Zone.CROWN, Zone.TEMPLES)


class View(IntEnum):
    """Classes of both networks' `view_logits`. The first three follow `ZONE_CHANNELS`."""

    FRONT = 0
    TOP = 1
    SIDE = 2
    BACK = 3
    ZONE_HIDDEN = 4
    NO_HEAD = 5
