import pytest
from hypothesis import given

from gavelpaw.judging.party_labels import (
    replace_labels_with_placeholders,
    replace_names_with_labels,
)
from gavelpaw.judging.placeholders import PLACEHOLDER_A, PLACEHOLDER_B, render_names
from tests.judging.builders import build_case
from tests.judging.model_scripts import echo_input
from tests.judging.strategies import seeded, statements


def anonymize_text(text, *, author_name="Quillon", partner_name="Zephyrine"):
    """Abbreviates the author's label to <a> and the partner's to <p>."""
    labelled_text = replace_names_with_labels(
        text, author_name=author_name, partner_name=partner_name, is_author_first=True
    )
    return labelled_text.replace("[PARTY_1]", "<a>").replace("[PARTY_2]", "<p>")


def render_model_text(text):
    return render_names(replace_labels_with_placeholders(text), name_a="Jamie", name_b="Riley")


@pytest.mark.parametrize(
    ("name", "text", "expected"),
    [
        ("Riley", "riley and RILEY’s dog", "<p> and <p>’s dog"),
        ("Riley", "rileys mom", "<p>s mom"),
        ("Riley", "'Riley' left", "'<p>' left"),
        ("Riley 💕", "Riley left", "<p> left"),
        ("Ｒｉｌｅｙ", "Riley left", "<p> left"),
        ("Mary Ann Lee", "Mary Ann  Lee, or Mary", "<p>, or <p>"),
        ("Sleepy Bear", "Sleepy left, says sleepy bear", "<p> left, says <p>"),
        ("Ian McKay", "McKay left", "<p> left"),
        ("राज कुमार", "राज ने कहा", "<p> ने कहा"),
        ("D'Arcy", "D’Arcy or darcy", "<p> or <p>"),
        ("José", "Jose\u0301 or jose", "<p> or <p>"),
        ("İpek", "İpek geldi", "<p> geldi"),
        ("J", "J left", "<p> left"),
        ("Will", "Will forgot, so I told Will.", "<p> forgot, so I told <p>."),
        ("Will", "I told Will that I left", "I told <p> that I left"),
        ("May", "May said so", "<p> said so"),
        ("Олег", "олег забыл", "<p> забыл"),
        ("राज", "राज ने कहा", "<p> ने कहा"),
        ("민수", "민수가 민수한테는 민수", "<p>가 <p>한테는 <p>"),
        ("김지훈", "지훈이가 김지훈 씨", "<p>이가 <p> 씨"),
        ("준", "준이가 늦었어", "<p>이가 늦었어"),
        ("Riley", "Riley가 늦었고 我跟Riley说", "<p>가 늦었고 我跟<p>说"),
        ("王磊", "我请王磊不要提", "我请<p>不要提"),
        ("アイ", "アイが来た", "<p>が来た"),
        ("สมชาย", "เมื่อวานสมชายมาสาย", "เมื่อวาน<p>มาสาย"),
    ],
)
def test_name_is_replaced(name, text, expected):
    assert anonymize_text(text, partner_name=name) == expected


@pytest.mark.parametrize(
    ("name", "text"),
    [
        ("Ann", "Anna planned the banner"),
        ("Will", "I will go. Will you? I WILL."),
        ("May", "It may be in May, or May 3. May I?"),
        ("Mark", "it left a mark"),
        ("Pan", "wash the pan"),
        ("Don", "Don't shout"),
        ("A", "A pan is a pan"),
        ("My Love", "My dog, I love it"),
        ("Sleepy Bear", "I was sleepy"),
        ("Kiss Drunk Rent", "He got drunk, kissed her and spent the RENT"),
        ("S", "It'S late"),
        ("राज", "राजा आया"),
        ("사랑", "사랑해서 그랬어"),
        ("준", "내가 준 선물을 준비했어"),
        ("明", "明天再说"),
        ("アイ", "アイスを食べた"),
    ],
)
def test_word_that_only_resembles_name_is_kept(name, text):
    assert anonymize_text(text, partner_name=name) == text


def test_name_that_both_share_means_partner():
    assert anonymize_text("Alex left", author_name="Alex", partner_name="alex") == "<p> left"


def test_name_inside_other_name_is_told_apart():
    text = anonymize_text("Mary Ann met Ann", author_name="Ann", partner_name="Mary Ann")

    assert text == "<p> met <a>"


@pytest.mark.parametrize(
    "typed", ["[PARTY_1]", "party_2", "[Party 2]", "［ＰＡＲＴＹ＿１］", "PAR\u200bTY_1"]
)
def test_typed_label_is_removed(typed):
    assert anonymize_text(f"I am {typed}.") == "I am [?]."


@pytest.mark.parametrize("label", ["[PARTY_2]", "PARTY_2", "[Party 2]", "Party 2"])
def test_variants_of_label_render_as_name(label):
    assert render_model_text(f"{label}'s pan") == "Riley's pan"


@seeded
@given(text=statements)
def test_typed_text_never_renders_as_name(text):
    sent_text = replace_names_with_labels(
        text, author_name="Quillon", partner_name="Zephyrine", is_author_first=True
    )

    assert render_model_text(sent_text) == sent_text


def test_name_that_looks_like_placeholder_stays_text():
    text = render_names(f"{PLACEHOLDER_A} and {PLACEHOLDER_B}", name_a=PLACEHOLDER_B, name_b="$$")

    assert text == f"{PLACEHOLDER_B} and $$"


async def test_stored_verdict_has_placeholders_in_place_of_names(model_server, judge_case):
    model_server.script = echo_input

    verdict = await judge_case(build_case(title="Riley owes Jamie $5"))

    rendered_summary = render_names(verdict.summary, name_a="Jamie", name_b="Former partner")
    assert "Former partner owes Jamie $5" in rendered_summary
