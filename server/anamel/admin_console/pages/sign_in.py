import segno
from flask import Blueprint, flash, redirect, render_template, session, url_for
from flask.typing import ResponseReturnValue

from anamel.admin_console.access import (
    SESSION_TOKEN_KEY,
    find_browser_session,
    get_current_admin_session,
)
from anamel.admin_console.forms import (
    EmailFormSchema,
    load_form,
)
from anamel.admin_console.i18n import _, get_language
from anamel.core.access import allow_anonymous
from anamel.core.config import get_config
from anamel.core.extensions import limiter
from anamel.core.schemas import RequestSchema
from anamel.core.transactions import commit
from anamel.features.accounts.schemas import CodeField
from anamel.features.admins import sign_in
from anamel.features.admins.sessions import revoke_admin_session

blueprint = Blueprint("sign_in", __name__)

limit_attempts = limiter.limit(lambda: get_config().sign_in_rate_limit)


class CodeFormSchema(RequestSchema):
    code = CodeField(required=True)


def _replace_session(token: str) -> None:
    session.clear()
    session[SESSION_TOKEN_KEY] = token


def _restart_sign_in() -> ResponseReturnValue:
    flash(_("The sign-in has expired. Start again."), "danger")
    return redirect(url_for(".show_email_form"))


@blueprint.get("/sign-in")
@allow_anonymous
def show_email_form() -> str:
    return render_template("sign_in/email.html")


@blueprint.post("/sign-in")
@allow_anonymous
@limit_attempts
def request_email_code() -> ResponseReturnValue:
    session["email"] = load_form(EmailFormSchema)["email"]
    sign_in.request_email_code(session["email"], get_language())
    commit()
    return redirect(url_for(".show_code_form"))


@blueprint.get("/sign-in/code")
@allow_anonymous
def show_code_form() -> ResponseReturnValue:
    if "email" not in session:
        return _restart_sign_in()
    return render_template("sign_in/code.html", email=session["email"])


@blueprint.post("/sign-in/code")
@allow_anonymous
@limit_attempts
def verify_email_code() -> ResponseReturnValue:
    if "email" not in session:
        return _restart_sign_in()
    token = sign_in.verify_email_code(session["email"], load_form(CodeFormSchema)["code"])
    commit()
    _replace_session(token)
    return redirect(url_for(".show_totp_form"))


@blueprint.get("/sign-in/authenticator")
@allow_anonymous
def show_totp_form() -> ResponseReturnValue:
    admin_session = find_browser_session()
    if admin_session is None:
        return _restart_sign_in()
    enrollment = None
    if admin_session.admin.enrollment_deadline:
        totp = sign_in.create_totp(admin_session.admin)
        qr_code = segno.make_qr(totp.provisioning_uri())
        enrollment = {"secret": totp.secret, "image": qr_code.svg_data_uri(scale=4, light="#fff")}
    return render_template("sign_in/totp.html", enrollment=enrollment)


@blueprint.post("/sign-in/authenticator")
@allow_anonymous
@limit_attempts
def verify_totp() -> ResponseReturnValue:
    admin_session = find_browser_session()
    if admin_session is None:
        return _restart_sign_in()
    token = sign_in.verify_totp(admin_session, load_form(CodeFormSchema)["code"])
    commit()
    _replace_session(token)
    return redirect(url_for("overview.show_overview"))


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    revoke_admin_session(get_current_admin_session())
    commit()
    session.clear()
    return redirect(url_for(".show_email_form"))
