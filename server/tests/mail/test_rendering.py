import pytest

from terrafolia.core.languages import Language
from terrafolia.mail.models import MailKind
from terrafolia.mail.rendering import render_mail
from tests.support.factories import build_user


@pytest.mark.parametrize("kind", MailKind)
def test_each_language_has_its_own_subject(kind):
    subjects = {render_mail(kind, build_user(language=language)).subject for language in Language}

    assert len(subjects) == len(Language)


def test_name_is_escaped_in_html_only():
    name = "<b>D'Ávila & {{ filhos }}</b>"

    mail = render_mail(MailKind.WELCOME, build_user(name=name))

    assert "&lt;b&gt;D&#39;Ávila &amp; {{ filhos }}&lt;/b&gt;" in mail.html_body
    assert name in mail.text_body


def test_reset_code_is_in_both_bodies():
    mail = render_mail(MailKind.PASSWORD_RESET, build_user(), code="012345")

    assert "012345" in mail.text_body
    assert "012345" in mail.html_body
