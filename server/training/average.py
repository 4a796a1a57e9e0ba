"""Averages the weights of checkpoints that were fine-tuned from one checkpoint."""

import argparse
from pathlib import Path

import torch
from torch import Tensor


def average_checkpoints(checkpoints: list[dict[str, Tensor]]) -> dict[str, Tensor]:
    averaged = {}
    for name, weight in checkpoints[0].items():
        weights = torch.stack([checkpoint[name] for checkpoint in checkpoints])
        averaged[name] = weights.double().mean(0).to(weight.dtype)
    return averaged


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoints", type=Path, nargs="+")
    parser.add_argument("--output-checkpoint", type=Path, required=True)
    arguments = parser.parse_args()
    checkpoints = [torch.load(path) for path in arguments.checkpoints]
    torch.save(average_checkpoints(checkpoints), arguments.output_checkpoint)


if __name__ == "__main__":
    main()
