"""Muon for convolution kernels. `torch.optim.Muon` accepts only 2D parameters, in bfloat16."""

from collections.abc import Iterable

import torch
from torch import Tensor

NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 4
MOMENTUM = 0.9
WEIGHT_DECAY = 0.03


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Move the singular values of `matrix` close to 1, keeping its singular vectors."""
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (torch.linalg.norm(matrix) + 1e-7)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = matrix @ matrix.T
        matrix = torch.addmm(matrix, cubic * gram + quintic * gram @ gram, matrix, beta=linear)
    return matrix


class KernelOptimizer:
    def __init__(self, kernels: Iterable[Tensor]) -> None:
        self.velocities = {kernel: torch.zeros_like(kernel) for kernel in kernels}

    @torch.no_grad()
    def step(self, learning_rate: float) -> None:
        for kernel, velocity in self.velocities.items():
            if kernel.grad is None:
                raise RuntimeError(f"kernel of shape {tuple(kernel.shape)} has no gradient")
            velocity.lerp_(kernel.grad, 1 - MOMENTUM)
            update = orthogonalize_matrix(kernel.grad.lerp(velocity, MOMENTUM).flatten(1))
            kernel.mul_(1 - learning_rate * WEIGHT_DECAY)
            kernel.sub_(update.view(kernel.shape), alpha=learning_rate)
