"""What a module of `pages` declares beside its `blueprint`."""

import importlib
import pkgutil
from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from types import ModuleType


class Section(StrEnum):
    INTERPRETERS = "Interpreters"
    MONEY = "Money"
    COMMUNITY = "Community"
    ADMINISTRATION = "Administration"


@dataclass(frozen=True)
class NavigationEntry:
    """An item of the module's `navigation` list."""

    label: str
    endpoint: str
    section: Section
    # Counts the rows that wait for an admin, for the sidebar and the overview.
    count_pending: Callable[[], int] | None = None


@dataclass(frozen=True)
class UserLink:
    """An item of the module's `user_links` list. A user's page calls it with `user_id`."""

    label: str
    endpoint: str


@cache
def import_page_modules() -> list[ModuleType]:
    pages = importlib.import_module("anamel.admin_console.pages")
    modules = pkgutil.iter_modules(pages.__path__, f"{pages.__name__}.")
    return [importlib.import_module(module.name) for module in modules]


def list_navigation_entries() -> list[NavigationEntry]:
    entries = [entry for page in import_page_modules() for entry in getattr(page, "navigation", [])]
    return sorted(entries, key=lambda entry: list(Section).index(entry.section))


def list_user_links() -> list[UserLink]:
    return [link for page in import_page_modules() for link in getattr(page, "user_links", [])]
