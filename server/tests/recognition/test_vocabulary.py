import subprocess
import sys

from anamel.recognition.vocabulary import get_alphabet, load_vocabulary


def test_vocabulary_has_every_karsl_sign():
    assert list(load_vocabulary()) == [f"karsl-{number}" for number in range(1, 503)]


def test_no_two_signs_share_a_text():
    signs = load_vocabulary().values()

    assert len({sign.arabic for sign in signs}) == len({sign.english for sign in signs}) == 502


def test_each_arabic_text_is_a_single_form():
    assert [sign.id for sign in load_vocabulary().values() if set(sign.arabic) & set("/()")] == []


def test_alphabet_is_the_letter_signs():
    assert [sign.id for sign in get_alphabet()] == [f"karsl-{number}" for number in range(32, 71)]


def test_modules_for_the_api_process_load_no_inference_library():
    script = (
        "import sys\n"
        "from anamel.recognition import animation, errors, model, segments, template, vocabulary\n"
        "print(sorted({'mediapipe', 'ai_edge_litert', 'scipy', 'jax', 'cv2'} & set(sys.modules)))"
    )

    assert subprocess.check_output([sys.executable, "-c", script], text=True).strip() == "[]"
