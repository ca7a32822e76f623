from dataclasses import dataclass
from typing import Any

from sqlalchemy import select

from anamel.core.database import db
from anamel.core.errors import ConflictError
from anamel.features.accounts.codes import Contact, consume_code, issue_code
from anamel.features.accounts.erasure_hooks import run_erasure_hooks
from anamel.features.accounts.models import Language, User
from anamel.features.accounts.sessions import create_session_token

_SIGN_IN_PURPOSE = "sign-in"


@dataclass(frozen=True)
class Session:
    token: str
    user: User


def find_user_by_contact(contact: Contact) -> User | None:
    return db.session.scalar(select(User).filter_by(**{contact.kind: contact.address}))


def request_sign_in_code(contact: Contact, language: Language) -> None:
    issue_code(contact, _SIGN_IN_PURPOSE, language)


def sign_in(contact: Contact, code: str, language: Language) -> Session:
    """Start a session for the owner of `contact`, creating the user on the first sign-in."""
    consume_code(contact, _SIGN_IN_PURPOSE, code)
    user = find_user_by_contact(contact) or User(**{contact.kind: contact.address})
    if user.is_being_deleted:
        raise ConflictError("account_being_deleted", f"User {user.id} awaits deletion; retry later")
    user.language = language
    db.session.add(user)
    db.session.flush()
    return Session(token=create_session_token(user), user=user)


def update_profile(user: User, changes: dict[str, Any]) -> None:
    for attribute_name, value in changes.items():
        setattr(user, attribute_name, value)


def _get_contact_change_purpose(user: User) -> str:
    return f"contact-change:{user.id}"


def request_contact_change_code(user: User, contact: Contact, language: Language) -> None:
    issue_code(contact, _get_contact_change_purpose(user), language)


def change_contact(user: User, contact: Contact, code: str) -> None:
    # The code is checked first, so that only the contact's owner learns that it has an account.
    consume_code(contact, _get_contact_change_purpose(user), code)
    if find_user_by_contact(contact) not in (None, user):
        raise ConflictError("contact_in_use", f"The {contact.kind} belongs to another account")
    previous_address = getattr(user, contact.kind)
    if previous_address not in (None, contact.address):
        run_erasure_hooks("release_user_contact", user, previous_address)
    setattr(user, contact.kind, contact.address)
