"""The interface of a mail transport."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text_body: str
    html_body: str


class MailUnavailableError(Exception):
    """The transport failed, and the same mail may succeed later."""


class MailRejectedError(Exception):
    """The recipient was refused permanently."""


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise MailUnavailableError or MailRejectedError, with no personal data in the message."""
