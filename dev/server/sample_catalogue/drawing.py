"""Pillow helpers for infographics and videos."""

from PIL import Image, ImageDraw, ImageFont, ImageOps

from dev.server.sample_catalogue.reader import IMAGE_DIRECTORY


def load_fitted_image(relative_path: str, size: tuple[int, int]) -> Image.Image:
    """Scale and crop the catalogue image at `relative_path` to `size`."""
    with Image.open(IMAGE_DIRECTORY / relative_path) as image:
        return ImageOps.fit(image.convert("RGB"), size)


def draw_text(
    canvas: Image.Image,
    position: tuple[int, int],
    text: str,
    size: int,
    colour: str,
    *,
    is_bold: bool = False,
) -> None:
    """Pillow's built-in font has one weight, so bold text is outlined in its own colour."""
    ImageDraw.Draw(canvas).text(
        position,
        text,
        fill=colour,
        font=ImageFont.load_default(size),
        spacing=size // 3,
        stroke_width=size / 48 if is_bold else 0,
    )
