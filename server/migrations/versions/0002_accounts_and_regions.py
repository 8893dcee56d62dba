"""Accounts and regions."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

# Checks nesting, ring length and coordinate types. Topology is checked when regions are loaded.
POLYGON_FUNCTION = """
CREATE FUNCTION is_geojson_polygon(geometry jsonb) RETURNS boolean IMMUTABLE STRICT
RETURN coalesce(
    jsonb_path_match(
        CASE geometry ->> 'type'
            WHEN 'Polygon' THEN jsonb_build_array(geometry -> 'coordinates')
            WHEN 'MultiPolygon' THEN geometry -> 'coordinates'
        END,
        'strict $.size() > 0
            && !($[*].size() == 0)
            && !($[*][*].size() < 4)
            && !($[*][*][*].size() < 2) && !($[*][*][*].size() > 3)
            && !($[*][*][*][*].type() != "number")',
        silent => true
    ),
    false
)
"""


def upgrade() -> None:
    op.execute(POLYGON_FUNCTION)
    op.create_table(
        "region",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "name",
            postgresql.JSONB(
                none_as_null=True,
            ),
            nullable=False,
        ),
        sa.Column("polygon", postgresql.JSONB(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "id ~ '^[a-z0-9]+(-[a-z0-9]+)*$' AND length(id) <= 100",
            name="region_id_must_be_lower_case_slug",
        ),
        sa.CheckConstraint("has_english(name)", name="region_name_needs_english"),
        sa.CheckConstraint("has_known_languages(name)", name="region_name_has_unknown_language"),
        sa.CheckConstraint("has_text_values(name)", name="region_name_must_map_to_text"),
        sa.CheckConstraint(
            "is_geojson_polygon(polygon)",
            name="region_polygon_must_be_geojson_polygon_or_multipolygon",
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_region_rep_id"), "region", ["rep_id"], unique=False)
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column("token_version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column(
            "profession",
            sa.Enum(
                "grower",
                "technician",
                "distributor",
                name="user_account_profession_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            server_default="grower",
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum(
                "user",
                "rep",
                "editor",
                name="user_account_role_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            server_default="user",
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum(
                "en",
                "es",
                "pt",
                "fr",
                name="user_account_language_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            server_default="en",
            nullable=False,
        ),
        sa.Column("marketing_consent", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "marketing_consent_changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lon", sa.Float(), nullable=True),
        sa.Column("place_name", sa.String(), nullable=True),
        sa.Column("is_location_manual", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("region_id", sa.Text(), nullable=True),
        sa.Column("push_token", sa.String(), nullable=True),
        sa.Column("job_title", sa.String(), nullable=True),
        sa.Column("photo_url", sa.String(), nullable=True),
        sa.Column("is_default_inbox", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "role = 'rep' OR NOT is_default_inbox", name="default_inbox_must_be_a_representative"
        ),
        sa.CheckConstraint(
            "(lat IS NULL) = (lon IS NULL) AND abs(lat) <= 90 AND abs(lon) <= 180",
            name="user_account_position_is_invalid",
        ),
        sa.CheckConstraint("email = lower(email)", name="user_account_email_must_be_lower_case"),
        sa.CheckConstraint(
            "is_link(photo_url)", name="user_account_photo_url_must_be_http_or_stored_file"
        ),
        sa.ForeignKeyConstraint(
            ["region_id"], ["region.id"], onupdate="CASCADE", ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email"),
        sa.UniqueConstraint("push_token"),
    )
    op.create_index(op.f("ix_user_account_region_id"), "user_account", ["region_id"], unique=False)
    op.create_index(
        "only_one_default_inbox_is_allowed",
        "user_account",
        ["is_default_inbox"],
        unique=True,
        postgresql_where=sa.text("is_default_inbox"),
    )
    op.create_foreign_key(
        "region_rep_id_fkey", "region", "user_account", ["rep_id"], ["id"], ondelete="SET NULL"
    )
