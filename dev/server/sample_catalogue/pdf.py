"""Lays out sections as an A4 PDF. The same input gives the same bytes."""

from datetime import UTC, datetime

from fpdf import FPDF, FontFace, XPos, YPos

from dev.server.sample_catalogue import style
from dev.server.sample_catalogue.publication_content import Section

CREATION_DATE = datetime(2026, 1, 1, tzinfo=UTC)
MARGIN_MM = 18
HEADER_HEIGHT_MM = 18
LINE_HEIGHT_MM = 6
FIELD_HEIGHT_MM = 17
BAR_HEIGHT_MM = 9
BAR_LABEL_WIDTH_MM = 48
GAP_MM = 5
MIN_SECTION_HEIGHT_MM = 32


class SamplePdf(FPDF):
    def __init__(self, title: str, subject: str) -> None:
        super().__init__()
        self.core_fonts_encoding = "windows-1252"
        self.subject_line = subject
        self.set_title(f"{subject}: {title}")
        self.set_creation_date(CREATION_DATE)
        self.set_margins(MARGIN_MM, HEADER_HEIGHT_MM + 10)
        self.set_auto_page_break(True, margin=24)
        self.c_margin = 0

    def header(self) -> None:
        self.fill_rectangle(0, 0, self.w, HEADER_HEIGHT_MM, style.INVERSE_COLOUR)
        self.set_y(0)
        self.set_text_style(15, style.ACCENT_COLOUR, is_bold=True)
        self.cell(self.epw / 2, HEADER_HEIGHT_MM, style.BRAND_NAME)
        self.set_text_style(10, style.WHITE)
        self.cell(0, HEADER_HEIGHT_MM, self.subject_line, align="R")
        self.set_y(self.t_margin)

    def footer(self) -> None:
        self.set_y(-14)
        self.fill_rectangle(0, self.y, self.w, 14, style.WARNING_FILL_COLOUR)
        self.set_text_style(10, style.WARNING_COLOUR, is_bold=True)
        self.cell(self.epw - 12, 14, style.NOTICE)
        self.cell(0, 14, str(self.page_no()), align="R")

    def set_text_style(self, size: float, colour: str, *, is_bold: bool = False) -> None:
        self.set_font("Helvetica", "B" if is_bold else "", size)
        self.set_text_color(colour)

    def fill_rectangle(self, x: float, y: float, width: float, height: float, colour: str) -> None:
        with self.local_context(fill_color=colour):
            self.rect(x, y, width, height, style="F")

    def add_paragraph(self, text: str, line_height: float = LINE_HEIGHT_MM) -> None:
        self.multi_cell(0, line_height, text, align="L", new_x=XPos.LMARGIN, new_y=YPos.NEXT)
        self.ln(1.5)

    def add_section(self, section: Section) -> None:
        if self.will_page_break(MIN_SECTION_HEIGHT_MM):
            self.add_page()
        self.set_text_style(13, style.PRIMARY_COLOUR, is_bold=True)
        self.add_paragraph(section.heading)
        self.set_text_style(11, style.TEXT_COLOUR)
        self.set_draw_color(style.BORDER_COLOUR)
        if section.text:
            self.add_paragraph(section.text)
        for number, step in enumerate(section.steps, start=1):
            self.cell(7, LINE_HEIGHT_MM, f"{number}.")
            self.add_paragraph(step)
        if section.table:
            self.add_table(section.table)
        for label, value in section.bars.items():
            self.add_bar(label, value, max(section.bars.values()))
        self.add_fields(section.fields)
        self.add_options(section.options)
        self.ln(GAP_MM)

    def add_table(self, rows: list[list[str]]) -> None:
        longest_cells = [max(map(len, column)) for column in zip(*rows, strict=True)]
        with self.table(
            rows,
            col_widths=[length + 6 for length in longest_cells],
            borders_layout="HORIZONTAL_LINES",
            headings_style=FontFace(emphasis="BOLD", fill_color=style.TINT_COLOUR),
            line_height=5,
            padding=2,
            text_align="LEFT",
        ):
            self.ln(1)
        self.ln(2)

    def add_bar(self, label: str, value: float, max_value: float) -> None:
        width = (self.epw - BAR_LABEL_WIDTH_MM - 14) * value / max_value
        colour = style.PRIMARY_COLOUR if value == max_value else style.ACCENT_COLOUR
        self.cell(BAR_LABEL_WIDTH_MM, BAR_HEIGHT_MM, label)
        self.fill_rectangle(self.x, self.y, width, BAR_HEIGHT_MM, colour)
        self.set_x(self.x + width + 3)
        self.cell(0, BAR_HEIGHT_MM, f"{value:g}")
        self.ln(BAR_HEIGHT_MM + 3)

    def add_fields(self, labels: list[str]) -> None:
        width = (self.epw - GAP_MM) / 2
        for index in range(0, len(labels), 2):
            for label in labels[index : index + 2]:
                self.rect(self.x, self.y + 6, width, FIELD_HEIGHT_MM - 8)
                self.cell(width + GAP_MM, LINE_HEIGHT_MM, label)
            self.ln(FIELD_HEIGHT_MM)

    def add_options(self, labels: list[str]) -> None:
        for index in range(0, len(labels), 2):
            for label in labels[index : index + 2]:
                self.rect(self.x, self.y + 1.5, 5, 5)
                self.set_x(self.x + 8)
                self.cell((self.epw + GAP_MM) / 2 - 8, 8, label)
            self.ln(8)


def render_pdf(title: str, subject: str, sections: list[Section]) -> bytes:
    """`subject` is repeated in the header of each page."""
    pdf = SamplePdf(title, subject)
    pdf.add_page()
    pdf.set_text_style(24, style.TEXT_COLOUR, is_bold=True)
    pdf.add_paragraph(title, line_height=10)
    pdf.set_text_style(14, style.SECONDARY_COLOUR)
    pdf.add_paragraph(subject)
    pdf.ln(GAP_MM)
    for section in sections:
        pdf.add_section(section)
    return bytes(pdf.output())
