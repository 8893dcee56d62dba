from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Column, ForeignKey, Index, Text, text
from sqlmodel import Field, SQLModel

from terrafolia.core.columns import (
    build_enum_column,
    build_link_checks,
    build_timestamp_column,
    get_current_time,
)
from terrafolia.core.languages import Language


class Profession(StrEnum):
    GROWER = "grower"
    TECHNICIAN = "technician"
    DISTRIBUTOR = "distributor"


class Role(StrEnum):
    USER = "user"
    REP = "rep"
    EDITOR = "editor"


class UserAccount(SQLModel, table=True):
    __tablename__ = "user_account"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="user_account_email_must_be_lower_case"),
        CheckConstraint(
            "role = 'rep' OR NOT is_default_inbox", name="default_inbox_must_be_a_representative"
        ),
        CheckConstraint(
            "(lat IS NULL) = (lon IS NULL) AND abs(lat) <= 90 AND abs(lon) <= 180",
            name="user_account_position_is_invalid",
        ),
        Index(
            "only_one_default_inbox_is_allowed",
            "is_default_inbox",
            unique=True,
            postgresql_where=text("is_default_inbox"),
        ),
        *build_link_checks("user_account", "photo_url"),
    )

    id: UUID = Field(
        default_factory=uuid4,
        primary_key=True,
        sa_column_kwargs={"server_default": text("gen_random_uuid()")},
    )
    email: str = Field(unique=True)
    password_hash: str
    # Tokens carry this number; incrementing it revokes them.
    token_version: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
    name: str
    profession: Profession = Field(
        default=Profession.GROWER,
        sa_column=build_enum_column(
            Profession, "user_account_profession_is_unknown", default=Profession.GROWER
        ),
    )
    role: Role = Field(
        default=Role.USER,
        sa_column=build_enum_column(Role, "user_account_role_is_unknown", default=Role.USER),
    )
    language: Language = Field(
        default=Language.EN,
        sa_column=build_enum_column(
            Language, "user_account_language_is_unknown", default=Language.EN
        ),
    )
    marketing_consent: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    marketing_consent_changed_at: datetime = Field(
        default_factory=get_current_time, sa_column=build_timestamp_column()
    )
    lat: float | None = None
    lon: float | None = None
    place_name: str | None = None
    is_location_manual: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    region_id: str | None = Field(
        default=None,
        sa_column=Column(
            Text, ForeignKey("region.id", ondelete="SET NULL", onupdate="CASCADE"), index=True
        ),
    )
    push_token: str | None = Field(default=None, unique=True)
    job_title: str | None = None
    photo_url: str | None = None
    is_default_inbox: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    created_at: datetime = Field(
        default_factory=get_current_time, sa_column=build_timestamp_column()
    )
