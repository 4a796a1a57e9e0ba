"""The optimisation loop shared by both networks."""

import logging
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor, nn

from training.optimizer import KernelOptimizer

WARMUP_STEP_COUNT = 50
DECAY_FRACTION = 0.7
ADAM_LEARNING_RATE_RATIO = 0.2
CHECKPOINT_INTERVAL = 250

Forward = Callable[[Tensor], tuple[Tensor, Tensor, Tensor]]

logger = logging.getLogger(__name__)


class Objective(Protocol):
    def calculate_losses(self, forward: Forward, random: Generator) -> dict[str, Tensor]:
        """Draw one batch and return its weighted losses by name."""
        ...


@dataclass(frozen=True)
class Schedule:
    step_count: int
    peak_learning_rate: float

    def get_learning_rate(self, step: int) -> float:
        decay = (1 - (step - 1) / self.step_count) / DECAY_FRACTION
        return self.peak_learning_rate * min(step / WARMUP_STEP_COUNT, 1, decay)


def train_network(
    network: nn.Module, objective: Objective, schedule: Schedule, seed: int, checkpoint_path: Path
) -> None:
    random = np.random.default_rng(seed)
    nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)
    kernels = [weight for weight in network.parameters() if weight.shape[2:] == (3, 3)]
    other_weights = [weight for weight in network.parameters() if weight.shape[2:] != (3, 3)]
    kernel_optimizer = KernelOptimizer(kernels)
    adam = torch.optim.AdamW(other_weights, betas=(0.9, 0.99), fused=True)
    totals: dict[str, float] = defaultdict(float)

    for step in range(1, schedule.step_count + 1):
        losses = objective.calculate_losses(network, random)
        network.zero_grad()
        torch.autograd.backward(list(losses.values()))
        learning_rate = schedule.get_learning_rate(step)
        kernel_optimizer.step(learning_rate)
        adam.param_groups[0]["lr"] = learning_rate * ADAM_LEARNING_RATE_RATIO
        adam.step()

        for name, loss in losses.items():
            totals[name] += loss.item() / CHECKPOINT_INTERVAL
        if step % CHECKPOINT_INTERVAL == 0:
            logger.info("step %d %s", step, {name: round(totals[name], 4) for name in totals})
            totals.clear()
            torch.save(network.state_dict(), checkpoint_path)
    torch.save(network.state_dict(), checkpoint_path)
