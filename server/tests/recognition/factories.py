"""Generated landmarks and videos. Positions are in shoulder widths from between the shoulders."""

import av
import numpy as np

from anamel.recognition import landmarks
from anamel.recognition.landmarks import LandmarkFrame, LandmarkSequence
from anamel.recognition.template import Example, Template

FRAME_INTERVAL_MS = 100
REST = (-0.45, 1.6)
# Curl of each finger from the thumb on: 0 is straight, 1 is closed.
OPEN_HAND = (0, 0, 0, 0, 0)
POINTING_HAND = (1, 0, 1, 1, 1)
HORNED_HAND = (1, 0, 1, 1, 0)

_SHOULDER_CENTER = np.array([0.5, 0.45])
_SHOULDER_WIDTH = 0.3
_HAND_SCALE = 0.22
_MIRRORED_BODY_ORDER = [0, 2, 1, 4, 3, 6, 5, 8, 7, 10, 9, 12, 11, 14, 13, 16, 15]


def create_hand(curls):
    """Return an upright right hand with its palm to the camera, one palm length in size."""
    points = [np.zeros(3)]
    bases = [(0.25, -0.2), (0.3, -0.95), (0.08, -1.0), (-0.12, -0.95), (-0.32, -0.85)]
    for finger, (curl, (x, y)) in enumerate(zip(curls, bases, strict=True)):
        point = np.array([x, y, 0.0])
        points.append(point)
        for joint, length in enumerate((0.4, 0.27, 0.22), start=1):
            angle = curl * joint * (0.8 if finger == 0 else 1.4)
            direction = np.array([0.1 * x, -np.cos(angle), -np.sin(angle)])
            if finger == 0:
                direction = np.array([np.cos(0.7 + angle), -0.6, -0.4 * curl])
            point = point + length * direction
            points.append(point)
    return np.array(points) - np.array(points)[landmarks.PALM_POINTS].mean(axis=0)


def _create_body(right_hand_position):
    body = np.zeros((landmarks.BODY_POINT_COUNT, 2))
    body[landmarks.NOSE] = (0, -0.6)
    for pair, (x, y) in {
        landmarks.EYES: (0.1, -0.7),
        landmarks.EARS: (0.22, -0.65),
        landmarks.MOUTH_CORNERS: (0.07, -0.48),
        landmarks.SHOULDERS: (0.5, 0),
        landmarks.ELBOWS: (0.65, 0.8),
    }.items():
        body[list(pair)] = [(x, y), (-x, y)]
    for pair in (landmarks.WRISTS, landmarks.LITTLE_KNUCKLES, landmarks.INDEX_KNUCKLES):
        body[list(pair)] = [(-REST[0], REST[1]), right_hand_position]
    positions = _SHOULDER_CENTER + body * _SHOULDER_WIDTH
    return np.column_stack([positions, np.zeros(len(body)), np.ones(len(body))])


def create_frames(poses, *, has_body=True, interval_ms=FRAME_INTERVAL_MS):
    """Return a frame per (position, curls) of the right hand. A hand at `REST` is not tracked."""
    frames = []
    for index, (position, curls) in enumerate(poses):
        hands, world_hands = np.full((2, 2, landmarks.HAND_POINT_COUNT, 3), np.nan, np.float32)
        is_tracked = position[1] < 1.25
        if is_tracked:
            shape = create_hand(curls)
            hands[1] = shape * _HAND_SCALE * _SHOULDER_WIDTH
            hands[1, :, :2] += _SHOULDER_CENTER + np.array(position) * _SHOULDER_WIDTH
            world_hands[1] = shape * 0.09
        body = _create_body(position).astype(np.float32) * (1 if has_body else np.nan)
        scores = np.array([0, is_tracked], np.float32)
        frames.append(LandmarkFrame(index * interval_ms, body, hands, world_hands, scores))
    return frames


def hold_pose(position, curls=OPEN_HAND, frame_count=10):
    return [(position, curls)] * frame_count


def move_hand(start, end, curls=OPEN_HAND, frame_count=10):
    return [(tuple(position), curls) for position in np.linspace(start, end, frame_count)]


def create_circle_sign(frame_count=12):
    angles = np.linspace(0, 2 * np.pi, frame_count)
    return [((-0.9 + 0.3 * np.cos(a), -0.8 + 0.3 * np.sin(a)), HORNED_HAND) for a in angles]


def create_sweep_sign():
    return move_hand((-1.0, 0.3), (0.8, -0.9), POINTING_HAND)


def create_template(poses):
    return Template(LandmarkSequence.from_frames(create_frames(poses)))


def create_example(sign_id, poses):
    return Example(sign_id, f"text of {sign_id}", create_template(poses))


def mirror_template(template):
    sequence = template.landmarks
    body = sequence.body[:, _MIRRORED_BODY_ORDER]
    hands, world_hands = sequence.hands[:, ::-1].copy(), sequence.world_hands[:, ::-1].copy()
    for points in (body, hands):
        points[..., 0] = 1 - points[..., 0]
    world_hands[..., 0] *= -1
    scores = sequence.hand_scores[:, ::-1]
    return Template(LandmarkSequence(sequence.times_ms, body, hands, world_hands, scores))


def recognize_frames(recognizer, frames):
    segments = [segment for frame in frames for segment in recognizer.push_landmarks(frame)]
    return segments + recognizer.finish()


def write_video(path, images, *, codec="libx264", frame_rate=10, rotation=0):
    height, width = images[0].shape[:2]
    with av.open(str(path), "w") as container:
        stream = container.add_stream(codec, rate=frame_rate, width=width, height=height)
        if rotation:
            stream.set_display_rotation(rotation)
        for image in images:
            container.mux(stream.encode(av.VideoFrame.from_ndarray(image, format="rgb24")))
        container.mux(stream.encode())
    return path


def create_blank_images(count, height=64, width=48):
    return [np.full((height, width, 3), 120, np.uint8)] * count
