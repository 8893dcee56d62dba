"""Renders a mail in its recipient's language."""

import tomllib
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from terrafolia.accounts.models import UserAccount
from terrafolia.mail.models import MailKind
from terrafolia.mail.sender import Mail

PACKAGE_DIRECTORY = Path(__file__).parent
TEXTS = tomllib.loads((PACKAGE_DIRECTORY / "texts.toml").read_text(encoding="utf-8"))

environment = Environment(
    loader=FileSystemLoader(PACKAGE_DIRECTORY / "templates"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
)


def render_mail(kind: MailKind, user: UserAccount, code: str | None = None) -> Mail:
    texts = TEXTS[user.language]
    context = {
        "language": user.language.value,
        "greeting": texts["greeting"].format(name=user.name),
        "common": texts,
        "text": texts[kind],
        "code": code,
    }
    return Mail(
        recipient=user.email,
        subject=texts[kind]["subject"],
        text_body=environment.get_template(f"{kind}.txt").render(context),
        html_body=environment.get_template(f"{kind}.html").render(context),
    )
