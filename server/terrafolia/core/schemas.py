"""Base classes and field types of request and response bodies."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints, field_validator
from pydantic.alias_generators import to_camel

from terrafolia.core.columns import MAX_SLUG_LENGTH, SLUG_PATTERN

Slug = Annotated[str, StringConstraints(pattern=SLUG_PATTERN, max_length=MAX_SLUG_LENGTH)]


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, extra="forbid", allow_inf_nan=False
    )

    @field_validator("*")
    @classmethod
    def reject_unstorable_text(cls, value: object) -> object:
        """PostgreSQL text holds neither NUL nor a lone surrogate; `encode` raises on the latter."""
        if isinstance(value, str) and b"\x00" in value.encode():
            raise ValueError("text must not contain a NUL character")
        return value
