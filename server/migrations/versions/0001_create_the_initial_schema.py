"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "families",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("invite_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("premium_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "server_updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("lost_cursor_ranges", postgresql.TSTZMULTIRANGE(), nullable=False),
        sa.Column("member_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("child_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("former_member_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("record_count_bound", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_families")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_families_invite_code")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"], unique=False)
    op.create_table(
        "activities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("server_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("record_type", sa.Text(), nullable=True),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=True),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_activities_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activities")),
    )
    op.create_index(
        op.f("ix_activities_family_id_server_updated_at"),
        "activities",
        ["family_id", "server_updated_at"],
        unique=False,
    )
    op.create_table(
        "birthdays",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("month", sa.Integer(), nullable=False),
        sa.Column("day", sa.Integer(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("shared", sa.Boolean(), nullable=False),
        sa.Column("remind_days_before", sa.Integer(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("source_ref", sa.Text(), nullable=True),
        sa.Column("linked_user_id", sa.Uuid(), nullable=True),
        sa.Column("family_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=False),
        sa.Column("server_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("private_owner_id", sa.Uuid(), nullable=True),
        sa.Column("hidden_from_id", sa.Uuid(), nullable=True),
        sa.Column("former_viewer_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.CheckConstraint(
            "shared = (private_owner_id IS NULL)", name=op.f("ck_birthdays_unshared_is_private")
        ),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_birthdays_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_birthdays")),
    )
    op.create_index(
        op.f("ix_birthdays_family_id_server_updated_at"),
        "birthdays",
        ["family_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_birthdays_private_owner_id"),
        "birthdays",
        ["private_owner_id"],
        unique=False,
        postgresql_where=sa.text("private_owner_id IS NOT NULL"),
    )
    op.create_table(
        "calendar_feeds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("colour", sa.Text(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=False),
        sa.Column("server_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("private_owner_id", sa.Uuid(), nullable=True),
        sa.Column("hidden_from_id", sa.Uuid(), nullable=True),
        sa.Column("former_viewer_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["families.id"],
            name=op.f("fk_calendar_feeds_family_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_feeds")),
    )
    op.create_index(
        op.f("ix_calendar_feeds_family_id_server_updated_at"),
        "calendar_feeds",
        ["family_id", "server_updated_at"],
        unique=False,
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("visibility", sa.Text(), nullable=False),
        sa.Column("participant_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("repeat_until", sa.Date(), nullable=True),
        sa.Column("excluded_dates", postgresql.ARRAY(sa.Date(), dimensions=1), nullable=False),
        sa.Column("reminder_offsets", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("is_personal_override", sa.Boolean(), nullable=False),
        sa.Column("source_ref", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("repeat", sa.Text(), nullable=False),
        sa.Column("repeat_interval", sa.Integer(), nullable=False),
        sa.Column("repeat_weekdays", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=False),
        sa.Column("server_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("private_owner_id", sa.Uuid(), nullable=True),
        sa.Column("hidden_from_id", sa.Uuid(), nullable=True),
        sa.Column("former_viewer_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.CheckConstraint(
            "(visibility = 'shared') = (private_owner_id IS NULL)",
            name=op.f("ck_events_personal_is_private"),
        ),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_events_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(
        op.f("ix_events_family_id_server_updated_at"),
        "events",
        ["family_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_events_private_owner_id"),
        "events",
        ["private_owner_id"],
        unique=False,
        postgresql_where=sa.text("private_owner_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_events_series_id"),
        "events",
        ["series_id"],
        unique=False,
        postgresql_where=sa.text("series_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_events_source_ref_family_id"),
        "events",
        ["source_ref", "family_id"],
        unique=False,
        postgresql_where=sa.text("source_ref IS NOT NULL"),
    )
    op.create_table(
        "shopping_lists",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column("reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("family_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=False),
        sa.Column("server_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("private_owner_id", sa.Uuid(), nullable=True),
        sa.Column("hidden_from_id", sa.Uuid(), nullable=True),
        sa.Column("former_viewer_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["families.id"],
            name=op.f("fk_shopping_lists_family_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shopping_lists")),
    )
    op.create_index(
        op.f("ix_shopping_lists_family_id_server_updated_at"),
        "shopping_lists",
        ["family_id", "server_updated_at"],
        unique=False,
    )
    op.create_table(
        "subscriptions",
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["families.id"],
            name=op.f("fk_subscriptions_family_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("transaction_id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_family_id"), "subscriptions", ["family_id"], unique=False
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_due_time", sa.Boolean(), nullable=False),
        sa.Column("reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_by", sa.Uuid(), nullable=True),
        sa.Column("repeat_anchor_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rotation_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("predecessor_id", sa.Uuid(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("repeat", sa.Text(), nullable=False),
        sa.Column("repeat_interval", sa.Integer(), nullable=False),
        sa.Column("repeat_weekdays", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=False),
        sa.Column("server_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("private_owner_id", sa.Uuid(), nullable=True),
        sa.Column("hidden_from_id", sa.Uuid(), nullable=True),
        sa.Column("former_viewer_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_tasks_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
    )
    op.create_index(
        op.f("ix_tasks_family_id_server_updated_at"),
        "tasks",
        ["family_id", "server_updated_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Text(), nullable=True),
        sa.Column("is_child", sa.Boolean(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("colour", sa.Text(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=True),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_enabled", sa.Boolean(), nullable=False),
        sa.Column("change_alerts_enabled", sa.Boolean(), nullable=False),
        sa.Column("default_reminder_offset", sa.Integer(), nullable=True),
        sa.Column("default_visibility", sa.Text(), nullable=False),
        sa.Column("photo_version", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_users_family_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
    )
    op.create_index(op.f("ix_users_family_id"), "users", ["family_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "gift_ideas",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("birthday_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("price_estimate", sa.Double(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=False),
        sa.Column("server_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("private_owner_id", sa.Uuid(), nullable=True),
        sa.Column("hidden_from_id", sa.Uuid(), nullable=True),
        sa.Column("former_viewer_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.ForeignKeyConstraint(
            ["birthday_id"],
            ["birthdays.id"],
            name=op.f("fk_gift_ideas_birthday_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_gift_ideas_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gift_ideas")),
    )
    op.create_index(op.f("ix_gift_ideas_birthday_id"), "gift_ideas", ["birthday_id"], unique=False)
    op.create_index(
        op.f("ix_gift_ideas_family_id_server_updated_at"),
        "gift_ideas",
        ["family_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_gift_ideas_private_owner_id"),
        "gift_ideas",
        ["private_owner_id"],
        unique=False,
        postgresql_where=sa.text("private_owner_id IS NOT NULL"),
    )
    op.create_table(
        "list_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("list_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Double(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column("bought", sa.Boolean(), nullable=False),
        sa.Column("bought_by", sa.Uuid(), nullable=True),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=False),
        sa.Column("server_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("private_owner_id", sa.Uuid(), nullable=True),
        sa.Column("hidden_from_id", sa.Uuid(), nullable=True),
        sa.Column("former_viewer_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_list_items_family_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["list_id"],
            ["shopping_lists.id"],
            name=op.f("fk_list_items_list_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_list_items")),
    )
    op.create_index(
        op.f("ix_list_items_family_id_server_updated_at"),
        "list_items",
        ["family_id", "server_updated_at"],
        unique=False,
    )
    op.create_index(op.f("ix_list_items_list_id"), "list_items", ["list_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("jpeg", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_photos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_photos")),
    )


def downgrade() -> None:
    op.drop_table("photos")
    op.drop_index(op.f("ix_list_items_list_id"), table_name="list_items")
    op.drop_index(op.f("ix_list_items_family_id_server_updated_at"), table_name="list_items")
    op.drop_table("list_items")
    op.drop_index(
        op.f("ix_gift_ideas_private_owner_id"),
        table_name="gift_ideas",
        postgresql_where=sa.text("private_owner_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_gift_ideas_family_id_server_updated_at"), table_name="gift_ideas")
    op.drop_index(op.f("ix_gift_ideas_birthday_id"), table_name="gift_ideas")
    op.drop_table("gift_ideas")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_users_family_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_tasks_family_id_server_updated_at"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_index(op.f("ix_subscriptions_family_id"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(
        op.f("ix_shopping_lists_family_id_server_updated_at"), table_name="shopping_lists"
    )
    op.drop_table("shopping_lists")
    op.drop_index(
        op.f("ix_events_source_ref_family_id"),
        table_name="events",
        postgresql_where=sa.text("source_ref IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_events_series_id"),
        table_name="events",
        postgresql_where=sa.text("series_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_events_private_owner_id"),
        table_name="events",
        postgresql_where=sa.text("private_owner_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_events_family_id_server_updated_at"), table_name="events")
    op.drop_table("events")
    op.drop_index(
        op.f("ix_calendar_feeds_family_id_server_updated_at"), table_name="calendar_feeds"
    )
    op.drop_table("calendar_feeds")
    op.drop_index(
        op.f("ix_birthdays_private_owner_id"),
        table_name="birthdays",
        postgresql_where=sa.text("private_owner_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_birthdays_family_id_server_updated_at"), table_name="birthdays")
    op.drop_table("birthdays")
    op.drop_index(op.f("ix_activities_family_id_server_updated_at"), table_name="activities")
    op.drop_table("activities")
    op.drop_index(op.f("ix_sign_in_codes_email"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_counters")
    op.drop_table("families")
