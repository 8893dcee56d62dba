"""Reads the duration and first frame of untrusted videos. Blocking: call from a thread."""

from dataclasses import dataclass
from pathlib import Path

import av
from av.container import InputContainer
from PIL import Image

from terrafolia.files.errors import InvalidFileError
from terrafolia.files.images import MAX_PIXEL_COUNT

# Without the whitelist, FFmpeg follows playlists to other files and hosts.
CONTAINER_OPTIONS = {"format_whitelist": "mov,matroska", "max_pixels": str(MAX_PIXEL_COUNT)}


@dataclass(frozen=True)
class VideoDetails:
    duration_seconds: float
    extension: str
    first_frame: Image.Image


def inspect_video(path: Path) -> VideoDetails:
    """Read an MP4, MOV or WebM file. `first_frame` is upright. Raises `InvalidFileError`."""
    try:
        with open_container(path) as container:
            first_frame = decode_first_frame(container)
            extension = select_extension(container)
        with open_container(path) as container:
            duration_seconds = measure_duration_seconds(container)
    except (av.FFmpegError, IndexError, StopIteration) as error:
        raise InvalidFileError("The file is not a readable MP4, MOV or WebM video") from error
    if duration_seconds <= 0:
        raise InvalidFileError("The video has no duration")
    return VideoDetails(duration_seconds, extension, first_frame)


def open_container(path: Path) -> InputContainer:
    return av.open(path.resolve(), "r", options=CONTAINER_OPTIONS)


def decode_first_frame(container: InputContainer) -> Image.Image:
    frame = next(container.decode(container.streams.video[0]))
    image: Image.Image = frame.to_image()
    return image.rotate(frame.rotation, expand=True)


def select_extension(container: InputContainer) -> str:
    if "matroska" in container.format.name:
        return "webm"
    return "mov" if container.metadata.get("major_brand", "").strip() == "qt" else "mp4"


def measure_duration_seconds(container: InputContainer) -> float:
    """Use the header's duration, or the last packet's time: browser recordings have no header."""
    if container.duration:
        return container.duration / av.time_base
    end_times = (
        float((packet.pts + (packet.duration or 0)) * packet.time_base)
        for packet in container.demux(container.streams.video[0])
        if packet.pts is not None and packet.time_base is not None
    )
    return max(end_times, default=0)
