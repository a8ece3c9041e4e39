"""Positional labels, which are all that the model knows the two people by."""

import re

from gavelpaw.judging.name_mentions import find_name_mentions
from gavelpaw.judging.placeholders import PLACEHOLDER_A, PLACEHOLDER_B, escape_placeholders
from gavelpaw.judging.unicode_text import fold_text

FIRST_PARTY_LABEL = "[PARTY_1]"
SECOND_PARTY_LABEL = "[PARTY_2]"

# Also matches the variants that models write: "[Party 1]", "PARTY_1" and "Party 1".
_LABEL = re.compile(r"(?i:\[party[_ ]?[12]\]|party_[12])|(?:Party|PARTY) [12](?![0-9])")
_TYPED_LABEL_REPLACEMENT = "[?]"


def replace_names_with_labels(
    text: str, *, author_name: str, partner_name: str, is_author_first: bool
) -> str:
    """Return user text in which every label stands for a name, and none was typed."""
    text = _LABEL.sub(_TYPED_LABEL_REPLACEMENT, fold_text(text))
    mentions = find_name_mentions(text, author_name=author_name, partner_name=partner_name)
    for mention in reversed(mentions):
        label = FIRST_PARTY_LABEL if mention.is_author == is_author_first else SECOND_PARTY_LABEL
        text = text[: mention.start] + label + text[mention.end :]
    return text


def replace_labels_with_placeholders(model_text: str) -> str:
    """Turn model text, in which side A is the first party, into a template for `render_names`."""
    return _LABEL.sub(
        lambda match: PLACEHOLDER_A if "1" in match[0] else PLACEHOLDER_B,
        escape_placeholders(model_text),
    )
