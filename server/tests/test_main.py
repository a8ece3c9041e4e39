import os
import subprocess
import sys

import pytest

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/unused",
    "SECRET_KEY": "x" * 32,
    "PUBLIC_URL": "https://gavelpaw.example",
    "JUDGE_BASE_URL": "http://127.0.0.1:8250/v1",
    "JUDGE_MODEL": "unused",
}


def import_entry(script="", **overrides):
    return subprocess.run(
        [sys.executable, "-c", f"import sys, gavelpaw.main as main; {script}"],
        env=os.environ | ENVIRONMENT | overrides,
        capture_output=True,
        text=True,
    )


def test_production_entry_uses_no_stand_ins():
    result = import_entry(
        "print(type(main.context.judge).__name__, main.context.purchase_verifier, "
        "{'dev', 'tests'} & set(sys.modules))"
    )

    assert result.stdout == "ModelJudge None set()\n", result.stderr


@pytest.mark.parametrize(("name", "value"), [("JUDGE_BASE_URL", ""), ("SECRET_KEY", "too-short")])
def test_startup_fails_and_names_invalid_setting(name, value):
    result = import_entry(**{name: value})

    assert result.returncode != 0
    assert name.lower() in result.stderr
    assert "too-short" not in result.stderr
