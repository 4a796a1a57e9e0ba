from dataclasses import replace

import numpy as np
import pytest
import torch

from training.average import average_checkpoints
from training.backgrounds import Backgrounds
from training.coverage_batches import CoverageSampler, Crop, Probabilities
from training.coverage_objective import CoverageObjective, LossWeights, remove_jitter
from training.export import export_network
from training.locator_objective import LocatorObjective
from training.loop import Schedule, train_network
from training.networks import CoverageNetwork, LocatorNetwork
from training.optimizer import orthogonalize_matrix
from training.render_samples import RenderSample
from training.samples import PhotoSample
from whorl.analysis import geometry
from whorl.analysis.network import Network
from whorl.analysis.signature import View

IMAGE = np.random.default_rng(0).integers(0, 256, (200, 200, 3), np.uint8)
FRAME = geometry.create_translation(100, 100) @ geometry.create_scaling(80)
VIEWS = (View.FRONT, View.TOP, View.SIDE, View.SIDE, View.BACK)
RAMP = np.tile(np.linspace(0, 255, 56).astype(np.uint8), (56, 1))
RENDERS = [
    RenderSample(IMAGE, IMAGE[..., 0], FRAME, view, 0.5, np.dstack([RAMP, RAMP.T]))
    for view in VIEWS
]
PHOTOS = [PhotoSample(IMAGE, IMAGE[..., 0], FRAME, view, 0.8, "person") for view in VIEWS]


@pytest.fixture(scope="module")
def objectives():
    data = (PHOTOS, RENDERS, Backgrounds([IMAGE]), [replace(PHOTOS[0], view=View.NO_HEAD)])
    return {
        LocatorNetwork: LocatorObjective(*data),
        CoverageNetwork: CoverageObjective(
            CoverageSampler(*data, RENDERS, Probabilities()), LossWeights()
        ),
    }


def create_network(network_class):
    torch.manual_seed(0)
    return network_class()


def calculate_loss(objective, network):
    return sum(objective.calculate_losses(network, np.random.default_rng(0)).values()).item()


@pytest.mark.parametrize("network_class", [LocatorNetwork, CoverageNetwork])
def test_training_lowers_the_loss(objectives, network_class, tmp_path):
    network, objective = create_network(network_class), objectives[network_class]
    initial_loss = calculate_loss(objective, network)

    train_network(network, objective, Schedule(4, 0.02), 0, tmp_path / "checkpoint.pt")

    assert calculate_loss(objective, network) < initial_loss


def test_same_seed_trains_the_same_weights(objectives, tmp_path):
    networks = [create_network(LocatorNetwork) for _ in range(2)]

    for network in networks:
        train_network(network, objectives[LocatorNetwork], Schedule(2, 0.02), 7, tmp_path / "a.pt")

    torch.testing.assert_close(networks[0].state_dict(), networks[1].state_dict(), rtol=0, atol=0)


def test_remove_jitter_restores_the_labels_of_the_true_frame():
    jitter = geometry.create_translation(0.1, -0.2) @ geometry.create_rotation(30) @ geometry.MIRROR
    maps = torch.tensor(RENDERS[0].warp_labels(jitter))[None]

    restored = remove_jitter(maps, [Crop(IMAGE, jitter, View.TOP)])[0].numpy()

    expected = RENDERS[0].warp_labels(np.eye(3))
    assert restored[:, 6:14, 6:14] == pytest.approx(expected[:, 6:14, 6:14], abs=0.01)


def test_orthogonalized_matrix_has_singular_values_near_1():
    matrix = torch.diag(torch.tensor([10.0, 3.0, 0.5]))

    assert orthogonalize_matrix(matrix).diag().tolist() == pytest.approx([1, 1, 1], abs=0.35)


def test_averaged_checkpoint_holds_the_mean_of_each_weight():
    checkpoints = [{"bias": torch.tensor([1.0, 2.0])}, {"bias": torch.tensor([2.0, 6.0])}]

    assert average_checkpoints(checkpoints)["bias"].tolist() == [1.5, 4.0]


def test_exported_network_matches_pytorch(tmp_path):
    network, image = create_network(CoverageNetwork), IMAGE[:160, :160]

    export_network(network, tmp_path / "coverage.onnx")

    outputs = Network(tmp_path / "coverage.onnx").run_batch([image])
    expected = [output.detach().numpy() for output in network(torch.tensor(image)[None])]
    torch.testing.assert_close(outputs, expected, rtol=0, atol=1e-4)
