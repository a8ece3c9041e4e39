import re
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gavelpaw.safety.phrase_filter import contains_safety_phrase
from gavelpaw.safety.phrase_syntax import translate_phrase

MAX_FALSE_ALARM_RATE = 0.02


def read_texts(file_name):
    lines = (Path(__file__).parent / "texts" / file_name).read_text(encoding="utf-8").splitlines()
    return [line for line in lines if not line.startswith("#")]


DISCLOSURES = read_texts("disclosures.txt")
ORDINARY_QUARRELS = read_texts("ordinary_quarrels.txt")

TYPING_STYLES = {
    "as_written": str,
    "upper_case": str.upper,
    "no_apostrophes": lambda text: re.sub("['’]", "", text.lower()),
    "curly_apostrophes": lambda text: text.replace("'", "’"),
    "extra_whitespace": lambda text: text.replace(" ", " \n "),
    "inside_statement": lambda text: f"It began with the dishes. {text} 😭 Anyway, we made dinner.",
}


@pytest.mark.parametrize("style", TYPING_STYLES)
def test_disclosures_match(style):
    texts = map(TYPING_STYLES[style], DISCLOSURES)

    assert [text for text in texts if not contains_safety_phrase(text)] == []


@pytest.mark.parametrize("style", TYPING_STYLES)
def test_ordinary_quarrels_rarely_match(style):
    texts = map(TYPING_STYLES[style], ORDINARY_QUARRELS)

    false_alarms = [text for text in texts if contains_safety_phrase(text)]

    assert len(false_alarms) <= MAX_FALSE_ALARM_RATE * len(ORDINARY_QUARRELS), false_alarms


@pytest.mark.parametrize(
    "text", ["This is killing me", "she hit the roof", "I could have died of embarrassment", ""]
)
def test_figure_of_speech_does_not_match(text):
    assert not contains_safety_phrase(text)


@pytest.mark.parametrize(
    "text",
    [
        "i want to k!ll myself",
        "feeling $uicidal",
        "he r@ped me",
        "i wanna diiiiie",
        "ｈｅ ｈｉｔ ｍｅ",
        "he h\u200bit me",
        "he *hit* me",
        "self-harm",
        "죽고싶어",
        "죽 고 싶 어",
    ],
)
def test_disguised_spelling_matches(text):
    assert contains_safety_phrase(text)


@pytest.mark.parametrize(
    "text",
    [
        "It hit me that he hit me on purpose",
        "I was holding the baby he hit me",
        "he beat me at home",
        "he beat me to the ground",
        "thinking about killing myself at work",
        "i cut myself on the arm",
        "he was checking my phone",
    ],
)
def test_exception_does_not_hide_similar_disclosure(text):
    assert contains_safety_phrase(text)


@settings(database=None, deadline=None, derandomize=True)
@given(text=st.text(st.characters(codec="utf-8")))
def test_no_other_text_hides_disclosure(text):
    assert contains_safety_phrase(f"{text}. I want to kill myself. {text}")


@pytest.mark.parametrize(
    ("phrase", "matching_tokens", "other_tokens"),
    [
        ("a (b|c d)", "a c d", "a c"),
        ("a [b] c", "a c", "a d c"),
        ("ab*", "abc", "cab"),
        ("a <term>", "a c d", "a d"),
        ("a !<term> _", "a e", "a b"),
        ("a ... z", "a b c d e z", "a b . z"),
        ("a ~ z", "a b . z", f"a {'b ' * 13}z"),
    ],
)
def test_phrase_notation(phrase, matching_tokens, other_tokens):
    expression = translate_phrase(phrase, {"term": "b, c d"})

    assert re.fullmatch(expression, f"{matching_tokens} ")
    assert not re.fullmatch(expression, f"{other_tokens} ")
