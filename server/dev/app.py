from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fakes import FakeMailSender, FakePurchaseVerifier, FakePushSender
from dev.routes import create_inbox_router, state_router
from dev.sample_judge import SampleJudge
from dev.settings import DevSettings
from gavelpaw.app import create_app
from gavelpaw.auth.passwords import PasswordHasher
from gavelpaw.context import AppContext
from gavelpaw.database.engine import Database
from gavelpaw.judging.factory import create_model_judge
from gavelpaw.notifications.inbox import InboxPushSender
from gavelpaw.settings import ModelSettings

# The lowest cost that bcrypt allows: the app's tests create hundreds of accounts.
PASSWORD_HASH_ROUNDS = 4


def create_dev_app(settings: DevSettings) -> FastAPI:
    database = Database(settings)
    push_sender = FakePushSender(forward_to=InboxPushSender(database))
    mail_sender = FakeMailSender()
    model_judge = create_model_judge(ModelSettings()) if settings.judge_base_url else None
    context = AppContext(
        settings=settings,
        database=database,
        judge=model_judge or SampleJudge(delay_seconds=settings.sample_judge_delay_seconds),
        push_sender=push_sender,
        mail_sender=mail_sender,
        purchase_verifier=FakePurchaseVerifier(),
        password_hasher=PasswordHasher(rounds=PASSWORD_HASH_ROUNDS),
    )
    app = create_app(context, on_shutdown=model_judge.close if model_judge else None)
    app.include_router(create_inbox_router(push_sender=push_sender, mail_sender=mail_sender))
    app.include_router(state_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "X-Request-ID"],
    )
    return app
