import os
from pathlib import Path

import pytest

from anamel.recognition.model import load_model
from tests.recognition.factories import create_circle_sign, create_example, create_sweep_sign


@pytest.fixture(scope="session")
def model():
    return load_model()


@pytest.fixture(scope="session")
def taught_model(model):
    """The base model plus two generated signs, `circle` and `sweep`."""
    return model.add_examples(
        [
            create_example("circle", create_circle_sign()),
            create_example("sweep", create_sweep_sign()),
        ]
    )


@pytest.fixture(scope="session")
def dataset_directory():
    directory = os.environ.get("SIGN_DATASET_DIR")
    if not directory:
        pytest.skip("SIGN_DATASET_DIR is not set")
    return Path(directory)


@pytest.fixture(scope="session")
def clip_directory(dataset_directory):
    return dataset_directory / "karsl" / "clips"
