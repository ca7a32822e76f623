"""Walks the schema, so that a new table cannot block or outlive a user's deletion."""

import re

from sqlalchemy import PrimaryKeyConstraint, UniqueConstraint

from anamel.core.database import db
from tests.erasure.references import list_foreign_keys

PERSON_COLUMN_PATTERN = re.compile(
    r"(user|owner|provider|teacher|learner|sender|recipient|author|actor|payee)_id$"
)


def list_cascading_tables():
    names = {"users"}
    while True:
        keys = list_foreign_keys(*names)
        new_names = {key.parent.table.name for key in keys if key.ondelete == "CASCADE"} - names
        if not new_names:
            return names
        names |= new_names


def has_deletion_rule(key):
    return key.ondelete == "CASCADE" or (key.ondelete == "SET NULL" and key.parent.nullable)


def is_indexed(column):
    unique_types = (PrimaryKeyConstraint, UniqueConstraint)
    constraints = [item for item in column.table.constraints if isinstance(item, unique_types)]
    return any(item.columns[0] is column for item in [*column.table.indexes, *constraints])


def test_every_reference_to_a_user_or_their_rows_has_a_deletion_rule():
    keys = list_foreign_keys(*list_cascading_tables())

    assert [str(key.parent) for key in keys if not has_deletion_rule(key)] == []


def test_every_column_that_names_a_person_is_a_foreign_key():
    columns = [column for table in db.metadata.tables.values() for column in table.columns]
    person_columns = [column for column in columns if PERSON_COLUMN_PATTERN.search(column.name)]

    assert [str(column) for column in person_columns if not column.foreign_keys] == []


def test_every_reference_to_a_user_is_indexed():
    keys = list_foreign_keys("users")

    assert [str(key.parent) for key in keys if not is_indexed(key.parent)] == []
