"""Calls the functions that the features' `erasure` modules may define.

- `delete_user_data(user_id)`: on Delete data, and first on Delete account.
- `delete_user_account(user_id)`: on Delete account.
- `release_user_contact(user, address)`: before a phone or email is replaced.
"""

from typing import Literal

from anamel.core.database import db
from anamel.core.discovery import import_feature_modules

HookName = Literal["delete_user_data", "delete_user_account", "release_user_contact"]


def run_erasure_hooks(hook_name: HookName, *arguments: object) -> None:
    for module in import_feature_modules("erasure"):
        if hook := getattr(module, hook_name, None):
            hook(*arguments)
            db.session.flush()
