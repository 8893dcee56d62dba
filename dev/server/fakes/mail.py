"""A mail transport that prints each mail and saves its text and HTML versions."""

from pathlib import Path

import aiofiles

from terrafolia.core.columns import get_current_time
from terrafolia.mail.sender import Mail


class FileMailSender:
    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory

    async def send_mail(self, mail: Mail) -> None:
        self.output_directory.mkdir(parents=True, exist_ok=True)
        path = self.output_directory / f"{get_current_time():%Y%m%d-%H%M%S-%f}"
        text = f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.text_body}\n"
        for suffix, content in {".txt": text, ".html": mail.html_body}.items():
            async with aiofiles.open(path.with_suffix(suffix), "w", encoding="utf-8") as file:
                await file.write(content)
        print(f"Mail saved as {path.with_suffix('.html')}\n{text}", flush=True)
