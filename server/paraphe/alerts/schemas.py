"""A company's alert settings."""

from pydantic import EmailStr, Field, field_validator

from paraphe.schemas import ApiModel


class AlertSettings(ApiModel):
    email: EmailStr | None = Field(description="Null disables the alerts.")

    @field_validator("email")
    @classmethod
    def check_email(cls, email: str | None) -> str | None:
        # The mail is sent without the SMTPUTF8 extension.
        if email is not None and not email.rpartition("@")[0].isascii():
            raise ValueError("the part before @ must be ASCII")
        return email
