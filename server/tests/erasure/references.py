from anamel.core.database import db
from anamel.core.discovery import import_feature_modules

import_feature_modules("models")


def list_foreign_keys(*table_names):
    """Return the foreign keys that refer to any of `table_names`."""
    return [
        key
        for table in db.metadata.tables.values()
        for key in table.foreign_keys
        if key.column.table.name in table_names
    ]
