from typing import Any

from flask_smorest import Blueprint

from anamel.core.access import allow_anonymous
from anamel.core.config import get_config
from anamel.core.extensions import limiter
from anamel.core.transactions import commit
from anamel.features.accounts import operations
from anamel.features.accounts.access import get_current_session_id, get_current_user, require_user
from anamel.features.accounts.codes import RESEND_DELAY, Contact
from anamel.features.accounts.models import User
from anamel.features.accounts.schemas import (
    CodeDeliverySchema,
    CodeRequestSchema,
    CodeVerificationSchema,
    ProfileUpdateSchema,
    SessionSchema,
    SignInMethodsSchema,
    UserSchema,
)
from anamel.features.accounts.sessions import revoke_session
from anamel.integrations.registry import get_integrations

blueprint = Blueprint("accounts", __name__)

limit_code_requests = limiter.limit(lambda: get_config().sign_in_rate_limit)

_CODE_DELIVERY = {"resend_delay_seconds": RESEND_DELAY.seconds}


def _read_contact(body: dict[str, Any]) -> Contact:
    return Contact("phone", body["phone"]) if "phone" in body else Contact("email", body["email"])


@blueprint.get("/auth/methods")
@allow_anonymous
@blueprint.response(200, SignInMethodsSchema)
def get_sign_in_methods() -> dict[str, bool]:
    """Tell whether sign-in by phone is available. Email always is."""
    return {"phone": get_integrations().sms_sender is not None}


@blueprint.post("/auth/request-code")
@allow_anonymous
@limit_code_requests
@blueprint.arguments(CodeRequestSchema)
@blueprint.response(202, CodeDeliverySchema)
def request_sign_in_code(body: dict[str, Any]) -> dict[str, int]:
    """Send a six-digit code. The response is the same for known and unknown contacts."""
    operations.request_sign_in_code(_read_contact(body), body["language"])
    commit()
    return _CODE_DELIVERY


@blueprint.post("/auth/verify")
@allow_anonymous
@limit_code_requests
@blueprint.arguments(CodeVerificationSchema)
@blueprint.response(200, SessionSchema)
def verify_sign_in_code(body: dict[str, Any]) -> operations.Session:
    """Exchange a code for a session token."""
    session = operations.sign_in(_read_contact(body), body["code"], body["language"])
    commit()
    return session


@blueprint.post("/auth/sign-out")
@require_user
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the request's token and close its sockets."""
    revoke_session(get_current_session_id())
    commit()


@blueprint.get("/me")
@require_user
@blueprint.response(200, UserSchema)
def get_profile() -> User:
    return get_current_user()


@blueprint.patch("/me")
@require_user
@blueprint.arguments(ProfileUpdateSchema)
@blueprint.response(200, UserSchema)
def update_profile(changes: dict[str, Any]) -> User:
    operations.update_profile(get_current_user(), changes)
    commit()
    return get_current_user()


@blueprint.post("/me/contact/request-code")
@require_user
@limit_code_requests
@blueprint.arguments(CodeRequestSchema)
@blueprint.response(202, CodeDeliverySchema)
def request_contact_change_code(body: dict[str, Any]) -> dict[str, int]:
    """Send a code to the new phone or email."""
    contact = _read_contact(body)
    operations.request_contact_change_code(get_current_user(), contact, body["language"])
    commit()
    return _CODE_DELIVERY


@blueprint.post("/me/contact/verify")
@require_user
@limit_code_requests
@blueprint.arguments(CodeVerificationSchema)
@blueprint.response(200, UserSchema)
def change_contact(body: dict[str, Any]) -> User:
    """Replace the user's phone or email with the one that received the code."""
    operations.change_contact(get_current_user(), _read_contact(body), body["code"])
    commit()
    return get_current_user()
