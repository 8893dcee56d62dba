"""Conversations and visits."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

ASSIGNMENT_FUNCTIONS = """
-- The region's representative, else the default inbox, else NULL.
CREATE FUNCTION get_assigned_rep_id(target_region_id text) RETURNS uuid
LANGUAGE plpgsql STABLE SET search_path = public, pg_temp AS $$
BEGIN
    RETURN coalesce(
        (SELECT account.id FROM region JOIN user_account account ON account.id = region.rep_id
         WHERE region.id = target_region_id AND account.role = 'rep'),
        (SELECT id FROM user_account WHERE is_default_inbox)
    );
END $$;

CREATE FUNCTION assign_pending_requests() RETURNS void
LANGUAGE sql SET search_path = public, pg_temp AS $$
    UPDATE conversation SET rep_id = get_assigned_rep_id(region_id), is_awaiting_rep = false
    WHERE is_awaiting_rep AND get_assigned_rep_id(region_id) <> user_id;

    UPDATE visit_request
    SET rep_id = get_assigned_rep_id(region_id), status = 'open', scheduled_date = NULL,
        updated_at = now()
    WHERE (status = 'open' AND rep_id IS DISTINCT FROM get_assigned_rep_id(region_id))
       OR (status = 'scheduled' AND NOT EXISTS (
            SELECT FROM user_account WHERE id = visit_request.rep_id AND role = 'rep'));
$$;

-- SECURITY DEFINER: editors change assignments but cannot read or write conversations.
CREATE FUNCTION handle_assignment_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM assign_pending_requests();
    RETURN NULL;
END $$;

CREATE TRIGGER region_assignment_changed AFTER UPDATE OF rep_id OR DELETE ON region
FOR EACH STATEMENT EXECUTE FUNCTION handle_assignment_change();

CREATE TRIGGER representative_added AFTER INSERT ON user_account
FOR EACH ROW WHEN (NEW.is_default_inbox) EXECUTE FUNCTION handle_assignment_change();

CREATE TRIGGER representative_changed AFTER UPDATE ON user_account
FOR EACH ROW WHEN (OLD.role <> NEW.role OR OLD.is_default_inbox <> NEW.is_default_inbox)
EXECUTE FUNCTION handle_assignment_change();

CREATE TRIGGER representative_deleted AFTER DELETE ON user_account
FOR EACH ROW WHEN (OLD.role = 'rep') EXECUTE FUNCTION handle_assignment_change();
"""


def upgrade() -> None:
    op.create_table(
        "conversation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("rep_id", sa.Uuid(), nullable=True),
        sa.Column("is_awaiting_rep", sa.Boolean(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column(
            "last_message_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("unread_user", sa.Integer(), nullable=False),
        sa.Column("unread_rep", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["region_id"], ["region.id"], onupdate="CASCADE", ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["rep_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_conversation_awaiting_rep",
        "conversation",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_awaiting_rep"),
    )
    op.create_index(
        "ix_conversation_of_grower",
        "conversation",
        ["user_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_conversation_of_representative",
        "conversation",
        ["rep_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_table(
        "message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.String(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["conversation_id"], ["conversation.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["sender_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("conversation_id", "sequence"),
    )
    op.create_index(op.f("ix_message_sender_id"), "message", ["sender_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "photo",
                "video",
                name="media_type_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("content_type", sa.String(), nullable=False),
        sa.Column("duration_seconds", sa.Float(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["message_id"], ["message.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["owner_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_media_message_id"), "media", ["message_id"], unique=False)
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "visit_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=True),
        sa.Column("region_id", sa.Text(), nullable=True),
        sa.Column("preferred_date", sa.Date(), nullable=False),
        sa.Column("scheduled_date", sa.Date(), nullable=True),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "scheduled",
                "done",
                "cancelled",
                name="visit_request_status_is_unknown",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            server_default="open",
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["region_id"], ["region.id"], onupdate="CASCADE", ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["rep_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_visit_request_rep_id"), "visit_request", ["rep_id"], unique=False)
    op.create_index(op.f("ix_visit_request_user_id"), "visit_request", ["user_id"], unique=False)
    op.execute(ASSIGNMENT_FUNCTIONS)
