"""Sends mail over SMTP."""

from aiosmtplib import SMTPException, SMTPNotSupported, SMTPRecipientsRefused
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail, SecretStr

from terrafolia.core.settings import Settings
from terrafolia.mail.sender import Mail, MailRejectedError, MailUnavailableError

SENDER_NAME = "Terrafolia"
TIMEOUT_SECONDS = 10
MIN_PERMANENT_FAILURE_CODE = 500


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    async def send_mail(self, mail: Mail) -> None:
        # Mail clients prefer the last alternative, so HTML follows the text.
        message = MessageSchema(
            recipients=[NameEmail(mail.recipient, mail.recipient)],
            subject=mail.subject,
            body=mail.text_body,
            subtype=MessageType.plain,
            alternative_body=mail.html_body,
            multipart_subtype=MultipartSubtypeEnum.alternative,
        )
        try:
            await FastMail(self.build_config()).send_message(message)
        except SMTPRecipientsRefused as error:
            code = error.recipients[0].code
            is_permanent = code >= MIN_PERMANENT_FAILURE_CODE
            error_class = MailRejectedError if is_permanent else MailUnavailableError
            raise error_class(f"The recipient was refused with SMTP code {code}") from error
        except (SMTPNotSupported, ValueError) as error:
            raise MailRejectedError("The server cannot take a non-ASCII recipient") from error
        except (ConnectionErrors, SMTPException, OSError) as error:
            raise MailUnavailableError(f"SMTP failed with {type(error).__name__}") from error

    def build_config(self) -> ConnectionConfig:
        settings = self.settings
        if settings.mail_sender is None:
            raise MailUnavailableError("MAIL_SENDER is not set")
        return ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=settings.smtp_username is not None,
            MAIL_USERNAME=settings.smtp_username or "",
            MAIL_PASSWORD=settings.smtp_password or SecretStr(""),
            MAIL_FROM=settings.mail_sender,
            MAIL_FROM_NAME=SENDER_NAME,
            TIMEOUT=TIMEOUT_SECONDS,
        )
