"""Create the schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)
ENUM = sa.String(32)


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("password_hash", sa.Text, nullable=False),
        sa.Column("display_name", sa.Text, nullable=False),
        sa.Column("birth_year", sa.Integer, nullable=False),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("push_enabled", sa.Boolean, nullable=False, server_default="true"),
        sa.Column("couple_id", sa.Uuid, index=True),
        sa.Column("one_phone_case_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "couples",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_a_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("user_b_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("is_active", sa.Boolean, nullable=False),
        sa.Column("linked_at", TIMESTAMP, nullable=False),
        sa.Column("case_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("revision", sa.Integer, nullable=False, server_default="0"),
        sa.CheckConstraint("user_a_id < user_b_id", name="members_ordered"),
        sa.UniqueConstraint("user_a_id", "user_b_id"),
    )
    op.create_foreign_key("fk_users_couple_id", "users", "couples", ["couple_id"], ["id"])
    op.create_table(
        "link_codes",
        sa.Column("code", sa.Text, primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("is_used", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("generation", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
    )
    op.create_table(
        "energy_wallets",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("balance", sa.Integer, nullable=False),
        sa.Column("daily_grant_date", sa.Date, nullable=False),
        sa.Column("ad_count", sa.Integer, nullable=False, server_default="0"),
        sa.CheckConstraint("balance BETWEEN 0 AND 20", name="balance_in_range"),
    )
    op.create_table(
        "ad_rewards",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("reward_id", sa.Uuid, primary_key=True),
        sa.Column("created_at", TIMESTAMP, nullable=False, index=True),
    )
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("product_id", sa.Text, nullable=False),
        sa.Column("store_transaction_id", sa.Text, nullable=False, unique=True),
        sa.Column("energy_added", sa.Integer, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "cases",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("mode", ENUM, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("couple_id", sa.Uuid, sa.ForeignKey("couples.id")),
        sa.Column("owner_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column(
            "respondent_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("number", sa.Integer, nullable=False),
        sa.Column("revision", sa.Integer, nullable=False, server_default="0"),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("name_a", sa.Text, nullable=False),
        sa.Column("name_b", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("replied_at", TIMESTAMP),
        sa.Column("judged_at", TIMESTAMP),
        sa.Column("expires_at", TIMESTAMP),
        sa.Column("withdrawal_reason", ENUM),
        sa.Column("is_ready_a", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("is_ready_b", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("reminder_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("reminded_at", TIMESTAMP),
        sa.Column("queued_at", TIMESTAMP),
        sa.Column("lease_expires_at", TIMESTAMP),
        sa.Column("attempt_number", sa.Integer, nullable=False, server_default="0"),
        sa.Column("claim_count", sa.Integer, nullable=False, server_default="0"),
        sa.CheckConstraint(
            "(mode = 'remote') = (couple_id IS NOT NULL)", name="couple_matches_mode"
        ),
        sa.Index(
            "ix_cases_couple_id_status",
            "couple_id",
            "status",
            postgresql_include=[
                "id",
                "owner_id",
                "judged_at",
                "number",
                "is_ready_a",
                "is_ready_b",
            ],
        ),
        sa.Index(
            "ix_cases_expires_at", "expires_at", postgresql_where=sa.text("expires_at IS NOT NULL")
        ),
        sa.Index("ix_cases_queue", "queued_at", postgresql_where=sa.text("status = 'judging'")),
        sa.Index(
            "uq_cases_awaiting_reply",
            "couple_id",
            unique=True,
            postgresql_where=sa.text("status = 'awaitingReply'"),
        ),
    )
    op.create_table(
        "case_participants",
        sa.Column(
            "case_id", sa.Uuid, sa.ForeignKey("cases.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("side", ENUM, nullable=False),
        sa.Column("case_created_at", TIMESTAMP, nullable=False),
        sa.Column("is_open", sa.Boolean, nullable=False, server_default="true"),
        sa.Column("revision", sa.Integer, nullable=False, server_default="0"),
        sa.Index("ix_case_participants_history", "user_id", "case_created_at", "case_id"),
        sa.Index(
            "ix_case_participants_open",
            "user_id",
            "case_created_at",
            "case_id",
            postgresql_where=sa.text("is_open"),
        ),
    )
    op.create_table(
        "statements",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "case_id", sa.Uuid, sa.ForeignKey("cases.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("side", ENUM, nullable=False),
        sa.Column("author_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), index=True),
        sa.Column("public_text", sa.Text, nullable=False),
        sa.Column("private_note", sa.Text),
        sa.Column("submitted_at", TIMESTAMP, nullable=False),
        sa.UniqueConstraint("case_id", "side"),
    )
    op.create_table(
        "verdicts",
        sa.Column(
            "case_id", sa.Uuid, sa.ForeignKey("cases.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("is_scored", sa.Boolean, nullable=False),
        sa.Column("fault_a", sa.Integer, nullable=False),
        sa.Column("fault_b", sa.Integer, nullable=False),
        sa.Column("summary", sa.Text, nullable=False),
        sa.Column("hurt_a", sa.Text),
        sa.Column("hurt_b", sa.Text),
        sa.Column("advice_a", sa.Text),
        sa.Column("advice_b", sa.Text),
        sa.Column("joint_action", sa.Text),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.CheckConstraint(
            "fault_a BETWEEN 0 AND 100 AND fault_a + fault_b = 100", name="faults_sum_to_100"
        ),
        sa.Index(
            "ix_verdicts_faults", "case_id", postgresql_include=["is_scored", "fault_a", "fault_b"]
        ),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("case_id", sa.Uuid, sa.ForeignKey("cases.id", ondelete="SET NULL")),
        sa.Column(
            "reporter_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("partner_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), index=True),
        sa.Column("reason", ENUM, nullable=False),
        sa.Column("verdict", sa.JSON, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False, index=True),
        sa.UniqueConstraint("case_id", "reporter_id"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("case_id", sa.Uuid, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False, index=True),
        sa.Index("ix_notifications_user_id_created_at", "user_id", "created_at"),
    )


def downgrade() -> None:
    op.drop_constraint("fk_users_couple_id", "users")
    op.drop_table("notifications")
    op.drop_table("reports")
    op.drop_table("verdicts")
    op.drop_table("statements")
    op.drop_table("case_participants")
    op.drop_table("cases")
    op.drop_table("purchases")
    op.drop_table("ad_rewards")
    op.drop_table("energy_wallets")
    op.drop_table("rate_limit_counters")
    op.drop_table("sign_in_codes")
    op.drop_table("auth_sessions")
    op.drop_table("link_codes")
    op.drop_table("couples")
    op.drop_table("users")
