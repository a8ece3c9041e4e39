"""What the specification says that each user has and may see, kept apart from the server's code."""

from dataclasses import dataclass, field

from tests.support.accounts import Account

NOTE_MARKER = "NOTE-MARKER"
DAILY_BALANCE = 3
MAX_BALANCE = 20
MAX_ADS_PER_DAY = 5
COFFEE_ENERGY = 5


@dataclass(eq=False)
class ExpectedUser:
    account: Account
    partner: "ExpectedUser | None" = None
    balance: int = DAILY_BALANCE
    ad_count: int = 0
    is_deleted: bool = False

    def start_day(self):
        self.balance = max(self.balance, DAILY_BALANCE)
        self.ad_count = 0

    def refund_trial(self):
        self.balance = min(self.balance + 1, MAX_BALANCE)


@dataclass(eq=False)
class ExpectedCase:
    id: str
    owner: ExpectedUser
    respondent: ExpectedUser | None
    authors_by_statement: dict[str, ExpectedUser] = field(default_factory=dict)
    is_scored: bool = False

    @property
    def title(self):
        return f"Title {self.id[:30]}"

    def build_side(self, author):
        """Return the fields of a new statement. Its text is unique, so a leak can be traced."""
        statement = f"Statement {len(self.authors_by_statement)} of {self.title}"
        self.authors_by_statement[statement] = author
        return {"statement": statement, "privateNote": NOTE_MARKER}

    def list_secrets(self, viewer):
        is_participant = viewer in (self.owner, self.respondent)
        statements = [
            statement
            for statement, author in self.authors_by_statement.items()
            if not (is_participant and self.is_scored and not author.is_deleted)
        ]
        return [NOTE_MARKER, *statements, *([] if is_participant else [self.id, self.title])]
