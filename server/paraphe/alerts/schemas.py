"""A company's alert settings."""

from pydantic import EmailStr, Field

from paraphe.schemas import ApiModel


class AlertSettings(ApiModel):
    email: EmailStr | None = Field(description="Null disables the alerts.")
