import pytest

from tests.signs.factories import create_template


@pytest.fixture
def fake_extraction(monkeypatch):
    """Makes the worker find a generated sign in any video."""
    monkeypatch.setattr(
        "anamel.recognition.learning.extract_template", lambda _path: create_template()
    )
