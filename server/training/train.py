"""Trains one network for one stage. docs/model.md lists the shipped stages."""

import argparse
import json
import logging
from pathlib import Path

import cv2
import torch

from training.backgrounds import load_backgrounds
from training.coverage_batches import CoverageSampler, Probabilities
from training.coverage_objective import CoverageObjective, LossWeights
from training.locator_objective import LocatorObjective
from training.loop import Objective, Schedule, train_network
from training.mining import mine_unusable_samples
from training.networks import CoverageNetwork, LocatorNetwork
from training.photos import list_non_head_photos, read_pixels
from training.render_samples import load_render_samples
from training.samples import load_photo_samples


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=("locator", "coverage"))
    parser.add_argument("--photo-directory", type=Path, required=True)
    parser.add_argument(
        "--render-directory", type=Path, required=True, help="holds train/ and retakes/"
    )
    parser.add_argument("--render-count", type=int, required=True, help="use indices below this")
    parser.add_argument("--retake-count", type=int, default=0)
    parser.add_argument("--mining-checkpoint", type=Path, help="the locator that mines negatives")
    parser.add_argument("--freeze-batch-norm", action="store_true")
    parser.add_argument("--step-count", type=int, required=True)
    parser.add_argument("--learning-rate", type=float, default=0.02)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument(
        "--loss-weights", type=json.loads, default={}, help="JSON overrides of LossWeights"
    )
    parser.add_argument(
        "--probabilities", type=json.loads, default={}, help="JSON overrides of Probabilities"
    )
    parser.add_argument("--initial-checkpoint", type=Path, help="a checkpoint of either network")
    parser.add_argument("--output-checkpoint", type=Path, required=True)
    return parser.parse_args()


def load_matching_weights(network: torch.nn.Module, checkpoint_path: Path) -> None:
    """The networks differ only in their map output, so one can initialise the other."""
    checkpoint = torch.load(checkpoint_path)
    network.load_state_dict(
        {
            name: checkpoint[name] if checkpoint[name].shape == weight.shape else weight
            for name, weight in network.state_dict().items()
        }
    )


def create_objective(arguments: argparse.Namespace) -> Objective:
    photos = load_photo_samples(arguments.photo_directory)
    renders = load_render_samples(arguments.render_directory / "train", arguments.render_count)
    backgrounds = load_backgrounds(arguments.photo_directory)
    mined_samples = []
    if arguments.mining_checkpoint:
        paths = list_non_head_photos(arguments.photo_directory, "train")
        non_heads, heads = [read_pixels(path) for path in paths], [*photos, *renders[: len(photos)]]
        mined_samples = mine_unusable_samples(arguments.mining_checkpoint, non_heads, heads)
    if arguments.network == "locator":
        return LocatorObjective(photos, renders, backgrounds, mined_samples)
    retakes = load_render_samples(arguments.render_directory / "retakes", arguments.retake_count)
    probabilities = Probabilities(**arguments.probabilities)
    sampler = CoverageSampler(photos, renders, backgrounds, mined_samples, retakes, probabilities)
    return CoverageObjective(sampler, LossWeights(**arguments.loss_weights))


def main() -> None:
    arguments = parse_arguments()
    logging.basicConfig(format="%(asctime)s %(message)s")
    logging.getLogger("training").setLevel(logging.INFO)
    cv2.setNumThreads(1)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(arguments.seed)

    network = LocatorNetwork() if arguments.network == "locator" else CoverageNetwork()
    if arguments.initial_checkpoint:
        load_matching_weights(network, arguments.initial_checkpoint)
    network.train(not arguments.freeze_batch_norm)
    arguments.output_checkpoint.parent.mkdir(parents=True, exist_ok=True)
    schedule = Schedule(arguments.step_count, arguments.learning_rate)
    objective = create_objective(arguments)
    train_network(network, objective, schedule, arguments.seed, arguments.output_checkpoint)


if __name__ == "__main__":
    main()
