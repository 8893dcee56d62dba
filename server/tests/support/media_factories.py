"""Generates photos and videos."""

from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import av
from PIL import Image


def build_photo(size=(64, 48), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size, "green").save(output, image_format, **options)
    return output.getvalue()


def build_video(duration_seconds=2, container_format="mp4", movflags="faststart", metadata=None):
    codec, options = (
        ("libvpx", {}) if container_format == "webm" else ("mpeg4", {"movflags": movflags})
    )
    with TemporaryDirectory() as directory:
        path = Path(directory) / "video"
        with av.open(str(path), "w", container_format, container_options=options) as container:
            container.metadata.update(metadata or {})
            stream = container.add_stream(codec, rate=2, width=64, height=48)
            for _ in range(duration_seconds * 2):
                frame = av.VideoFrame.from_image(Image.effect_noise((64, 48), 60).convert("RGB"))
                container.mux(stream.encode(frame))
            container.mux(stream.encode())
        return path.read_bytes()
