"""Encodes captioned slides, each panning across its picture, as a silent H.264 MP4."""

from collections.abc import Iterator
from pathlib import Path

import av
from PIL import Image

from dev.server.sample_catalogue import style
from dev.server.sample_catalogue.drawing import draw_text, load_fitted_image
from dev.server.sample_catalogue.publication_content import Slide

WIDTH_PX = 768
HEIGHT_PX = 432
CAPTION_HEIGHT_PX = 88
FRAMES_PER_SECOND = 20
FRAMES_PER_SLIDE = 50


def write_video(path: Path, slides: list[Slide]) -> None:
    with av.open(str(path), "w", options={"movflags": "faststart"}) as container:
        stream = container.add_stream(
            "h264", rate=FRAMES_PER_SECOND, options={"preset": "veryfast", "threads": "1"}
        )
        stream.cctx.width = WIDTH_PX
        stream.cctx.height = HEIGHT_PX
        stream.cctx.pix_fmt = "yuv420p"
        for slide in slides:
            for image in render_frames(slide):
                container.mux(stream.encode(av.VideoFrame.from_image(image)))
        container.mux(stream.encode())


def render_frames(slide: Slide) -> Iterator[Image.Image]:
    """The picture moves one pixel per frame."""
    picture_height = HEIGHT_PX - CAPTION_HEIGHT_PX
    picture = load_fitted_image(slide.image, (WIDTH_PX + FRAMES_PER_SLIDE, picture_height))
    background = Image.new("RGB", (WIDTH_PX, HEIGHT_PX), style.INVERSE_COLOUR)
    draw_text(background, (24, picture_height + 12), slide.text, 30, style.WHITE, is_bold=True)
    draw_text(background, (24, picture_height + 56), style.NOTICE, 16, style.ACCENT_COLOUR)
    for offset_px in range(FRAMES_PER_SLIDE):
        frame = background.copy()
        frame.paste(picture, (-offset_px, 0))
        yield frame
