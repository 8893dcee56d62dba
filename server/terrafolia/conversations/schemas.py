from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from terrafolia.core.languages import LanguageMap
from terrafolia.core.schemas import RequestModel, ResponseModel, Slug
from terrafolia.media.schemas import MediaResponse
from terrafolia.representatives.schemas import GrowerResponse, RepresentativeResponse

MAX_SEQUENCE = 2**31 - 1


class MessageResponse(ResponseModel):
    id: UUID
    conversation_id: UUID
    sequence: int = Field(description="1, 2, 3... within the conversation, without gaps")
    sender_id: UUID | None = Field(description="Null when the sender's account was deleted")
    text: str | None
    media: list[MediaResponse]
    created_at: datetime


class MessagePageResponse(ResponseModel):
    items: list[MessageResponse] = Field(description="In ascending sequence")
    next_cursor: int | None = Field(description="The `cursor` of the next, older page")


class ConversationResponse(ResponseModel):
    id: UUID
    grower: GrowerResponse
    representative: RepresentativeResponse | None = Field(
        description="Null while `isAwaitingRep`, and when the account was deleted"
    )
    is_awaiting_rep: bool = Field(description="Kept until a default inbox or representative exists")
    is_open: bool = Field(description="False when the region now has another representative")
    region_id: str | None
    region_name: LanguageMap | None
    last_message: MessageResponse
    last_message_at: datetime
    unread_count: int = Field(description="Messages that the caller has not read")


class ConversationPageResponse(ResponseModel):
    items: list[ConversationResponse]
    next_cursor: str | None
    total_unread_count: int = Field(description="Over all of the caller's conversations")


class SendMessageRequest(RequestModel):
    """Without `conversationId`, a grower writes to whoever is assigned to `regionId`."""

    id: UUID
    conversation_id: UUID | None = None
    region_id: Slug | None = Field(None, description="Defaults to the grower's current region")
    text: str | None = None
    media_ids: list[UUID] = Field(default_factory=list)


class ReadRequest(RequestModel):
    conversation_id: UUID
    sequence: Annotated[int, Field(ge=0, le=MAX_SEQUENCE, description="The last message read")]


class MessageStatusEvent(ResponseModel):
    status: Literal["sent"]
    message: MessageResponse


class UnreadUpdateEvent(ResponseModel):
    conversation_id: UUID
    unread_count: int
    last_sequence: int
