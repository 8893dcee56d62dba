from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Column, ForeignKey, Text
from sqlmodel import Field, SQLModel

from terrafolia.core.columns import build_enum_column, build_timestamp_column, get_current_time


class VisitStatus(StrEnum):
    OPEN = "open"
    SCHEDULED = "scheduled"
    DONE = "done"
    CANCELLED = "cancelled"


class VisitRequest(SQLModel, table=True):
    __tablename__ = "visit_request"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    # A trigger keeps this equal to the region's assigned representative while the request is open.
    rep_id: UUID | None = Field(foreign_key="user_account.id", ondelete="SET NULL", index=True)
    region_id: str | None = Field(
        sa_column=Column(Text, ForeignKey("region.id", ondelete="SET NULL", onupdate="CASCADE"))
    )
    preferred_date: date
    scheduled_date: date | None = None
    note: str = ""
    status: VisitStatus = Field(
        default=VisitStatus.OPEN,
        sa_column=build_enum_column(
            VisitStatus, "visit_request_status_is_unknown", default=VisitStatus.OPEN
        ),
    )
    created_at: datetime = Field(
        default_factory=get_current_time, sa_column=build_timestamp_column()
    )
    updated_at: datetime = Field(
        default_factory=get_current_time, sa_column=build_timestamp_column()
    )
