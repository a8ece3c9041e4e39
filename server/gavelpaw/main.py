"""Production entry: `uvicorn gavelpaw.main:app`."""

from gavelpaw.app import create_app
from gavelpaw.context import AppContext
from gavelpaw.database.engine import Database
from gavelpaw.judging.factory import create_model_judge
from gavelpaw.mail.smtp import create_mail_sender
from gavelpaw.notifications.inbox import InboxPushSender
from gavelpaw.operations.garbage_collection import configure_garbage_collector
from gavelpaw.operations.logs import configure_logging
from gavelpaw.settings import ModelSettings, Settings

configure_logging()
settings = Settings()
database = Database(settings)
judge = create_model_judge(ModelSettings())
context = AppContext(
    settings=settings,
    database=database,
    judge=judge,
    push_sender=InboxPushSender(database),
    mail_sender=create_mail_sender(settings),
    purchase_verifier=None,
)
app = create_app(context, on_shutdown=judge.close)
configure_garbage_collector()
