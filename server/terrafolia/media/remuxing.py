"""Copies a video's picture and sound without re-encoding. Blocking: call from a thread."""

from pathlib import Path

import av
from av.container import InputContainer, OutputContainer

from terrafolia.files.errors import InvalidFileError
from terrafolia.files.videos import VideoDetails, open_container

# Matroska also accepts the H.264 that some browsers record into a WebM file.
OUTPUT_FORMATS = {"mp4": "mp4", "mov": "mov", "webm": "matroska"}
MAX_MISSING_SECONDS = 0.5


def remux_video(source_path: Path, target_path: Path, video: VideoDetails) -> None:
    """Drop the location and other metadata, and move the index first so that playback can start.

    Raises `InvalidFileError` for a truncated file, whose header can still be intact.
    """
    options = {} if video.extension == "webm" else {"movflags": "+faststart"}
    output_format = OUTPUT_FORMATS[video.extension]
    try:
        with (
            open_container(source_path) as source,
            av.open(str(target_path), "w", output_format, container_options=options) as target,
        ):
            copied_seconds = copy_packets(source, target)
    except (av.FFmpegError, ValueError) as error:
        raise InvalidFileError("The video is damaged or truncated") from error
    if copied_seconds < video.duration_seconds - MAX_MISSING_SECONDS:
        raise InvalidFileError("The video is truncated")


def copy_packets(source: InputContainer, target: OutputContainer) -> float:
    """Return the time in seconds at which the last packet ends."""
    streams = (source.streams.video[0], *source.streams.audio[:1])
    target_streams = {
        stream.index: target.add_stream_from_template(stream, opaque=True) for stream in streams
    }
    end_seconds = 0.0
    for packet in source.demux(streams):
        if packet.is_corrupt:
            raise InvalidFileError("The video has an incomplete packet")
        if packet.pts is None or packet.time_base is None:
            continue
        packet_end = (packet.pts + (packet.duration or 0)) * packet.time_base
        end_seconds = max(end_seconds, float(packet_end))
        packet.stream = target_streams[packet.stream_index]
        target.mux(packet)
    return end_seconds
