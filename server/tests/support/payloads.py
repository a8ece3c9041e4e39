"""Factories for request bodies. Overrides take the API's camelCase names."""

from uuid import uuid4

PASSWORD = "correct horse battery"
TITLE = "The soaking pan"
COMPLAINT = "The pan has been soaking in the sink since Tuesday."
REPLY = "I worked late all week and meant to wash it on Friday."


def build_sign_up(**overrides):
    return {
        "email": f"{uuid4().hex}@example.com",
        "password": PASSWORD,
        "displayName": "Jamie",
        "birthYear": 1995,
        "timeZone": "UTC",
    } | overrides


def build_complaint(**overrides):
    return {
        "id": str(uuid4()),
        "mode": "remote",
        "title": TITLE,
        "statement": COMPLAINT,
    } | overrides


def build_reply(**overrides):
    return {"statement": REPLY} | overrides


def build_one_phone_case(**overrides):
    sides = [{"name": "Sam", "statement": COMPLAINT}, {"name": "Alex", "statement": REPLY}]
    return {"id": str(uuid4()), "mode": "onePhone", "title": TITLE, "sides": sides} | overrides
