import pytest
from pydantic import TypeAdapter, ValidationError

from gavelpaw.cases.schemas import Title
from gavelpaw.users.fields import DisplayName, Email

parse_email = TypeAdapter(Email).validate_python


@pytest.fixture(params=[DisplayName, Title], ids=["name", "title"])
def parse_line(request):
    return TypeAdapter(request.param).validate_python


@pytest.mark.parametrize(
    "pasted", ["\u202ajo@example.com\u202c", "jo\u200b@example.com", "\u200b jo@example.com"]
)
def test_email_loses_format_characters(pasted):
    assert parse_email(pasted) == "jo@example.com"


@pytest.mark.parametrize("email", ["jo@example..com", "jo@.example.com", "jo@example.com."])
def test_email_with_empty_domain_label_is_refused(email):
    with pytest.raises(ValidationError, match="string_pattern_mismatch"):
        parse_email(email)


@pytest.mark.parametrize("email", ["jo.lee+cat@mail.example.co.uk", "민수@예시.한국"])
def test_valid_email_is_unchanged(email):
    assert parse_email(email) == email


@pytest.mark.parametrize("text", ["\u3164", "\u200b", "\u200d \ufe0f", "\u2800", "\u202e", "\x07"])
def test_line_without_visible_character_is_refused(parse_line, text):
    with pytest.raises(ValidationError, match="string_too_short"):
        parse_line(text)


@pytest.mark.parametrize("separator", ["\n", "\r\n", "\t", "\x85", "\u2028"])
def test_line_break_becomes_space(parse_line, separator):
    assert parse_line(f"Mary{separator}Ann") == "Mary Ann"


@pytest.mark.parametrize("text", ["\u202eJo\u202c", "\u2067 Jo\u2069", "J\x1bo\x7f"])
def test_line_loses_control_and_bidi_override_characters(parse_line, text):
    assert parse_line(text) == "Jo"


@pytest.mark.parametrize(
    "text",
    [
        "👩\u200d❤\ufe0f\u200d👨",
        "🏴\U000e0067\U000e0062\U000e0073\U000e0063\U000e0074\U000e007f",
        "علی\u200cرضا",
        "ශ්\u200dරී",
        "שרה\u200f",
        "민수",
        "สมชาย",
    ],
)
def test_emoji_and_scripts_are_unchanged(parse_line, text):
    assert parse_line(text) == text
