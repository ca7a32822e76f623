from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from anamel.admin_console.access import commit_action
from anamel.admin_console.forms import load_form
from anamel.admin_console.i18n import N_, _
from anamel.admin_console.navigation import NavigationEntry, Section
from anamel.features.emergency import operations
from anamel.features.emergency.schemas import PoliceSmsNumberSchema

blueprint = Blueprint("police_sms", __name__, url_prefix="/police-sms")
navigation = [NavigationEntry(N_("Police SMS"), "police_sms.show_number", Section.ADMINISTRATION)]


def _change_number(number: str | None, action: str) -> ResponseReturnValue:
    previous_number = operations.get_police_sms_number()
    operations.set_police_sms_number(number)
    notice = _("Saved. Phones update when they are next online.")
    commit_action(action, notice, number or previous_number)
    return redirect(url_for(".show_number"))


@blueprint.get("")
def show_number() -> str:
    return render_template("police_sms.html", number=operations.get_police_sms_number())


@blueprint.post("")
def set_number() -> ResponseReturnValue:
    return _change_number(
        load_form(PoliceSmsNumberSchema)["number"], N_("Set the police SMS number")
    )


@blueprint.post("/remove")
def remove_number() -> ResponseReturnValue:
    return _change_number(None, N_("Removed the police SMS number"))
