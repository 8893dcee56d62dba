"""Functions that CHECK constraints call. Each is STRICT, so a NULL column passes."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute(r"""
        CREATE FUNCTION has_english(map jsonb) RETURNS boolean IMMUTABLE STRICT
        RETURN jsonb_typeof(map) = 'object' AND coalesce(map ->> 'en', '') ~ '\S';

        CREATE FUNCTION has_known_languages(map jsonb) RETURNS boolean IMMUTABLE STRICT
        RETURN CASE WHEN jsonb_typeof(map) = 'object'
            THEN map - ARRAY['en', 'es', 'pt', 'fr'] = '{}' ELSE true END;

        CREATE FUNCTION has_text_values(map jsonb) RETURNS boolean IMMUTABLE STRICT
        RETURN CASE WHEN jsonb_typeof(map) = 'object'
            THEN NOT jsonb_path_exists(map, 'strict $.* ? (@.type() != "string")') ELSE false END;

        CREATE FUNCTION is_link(url text) RETURNS boolean IMMUTABLE STRICT
        RETURN url ~ '^(https?://[^\s/]+(/\S*)?|/files/[a-z0-9-]+(\.[a-z0-9]+)+)$';
    """)
