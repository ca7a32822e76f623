"""What a module of `pages` declares beside its `blueprint`."""

import importlib
import pkgutil
from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from types import ModuleType

from flask import g

from anamel.admin_console.i18n import N_


class Section(StrEnum):
    INTERPRETERS = N_("Interpreters")
    MONEY = N_("Money")
    COMMUNITY = N_("Community")
    ADMINISTRATION = N_("Administration")


@dataclass(frozen=True)
class WorkQueue:
    """The rows of a page that wait for an admin, counted in the sidebar and the overview."""

    label: str
    count_rows: Callable[[], int]


@dataclass(frozen=True)
class NavigationEntry:
    """An item of the module's `navigation` list."""

    label: str
    endpoint: str
    section: Section
    queue: WorkQueue | None = None


@dataclass(frozen=True)
class UserLink:
    """An item of the module's `user_links` list. A user's page calls it with `user_id`."""

    label: str
    endpoint: str
    is_for_providers: bool = False


@cache
def import_page_modules() -> list[ModuleType]:
    pages = importlib.import_module("anamel.admin_console.pages")
    modules = pkgutil.iter_modules(pages.__path__, f"{pages.__name__}.")
    return [importlib.import_module(module.name) for module in modules]


def list_navigation_entries() -> list[NavigationEntry]:
    entries = [entry for page in import_page_modules() for entry in getattr(page, "navigation", [])]
    return sorted(entries, key=lambda entry: list(Section).index(entry.section))


def count_pending_rows() -> dict[str, int]:
    """Return the length of each entry's queue by endpoint, queried once per request."""
    if "pending_counts" not in g:
        g.pending_counts = {
            entry.endpoint: entry.queue.count_rows()
            for entry in list_navigation_entries()
            if entry.queue
        }
    counts: dict[str, int] = g.pending_counts
    return counts


def list_user_links() -> list[UserLink]:
    return [link for page in import_page_modules() for link in getattr(page, "user_links", [])]
