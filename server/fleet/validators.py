import zoneinfo

from django.core.exceptions import ValidationError
from django.core.validators import RegexValidator

validate_currency = RegexValidator(
    r"^[A-Z]{3}\Z", "Enter a three-letter currency code in capitals, such as USD."
)
validate_phone_number = RegexValidator(
    r"^\+?[0-9(][0-9 ().-]{2,}\Z", "Enter a phone number, such as +1 202 555 0100."
)
# A serial is a field of the signed meter record, which is ASCII text separated by "|".
validate_serial = RegexValidator(
    r"^[A-Za-z0-9][A-Za-z0-9._-]*\Z", "Use only letters, digits, dots, hyphens and underscores."
)
validate_public_key = RegexValidator(
    r"^[A-Za-z0-9+/]{43}=\Z",
    "Enter the unit's 32-byte Ed25519 public key in base64: 44 characters, ending in “=”.",
)


def validate_time_zone(name: str) -> None:
    if name not in zoneinfo.available_timezones():
        raise ValidationError("Enter a time zone name, such as America/New_York.")
