"""MediaPipe's networks on LiteRT, shared by all trackers of the process."""

from importlib.metadata import distribution
from queue import Empty, LifoQueue

import numpy as np
from ai_edge_litert.interpreter import Interpreter

from anamel.recognition.landmarks import Array


class Network:
    """A pool of single-threaded interpreters for one model file.

    The networks keep no state between frames, so the pool grows only to the number of threads
    that infer at the same moment. LiteRT releases the GIL while it infers.
    """

    def __init__(self, model_file: str, input_size: int, input_minimum: float = 0.0) -> None:
        self.input_size = input_size
        self._model_file = model_file
        self._input_minimum = input_minimum
        self._idle_interpreters: LifoQueue[Interpreter] = LifoQueue()

    def run_inference(self, image: Array) -> list[Array]:
        """Return the outputs, without their batch axis, for a square uint8 RGB `image`."""
        try:
            interpreter = self._idle_interpreters.get_nowait()
        except Empty:
            interpreter = self._create_interpreter()
        try:
            tensor = image.astype(np.float32)
            tensor *= np.float32((1 - self._input_minimum) / 255)
            if self._input_minimum:
                tensor += self._input_minimum
            interpreter.set_tensor(interpreter.get_input_details()[0]["index"], tensor[None])
            interpreter.invoke()
            outputs = interpreter.get_output_details()
            return [interpreter.get_tensor(output["index"])[0] for output in outputs]
        finally:
            self._idle_interpreters.put(interpreter)

    def _create_interpreter(self) -> Interpreter:
        path = distribution("mediapipe").locate_file(f"mediapipe/modules/{self._model_file}")
        interpreter = Interpreter(model_path=str(path), num_threads=1)
        interpreter.allocate_tensors()
        return interpreter


BODY_DETECTOR = Network("pose_detection/pose_detection.tflite", 224, input_minimum=-1.0)
BODY_LANDMARKER = Network("pose_landmark/pose_landmark_full.tflite", 256)
PALM_DETECTOR = Network("palm_detection/palm_detection_lite.tflite", 192)
HAND_RECROPPER = Network("holistic_landmark/hand_recrop.tflite", 256)
HAND_LANDMARKER = Network("hand_landmark/hand_landmark_full.tflite", 224)


def warm_up_networks() -> None:
    """Load every network, so that the first frame of the first stream does not pay for it."""
    for network in (BODY_DETECTOR, BODY_LANDMARKER, PALM_DETECTOR, HAND_RECROPPER, HAND_LANDMARKER):
        network.run_inference(np.zeros((network.input_size, network.input_size, 3), np.uint8))
