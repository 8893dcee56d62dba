import re
from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints, model_validator
from pydantic.json_schema import SkipJsonSchema

from terrafolia.accounts.models import Profession, Role
from terrafolia.core.languages import Language
from terrafolia.core.schemas import RequestModel, ResponseModel, Slug
from terrafolia.regions.schemas import Latitude, Longitude

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_EMAIL_LENGTH = 254
MAX_NAME_LENGTH = 100
MAX_PLACE_NAME_LENGTH = 200
MAX_PUSH_TOKEN_LENGTH = 255
MAX_RESET_CODE_LENGTH = 32
MAX_FAVOURITE_COUNT = 1000


def validate_password_strength(password: str) -> str:
    if not any(map(str.isalpha, password)) or not re.search("[0-9]", password):
        raise ValueError("password must contain a letter and a digit")
    return password


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def convert_to_lower_case(text: str) -> str:
    return text.lower()


Email = Annotated[
    EmailStr, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(convert_to_lower_case)
]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    Password,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH),
    AfterValidator(validate_password_strength),
]
Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    AfterValidator(collapse_whitespace),
]
PlaceName = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PLACE_NAME_LENGTH)]
PushToken = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PUSH_TOKEN_LENGTH)]
FavouriteIds = Annotated[list[Slug], Field(max_length=MAX_FAVOURITE_COUNT)]


class Credentials(RequestModel):
    email: Email
    password: Password


class RegisterRequest(RequestModel):
    email: Email
    password: NewPassword
    name: Name
    profession: Profession
    language: Language
    marketing_consent: bool = False


class UpdateProfileRequest(RequestModel):
    """An omitted field keeps its value; null clears a nullable one.

    `lat` and `lon` without `regionId` resolve the region. `regionId` alone saves a point inside
    it as a manual location. Unknown favourite ids are dropped.
    """

    name: Name | SkipJsonSchema[None] = None
    profession: Profession | SkipJsonSchema[None] = None
    language: Language | SkipJsonSchema[None] = None
    marketing_consent: bool | SkipJsonSchema[None] = None
    lat: Latitude | None = None
    lon: Longitude | None = None
    region_id: Slug | None = None
    place_name: PlaceName | None = None
    is_location_manual: bool | SkipJsonSchema[None] = None
    favourite_crop_ids: FavouriteIds | SkipJsonSchema[None] = None
    favourite_product_ids: FavouriteIds | SkipJsonSchema[None] = None
    push_token: PushToken | None = None

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            raise ValueError("lat and lon must be given together")
        return self


class DeleteAccountRequest(RequestModel):
    password: Password


class ChangePasswordRequest(RequestModel):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(RequestModel):
    email: Email


class ConfirmPasswordResetRequest(RequestModel):
    email: Email
    code: Annotated[str, StringConstraints(max_length=MAX_RESET_CODE_LENGTH)]
    new_password: NewPassword


class UserResponse(ResponseModel):
    id: UUID
    email: str
    name: str
    profession: Profession
    role: Role
    language: Language
    marketing_consent: bool
    lat: float | None
    lon: float | None
    region_id: str | None
    place_name: str | None
    is_location_manual: bool
    weather_cell_id: str | None
    favourite_crop_ids: list[str]
    favourite_product_ids: list[str]
    created_at: datetime


class SessionResponse(ResponseModel):
    """The token fields keep the snake_case names that OAuth2 specifies."""

    access_token: str = Field(alias="access_token")
    token_type: Literal["bearer"] = Field(default="bearer", alias="token_type")
    user: UserResponse
