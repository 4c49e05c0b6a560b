"""Cache the JSON of records"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

TABLE_NAMES = (
    "events",
    "tasks",
    "shopping_lists",
    "list_items",
    "birthdays",
    "gift_ideas",
    "calendar_feeds",
)


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        op.add_column(table_name, sa.Column("cached_json", sa.Text(), nullable=True))


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_column(table_name, "cached_json")
