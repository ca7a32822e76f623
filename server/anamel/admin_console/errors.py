"""Shows a refused POST on the page that sent it, and any other error on a page of its own."""

from http import HTTPStatus

from flask import flash, g, redirect, render_template, request
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFError

from anamel.admin_console.i18n import N_, _
from anamel.admin_console.refused_forms import store_refused_form
from anamel.admin_console.urls import get_previous_url
from anamel.core.errors import ApiError, convert_exception
from anamel.core.transactions import rollback

# The text of each error code, interpolated with the error's `details`.
ERROR_MESSAGES = {
    "admin_exists": N_("This address is already an admin."),
    "alphabet_fixed": N_("No sign can join or leave the letters category."),
    "balance_changed": N_("The balance has changed. Check the new amount first."),
    "booking_changed": N_("The booking has changed. Check it and try again."),
    "code_incorrect": N_("The code is wrong or has expired."),
    "contribution_not_reviewable": N_("This clip is no longer waiting for review."),
    "invalid_input": N_("Correct the marked field."),
    "invalid_provider_status": N_("The provider's status has changed. Check it and try again."),
    "invitation_expired": N_("The invitation has expired. Ask another admin to reset it."),
    "not_found": N_("This does not exist, or it was deleted."),
    "own_account": N_("Only another admin can change your account."),
    "payment_not_refundable": N_("This payment is already refunded."),
    "rate_limited": N_("Too many attempts. Wait a minute and try again."),
    "refund_not_failed": N_("This refund was already sent again."),
    "refund_too_large": N_("The amount is more than what is left to refund."),
    "service_unavailable": N_("The server cannot reach its data. Try again in a minute."),
    "sign_has_contributions": N_("Delete the sign's contributions first."),
    "sign_is_bundled": N_("A bundled sign cannot be deleted."),
    "sign_takeover": N_("The clip would take over the examples of another sign."),
    "sign_text_in_use": N_("Another sign already has this Arabic text."),
    "totp_incorrect": N_("The code is wrong or was already used."),
    "totp_locked": N_("Too many wrong codes. Try again in %(minute_count)d min."),
}


def _describe_error(error: ApiError) -> str:
    if error.code not in ERROR_MESSAGES:
        return _("That did not work. Go back and try again.")
    return _(ERROR_MESSAGES[error.code]) % error.details


def handle_exception(exception: Exception) -> ResponseReturnValue:
    rollback()
    error = convert_exception(exception)
    message = _describe_error(error)
    if isinstance(exception, CSRFError):
        message = _("The form has expired. Go back, reload the page and try again.")
    elif request.method == "POST" and isinstance(exception, ApiError):
        store_refused_form(error)
        flash(message, "danger")
        return redirect(get_previous_url(), HTTPStatus.SEE_OTHER)
    elif error.code == "invalid_input":
        message = _("The address of this page is not valid.")

    if error.status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        # The sidebar queries the database, which may be what failed.
        g.pop("admin_session", None)
    return render_template("error.html", status=error.status, message=message), error.status
