from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from anamel.admin_console.access import record_access
from anamel.admin_console.forms import load_form
from anamel.admin_console.navigation import NavigationEntry, Section
from anamel.core.transactions import commit
from anamel.features.emergency import operations
from anamel.features.emergency.schemas import PoliceSmsNumberSchema

blueprint = Blueprint("police_sms", __name__, url_prefix="/police-sms")
navigation = [NavigationEntry("Police SMS", "police_sms.show_number", Section.ADMINISTRATION)]


def _change_number(number: str | None, action: str) -> ResponseReturnValue:
    record_access(action, number or operations.get_police_sms_number() or "")
    operations.set_police_sms_number(number)
    commit()
    flash(f"{action}. Phones update when they are next online.", "success")
    return redirect(url_for(".show_number"))


@blueprint.get("")
def show_number() -> str:
    return render_template("emergency/police_sms.html", number=operations.get_police_sms_number())


@blueprint.post("")
def set_number() -> ResponseReturnValue:
    return _change_number(load_form(PoliceSmsNumberSchema)["number"], "Set the police SMS number")


@blueprint.post("/remove")
def remove_number() -> ResponseReturnValue:
    return _change_number(None, "Removed the police SMS number")
