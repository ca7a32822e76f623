import json

from click.testing import CliRunner

from anamel.recognition.cli import main
from tests.recognition.factories import create_blank_images, write_video


def test_translate_prints_the_documented_json(clip_directory):
    path = str(clip_directory / "0293_01_1.mp4")

    line = json.loads(CliRunner().invoke(main, ["translate", path]).stdout)

    (segment,) = line["segments"]
    assert line["path"] == path
    assert list(segment) == ["signId", "text", "confidence", "tMs", "alternatives"]
    assert [list(each) for each in segment["alternatives"]] == [
        ["signId", "text", "confidence"]
    ] * 4


def test_unreadable_file_fails_without_stopping_the_other_files(tmp_path):
    path = str(write_video(tmp_path / "empty.mp4", create_blank_images(3)))

    result = CliRunner().invoke(main, ["translate", str(tmp_path / "missing.mp4"), path])

    assert result.exit_code == 1
    assert "missing.mp4" in result.stderr
    assert json.loads(result.stdout) == {"path": path, "segments": []}
