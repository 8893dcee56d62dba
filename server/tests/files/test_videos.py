import av
import pytest
from PIL import Image

from terrafolia.files.errors import InvalidFileError
from terrafolia.files.videos import inspect_video
from tests.support.media_factories import build_photo, build_video


def write_video(path, container_format, codec, container_options=None, rotation=0):
    """Write three seconds of a frame whose left half is white."""
    image = Image.new("RGB", (64, 48))
    image.paste("white", (0, 0, 32, 48))
    with av.open(
        str(path), "w", container_format, container_options=container_options
    ) as container:
        stream = container.add_stream(codec, rate=2, width=64, height=48)
        if rotation:
            stream.set_display_rotation(rotation)
        for _ in range(6):
            container.mux(stream.encode(av.VideoFrame.from_image(image)))
        container.mux(stream.encode())
    return path


@pytest.mark.parametrize(
    ("extension", "movflags"),
    [
        ("mp4", "faststart"),
        ("mp4", "frag_keyframe+empty_moov"),
        ("mov", "faststart"),
        ("webm", None),
    ],
)
def test_duration_and_type_come_from_the_content(tmp_path, extension, movflags):
    path = tmp_path / "upload"
    path.write_bytes(build_video(90, extension, movflags))

    video = inspect_video(path)

    assert (video.duration_seconds, video.extension) == (pytest.approx(90, abs=0.5), extension)


def test_browser_recording_without_a_duration_header_is_measured(tmp_path):
    path = write_video(tmp_path / "upload", "webm", "libvpx", {"live": "1"})

    assert inspect_video(path).duration_seconds == pytest.approx(3, abs=0.5)


def test_first_frame_of_a_portrait_recording_is_upright(tmp_path):
    path = write_video(tmp_path / "upload", "mp4", "mpeg4", rotation=-90)

    frame = inspect_video(path).first_frame.convert("L")

    assert frame.size == (48, 64)
    assert frame.getpixel((24, 8)) > frame.getpixel((24, 56))


@pytest.mark.parametrize(
    "content", [b"", build_photo(), build_video()[:200]], ids=["empty", "photo", "truncated"]
)
def test_unreadable_video_is_refused(tmp_path, content):
    path = tmp_path / "upload.mp4"
    path.write_bytes(content)

    with pytest.raises(InvalidFileError):
        inspect_video(path)


def test_playlist_of_another_file_is_refused(tmp_path):
    (tmp_path / "other.mp4").write_bytes(build_video())
    path = tmp_path / "upload"
    path.write_text("ffconcat version 1.0\nfile other.mp4\n")

    with pytest.raises(InvalidFileError):
        inspect_video(path)
