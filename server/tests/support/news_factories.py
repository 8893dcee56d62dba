from datetime import timedelta
from uuid import uuid4

from terrafolia.core.columns import get_current_time
from terrafolia.library.models import LibraryItem
from terrafolia.news.models import NewsItem
from terrafolia.push.models import PushNotification


def get_time_ago(**duration):
    return get_current_time() - timedelta(**duration)


def build_push_token():
    return f"ExponentPushToken[{uuid4().hex}]"


def build_news_item(**fields):
    defaults = {
        "id": uuid4().hex,
        "title": {"en": "Boron before flowering"},
        "body": {"en": "Spray three weeks before the first flowers open."},
        "published_at": get_time_ago(minutes=1),
    }
    return NewsItem(**defaults | fields)


def build_library_item(**fields):
    defaults = {
        "id": uuid4().hex,
        "type": "technical",
        "title": {"en": "Reading a soil analysis"},
        "url": "https://example.com/soil.pdf",
        "published_at": get_time_ago(minutes=1),
    }
    return LibraryItem(**defaults | fields)


def build_push(user, **fields):
    defaults = {
        "user_id": user.id,
        "channel": "messages",
        "title": "New message",
        "body": "Open Terrafolia to read it.",
        "data": {"type": "message"},
        "expires_at": get_time_ago(hours=-1),
    }
    return PushNotification(**defaults | fields)
