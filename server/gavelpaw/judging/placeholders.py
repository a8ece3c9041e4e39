"""Verdict text is a `string.Template`: names are filled in on read and never stored in it."""

from string import Template

PLACEHOLDER_A = "${name_a}"
PLACEHOLDER_B = "${name_b}"


def escape_placeholders(text: str) -> str:
    """Return a template that renders as exactly `text`."""
    return text.replace("$", "$$")


def render_names(template: str, *, name_a: str, name_b: str) -> str:
    """Substitute in one pass, so that a name which looks like a placeholder stays text."""
    return Template(template).safe_substitute(name_a=name_a, name_b=name_b)
