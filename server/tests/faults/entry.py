"""The production entry, with the mail and store fakes and a cheap password hash handed in."""

from dataclasses import replace

from dev.fakes import FakeMailSender, FakePurchaseVerifier
from gavelpaw.app import create_app
from gavelpaw.auth.passwords import PasswordHasher
from gavelpaw.main import context, judge

app = create_app(
    replace(
        context,
        mail_sender=FakeMailSender(),
        purchase_verifier=FakePurchaseVerifier(),
        password_hasher=PasswordHasher(rounds=4),
    ),
    on_shutdown=judge.close,
)
