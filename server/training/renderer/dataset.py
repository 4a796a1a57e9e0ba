"""Renders a dataset with one file per sample: `python -m training.renderer.dataset --help`."""

import argparse
import json
from dataclasses import asdict, dataclass
from pathlib import Path
from typing import Any

import numpy as np
from numpy.typing import NDArray

from training.renderer.person import get_groups
from training.renderer.population import sample_person
from training.renderer.render import render_head
from training.renderer.sampling import create_rng, sample_option
from training.renderer.shot import View, sample_shot

VIEW_WEIGHTS: dict[View, float] = {"hairline": 30, "crown": 34, "temples": 30, "back": 6}
MAP_NAMES = ("alpha", "coverage", "scalp_mask", "zone_mask")


@dataclass(frozen=True)
class Sample:
    """A stored `Render`, with maps from 0 to 255."""

    image: NDArray[np.uint8]
    alpha: NDArray[np.uint8]
    coverage: NDArray[np.uint8]
    scalp_mask: NDArray[np.uint8]
    zone_mask: NDArray[np.uint8]
    metadata: dict[str, Any]


def write_sample(path: Path, index: int, size: int, shot_seed_offset: int) -> None:
    """Render the person with seed `index`. Readers never see a partial file."""
    view = sample_option(create_rng(index, "view"), VIEW_WEIGHTS)
    person, shot = sample_person(index), sample_shot(index + shot_seed_offset, view, size, size)
    render = render_head(person, shot)
    metadata = {
        "index": index,
        "view": view,
        "score": None if view == "back" else render.scores[view],
        "visible_score": render.visible_score,
        "scores": render.scores,
        "head_frame": asdict(render.head_frame),
        "pose": asdict(shot.pose),
        "groups": get_groups(person),
    }
    maps = {name: np.rint(255 * getattr(render, name)).astype(np.uint8) for name in MAP_NAMES}
    partial_path = path.with_suffix(".partial")
    with partial_path.open("wb") as file:
        np.savez_compressed(file, image=render.image, metadata=json.dumps(metadata), **maps)
    partial_path.replace(path)


def load_sample(path: Path) -> Sample:
    with np.load(path) as archive:
        arrays = {name: archive[name] for name in ("image", *MAP_NAMES)}
        return Sample(metadata=json.loads(archive["metadata"].item()), **arrays)


def write_dataset(
    output_directory: Path, indices: range, size: int, shot_seed_offset: int = 0
) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    for index in indices:
        write_sample(output_directory / f"{index:06d}.npz", index, size, shot_seed_offset)


def main() -> None:
    parser = argparse.ArgumentParser(description="Render labelled heads, one person per index.")
    parser.add_argument("--output-directory", type=Path, required=True)
    parser.add_argument("--count", type=int, required=True, help="number of samples")
    parser.add_argument("--start", type=int, default=0, help="first index")
    parser.add_argument("--step", type=int, default=1, help="index stride, for parallel processes")
    parser.add_argument("--size", type=int, default=288, help="image side in pixels")
    parser.add_argument(
        "--shot-seed-offset", type=int, default=0, help="gives other shots of the same people"
    )
    arguments = parser.parse_args()
    stop = arguments.start + arguments.count * arguments.step
    write_dataset(
        arguments.output_directory,
        range(arguments.start, stop, arguments.step),
        arguments.size,
        arguments.shot_seed_offset,
    )


if __name__ == "__main__":
    main()
