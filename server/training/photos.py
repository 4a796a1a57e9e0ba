"""The index of the photo directory: `labels.csv`, `heads/` and `non_heads/`."""

import csv
import re
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import numpy as np
from PIL import Image

from whorl.analysis.geometry import ByteArray
from whorl.analysis.signature import View

Split = Literal["train", "validation"]

VIEWS_BY_LABEL = {
    "front": View.FRONT,
    "top": View.TOP,
    "left": View.SIDE,
    "right": View.SIDE,
    "back": View.BACK,
}
NON_HEAD_VALIDATION_INTERVAL = 4


@dataclass(frozen=True)
class HeadPhoto:
    path: Path
    person: str
    view: View
    norwood_level: int


def list_head_photos(photo_directory: Path, split: Split) -> list[HeadPhoto]:
    with (photo_directory / "labels.csv").open(newline="") as file:
        return [
            HeadPhoto(
                path=photo_directory / row["file"],
                person=row["person"],
                view=VIEWS_BY_LABEL[row["view"]],
                norwood_level=int(row["norwood_level"]),
            )
            for row in csv.DictReader(file)
            if row["split"] == split
        ]


def list_non_head_photos(photo_directory: Path, split: Split) -> list[Path]:
    """Split by subject: `dog_00.jpg` and `dog_01.jpg` show the same dog."""
    subjects = {
        path: re.sub(r"_\d+$", "", path.stem)
        for path in sorted((photo_directory / "non_heads").glob("*.jpg"))
    }
    validation_subjects = sorted(set(subjects.values()))[::NON_HEAD_VALIDATION_INTERVAL]
    return [
        path
        for path, subject in subjects.items()
        if (subject in validation_subjects) == (split == "validation")
    ]


def read_pixels(path: Path) -> ByteArray:
    with Image.open(path) as image:
        return np.asarray(image.convert("RGB"))
