"""The FFmpeg filters that scale a frame, turn it upright and draw an overlay on it."""

from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass

import av
from av.filter import Graph
from PIL import Image

# FFmpeg's AVCOL_SPC_UNSPECIFIED.
UNSPECIFIED_COLORSPACE = 2
MIN_HD_SIZE = 720

# Keyed by the counterclockwise rotation that the display matrix asks for.
_ROTATION_FILTERS: dict[int, list[tuple[str, str | None]]] = {
    90: [("transpose", "cclock")],
    180: [("hflip", None), ("vflip", None)],
    270: [("transpose", "clock")],
}


@dataclass(frozen=True)
class Overlay:
    """An RGBA image that sets the output size, with the video's top left corner at `x`, `y`."""

    image: Image.Image
    x: int
    y: int
    background_color: str


def pull_frames(graph: Graph) -> Iterator[av.VideoFrame]:
    with suppress(av.BlockingIOError):
        while True:
            yield graph.vpull()


def build_filter_graph(
    frame: av.VideoFrame, size: tuple[int, int], overlay: Overlay | None
) -> Graph:
    """Return a graph for frames like `frame`, which it scales to the upright `size`."""
    rotation = frame.rotation % 360
    scaled_width, scaled_height = reversed(size) if rotation % 180 else size
    scale_options = "flags=bilinear:out_range=tv:out_color_matrix=bt709"
    # Players read untagged HD video as BT.709. The scaler would assume BT.601 and convert via RGB.
    if frame.colorspace == UNSPECIFIED_COLORSPACE and min(frame.width, frame.height) >= MIN_HD_SIZE:
        scale_options += ":in_color_matrix=bt709"
    # Scaling precedes the rotation, which then moves fewer pixels.
    filters = [
        ("scale", f"{scaled_width}:{scaled_height}:{scale_options}"),
        ("format", "yuv420p"),
        *_ROTATION_FILTERS.get(rotation, []),
        ("setsar", "1"),
    ]
    if overlay:
        width, height = overlay.image.size
        filters += [
            ("pad", f"{width}:{height}:{overlay.x}:{overlay.y}:{overlay.background_color}"),
            ("overlay", None),
        ]

    graph = Graph()
    # The decoder and encoder already occupy every core, so filter threads only add waiting.
    graph.threads = 1
    nodes = [graph.add_buffer(template=frame), *(graph.add(*entry) for entry in filters)]
    graph.link_nodes(*nodes, graph.add("buffersink"))
    if not overlay:
        graph.configure()
        return graph

    overlay_frame = av.VideoFrame.from_bytes(overlay.image.tobytes(), *overlay.image.size)
    overlay_frame.pts, overlay_frame.time_base = 0, frame.time_base
    overlay_input = graph.add_buffer(template=overlay_frame)
    overlay_input.link_to(nodes[-1], 0, 1)
    graph.configure()
    # The overlay filter repeats the last frame of an input that has ended.
    overlay_input.push(overlay_frame)
    overlay_input.push(None)
    return graph
