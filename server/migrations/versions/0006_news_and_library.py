"""News and library."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "news_item",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "title",
            postgresql.JSONB(
                none_as_null=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "body",
            postgresql.JSONB(
                none_as_null=True,
            ),
            nullable=False,
        ),
        sa.Column("image_url", sa.String(), nullable=True),
        sa.Column(
            "published_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("is_recommendation_alert", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("is_marketing", sa.Boolean(), server_default="false", nullable=False),
        sa.CheckConstraint(
            "id ~ '^[a-z0-9]+(-[a-z0-9]+)*$' AND length(id) <= 100",
            name="news_item_id_must_be_lower_case_slug",
        ),
        sa.CheckConstraint(
            "published_at BETWEEN '1970-01-01Z' AND '2200-01-01Z'",
            name="news_item_published_at_is_out_of_range",
        ),
        sa.CheckConstraint("has_english(body)", name="news_item_body_needs_english"),
        sa.CheckConstraint("has_english(title)", name="news_item_title_needs_english"),
        sa.CheckConstraint("has_known_languages(body)", name="news_item_body_has_unknown_language"),
        sa.CheckConstraint(
            "has_known_languages(title)", name="news_item_title_has_unknown_language"
        ),
        sa.CheckConstraint("has_text_values(body)", name="news_item_body_must_map_to_text"),
        sa.CheckConstraint("has_text_values(title)", name="news_item_title_must_map_to_text"),
        sa.CheckConstraint(
            "is_link(image_url)", name="news_item_image_url_must_be_http_or_stored_file"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_news_item_published_at_id", "news_item", ["published_at", "id"], unique=False
    )
    op.create_table(
        "news_item_crop",
        sa.Column("news_item_id", sa.Text(), nullable=False),
        sa.Column("crop_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["crop_id"],
            ["crop.id"],
            name="news_item_crop_crop_must_exist",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["news_item_id"],
            ["news_item.id"],
            name="news_item_crop_news_item_must_exist",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("news_item_id", "crop_id"),
    )
    op.create_index(op.f("ix_news_item_crop_crop_id"), "news_item_crop", ["crop_id"], unique=False)
    op.create_index(
        op.f("ix_news_item_crop_news_item_id"), "news_item_crop", ["news_item_id"], unique=False
    )
    op.create_table(
        "news_item_product",
        sa.Column("news_item_id", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["news_item_id"],
            ["news_item.id"],
            name="news_item_product_news_item_must_exist",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["product.id"],
            name="news_item_product_product_must_exist",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("news_item_id", "product_id"),
    )
    op.create_index(
        op.f("ix_news_item_product_news_item_id"),
        "news_item_product",
        ["news_item_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_news_item_product_product_id"), "news_item_product", ["product_id"], unique=False
    )
    op.create_table(
        "library_item",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "infographic",
                "testimonial",
                "video",
                "technical",
                "trial",
                name="library_item_type_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "title",
            postgresql.JSONB(
                none_as_null=True,
            ),
            nullable=False,
        ),
        sa.Column("url", sa.String(), nullable=False),
        sa.Column("thumb_url", sa.String(), nullable=True),
        sa.Column(
            "published_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "id ~ '^[a-z0-9]+(-[a-z0-9]+)*$' AND length(id) <= 100",
            name="library_item_id_must_be_lower_case_slug",
        ),
        sa.CheckConstraint(
            "published_at BETWEEN '1970-01-01Z' AND '2200-01-01Z'",
            name="library_item_published_at_is_out_of_range",
        ),
        sa.CheckConstraint("has_english(title)", name="library_item_title_needs_english"),
        sa.CheckConstraint(
            "has_known_languages(title)", name="library_item_title_has_unknown_language"
        ),
        sa.CheckConstraint("has_text_values(title)", name="library_item_title_must_map_to_text"),
        sa.CheckConstraint(
            "is_link(thumb_url)", name="library_item_thumb_url_must_be_http_or_stored_file"
        ),
        sa.CheckConstraint("is_link(url)", name="library_item_url_must_be_http_or_stored_file"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "alert",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("news_item_id", sa.Text(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["news_item_id"],
            ["news_item.id"],
            name="alert_news_item_must_exist",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "news_item_id"),
    )
    op.create_index(op.f("ix_alert_news_item_id"), "alert", ["news_item_id"], unique=False)
    op.create_table(
        "push_notification",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("news_item_id", sa.Text(), nullable=True),
        sa.Column(
            "channel",
            sa.Enum(
                "alerts",
                "messages",
                name="push_notification_channel_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("data", postgresql.JSONB(), nullable=False),
        sa.Column("is_bulk", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "expires_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ticket_id", sa.String(), nullable=True),
        sa.Column("push_token", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["news_item_id"], ["news_item.id"], onupdate="CASCADE", ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_push_notification_pending",
        "push_notification",
        ["is_bulk", "id"],
        unique=False,
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.create_index(
        "ix_push_notification_sent_at",
        "push_notification",
        ["sent_at"],
        unique=False,
        postgresql_where=sa.text("sent_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_push_notification_user_id"), "push_notification", ["user_id"], unique=False
    )
