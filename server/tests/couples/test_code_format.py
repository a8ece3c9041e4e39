import pytest

from gavelpaw.couples.code_format import generate_code, parse_code
from gavelpaw.errors import ApiError


@pytest.mark.parametrize(
    "text",
    [
        "AB0113",
        "ab0113",
        " ab0 113\n",
        "AB0-113",
        "AB0–113",
        "abOIl3",
        "ＡＢ０１１３",
        "\u200bAB0113",
        "https://gavelpaw.example/invite/AB0113",
        "Join me! https://gavelpaw.example/invite/ab0113?source=chat",
        "gavelpaw://link?code=AB0113",
    ],
)
def test_code_is_read_as_people_type_it(text):
    assert parse_code(text) == "AB0113"


@pytest.mark.parametrize("text", ["", "AB011", "AB01134", "AB011U", "AB011\x00", "🐱🐱🐱🐱🐱🐱"])
def test_malformed_code_is_invalid(text):
    with pytest.raises(ApiError, match="link_code_invalid"):
        parse_code(text)


def test_generated_codes_are_canonical():
    codes = [generate_code() for _ in range(200)]

    assert [parse_code(code) for code in codes] == codes
