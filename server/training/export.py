"""Writes two checkpoints as the ONNX files that `whorl.analysis` loads."""

import argparse
from pathlib import Path

import onnx
import torch

from training.networks import CoverageNetwork, LocatorNetwork
from whorl.analysis.scorer import WEIGHTS_DIRECTORY
from whorl.analysis.signature import COVERAGE_FILE_NAME, LOCATOR_FILE_NAME


def export_network(network: LocatorNetwork | CoverageNetwork, path: Path) -> None:
    images = torch.zeros((2, network.input_size, network.input_size, 3), dtype=torch.uint8)
    torch.onnx.export(
        network.eval(),
        (images,),
        path,
        input_names=["images"],
        output_names=network.output_names,
        dynamic_shapes=({0: "batch_size"},),
        external_data=False,
        verbose=False,
    )
    # The exporter records stack traces, whose paths would make `model_version` depend on
    # where the repository is checked out.
    model = onnx.load(path)
    for node in model.graph.node:
        node.ClearField("metadata_props")
    onnx.save(model, path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--locator-checkpoint", type=Path, required=True)
    parser.add_argument("--coverage-checkpoint", type=Path, required=True)
    parser.add_argument("--output-directory", type=Path, default=WEIGHTS_DIRECTORY)
    arguments = parser.parse_args()

    locator_network, coverage_network = LocatorNetwork(), CoverageNetwork()
    locator_network.load_state_dict(torch.load(arguments.locator_checkpoint))
    coverage_network.load_state_dict(torch.load(arguments.coverage_checkpoint))
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    export_network(locator_network, arguments.output_directory / LOCATOR_FILE_NAME)
    export_network(coverage_network, arguments.output_directory / COVERAGE_FILE_NAME)


if __name__ == "__main__":
    main()
