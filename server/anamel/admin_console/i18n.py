"""Translates the console. Messages are written in English; `translations/ar.po` has the Arabic."""

import io
from functools import cache
from gettext import GNUTranslations, NullTranslations
from pathlib import Path

from babel import negotiate_locale
from babel.messages.catalog import Catalog
from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from flask import Flask, g, request

from anamel.features.accounts.models import Language

LANGUAGE_COOKIE_NAME = "anamel-console-language"
SOURCE_LANGUAGE = Language.ENGLISH


def read_catalog(language: Language) -> Catalog:
    with (Path(__file__).parent / "translations" / f"{language}.po").open("rb") as file:
        return read_po(file, abort_invalid=True)


@cache
def _compile_translations(language: Language) -> NullTranslations:
    if language is SOURCE_LANGUAGE:
        return NullTranslations()
    compiled = io.BytesIO()
    write_mo(compiled, read_catalog(language))
    compiled.seek(0)
    return GNUTranslations(compiled)


def get_language() -> Language:
    """Return the language that the admin chose, or else the browser's."""
    if "language" not in g:
        codes = [request.cookies.get(LANGUAGE_COOKIE_NAME, ""), *request.accept_languages.values()]
        code = negotiate_locale(map(str.lower, codes), list(Language), sep="-")
        g.language = Language(code or SOURCE_LANGUAGE)
    language: Language = g.language
    return language


def get_translations() -> NullTranslations:
    return _compile_translations(get_language())


def _(message: str) -> str:
    return get_translations().gettext(message)


def N_(message: str) -> str:  # noqa: N802
    """Mark `message` for the catalogue. It is stored in English and translated when shown."""
    return message


def install_translations(app: Flask) -> None:
    app.jinja_env.add_extension("jinja2.ext.i18n")
    app.jinja_env.install_gettext_callables(  # type: ignore[attr-defined]
        gettext=_,
        ngettext=lambda *arguments: get_translations().ngettext(*arguments),
        newstyle=True,
    )
    app.add_template_global(get_language)
