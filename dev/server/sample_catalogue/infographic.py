"""Draws an infographic: a title above captioned pictures in two columns."""

import math
import textwrap

from PIL import Image, ImageDraw

from dev.server.sample_catalogue import style
from dev.server.sample_catalogue.drawing import draw_text, load_fitted_image
from dev.server.sample_catalogue.publication_content import Panel

MARGIN_PX = 48
PANEL_WIDTH_PX = 528
PANEL_HEIGHT_PX = 720
HEADER_HEIGHT_PX = 220
FOOTER_HEIGHT_PX = 90
COLUMN_COUNT = 2
CAPTION_LINE_LENGTH = 30


def render_infographic(title: str, panels: list[Panel]) -> Image.Image:
    row_count = math.ceil(len(panels) / COLUMN_COUNT)
    width = MARGIN_PX + COLUMN_COUNT * (PANEL_WIDTH_PX + MARGIN_PX)
    footer_top = HEADER_HEIGHT_PX + MARGIN_PX + row_count * (PANEL_HEIGHT_PX + MARGIN_PX)
    canvas = Image.new("RGB", (width, footer_top + FOOTER_HEIGHT_PX), style.TINT_COLOUR)

    canvas.paste(style.INVERSE_COLOUR, (0, 0, width, HEADER_HEIGHT_PX))
    draw_text(canvas, (MARGIN_PX, 44), style.BRAND_NAME, 36, style.ACCENT_COLOUR, is_bold=True)
    draw_text(canvas, (MARGIN_PX, 100), title, 66, style.WHITE, is_bold=True)

    mask = Image.new("L", (PANEL_WIDTH_PX, PANEL_HEIGHT_PX))
    ImageDraw.Draw(mask).rounded_rectangle((0, 0, *mask.size), radius=36, fill=255)
    for index, panel in enumerate(panels):
        row, column = divmod(index, COLUMN_COUNT)
        left = MARGIN_PX + column * (PANEL_WIDTH_PX + MARGIN_PX)
        top = HEADER_HEIGHT_PX + MARGIN_PX + row * (PANEL_HEIGHT_PX + MARGIN_PX)
        canvas.paste(render_panel(panel), (left, top), mask)

    canvas.paste(style.WARNING_FILL_COLOUR, (0, footer_top, *canvas.size))
    draw_text(canvas, (MARGIN_PX, footer_top + 26), style.NOTICE, 30, style.WARNING_COLOUR)
    return canvas


def render_panel(panel: Panel) -> Image.Image:
    card = Image.new("RGB", (PANEL_WIDTH_PX, PANEL_HEIGHT_PX), style.WHITE)
    card.paste(load_fitted_image(panel.image, (PANEL_WIDTH_PX, PANEL_WIDTH_PX)))
    caption = textwrap.fill(panel.text, CAPTION_LINE_LENGTH)
    draw_text(
        card, (28, PANEL_WIDTH_PX + 20), panel.heading, 44, style.PRIMARY_COLOUR, is_bold=True
    )
    draw_text(card, (28, PANEL_WIDTH_PX + 82), caption, 32, style.TEXT_COLOUR)
    return card
