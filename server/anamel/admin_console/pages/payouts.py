import uuid

from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from marshmallow import fields

from anamel.admin_console.access import commit_action
from anamel.admin_console.forms import (
    get_page_query,
    load_form,
)
from anamel.admin_console.i18n import N_, _
from anamel.admin_console.navigation import NavigationEntry, Section, UserLink
from anamel.core.database import db
from anamel.core.schemas import RequestSchema, TextField
from anamel.features.accounts.models import User
from anamel.features.payments import earnings

blueprint = Blueprint("payouts", __name__, url_prefix="/payouts")
navigation = [NavigationEntry(N_("Payouts"), "payouts.list_balances", Section.MONEY)]
user_links = [UserLink(N_("Earnings and payouts"), "payouts.show_balance", is_for_providers=True)]


class PayoutFormSchema(RequestSchema):
    expected_amount = fields.Integer(required=True)
    reference = TextField(max_length=100, required=True)


@blueprint.get("")
def list_balances() -> str:
    page = earnings.list_unpaid_providers(get_page_query())
    balances = earnings.get_balances([provider.id for provider in page.items])
    return render_template("payouts/list.html", page=page, balances=balances)


@blueprint.get("/<uuid:user_id>")
def show_balance(user_id: uuid.UUID) -> str:
    provider = db.get_or_404(User, user_id)
    return render_template(
        "payouts/detail.html",
        provider=provider,
        balance=earnings.get_balances([user_id])[user_id],
        page=earnings.list_earnings(provider, get_page_query()),
        payouts=earnings.list_payouts(provider, {}).items,
    )


@blueprint.post("/<uuid:user_id>")
def record_payout(user_id: uuid.UUID) -> ResponseReturnValue:
    payout = earnings.record_payout(user_id, **load_form(PayoutFormSchema))
    commit_action(N_("Recorded a payout"), _("The payout is recorded."), payout.id, user_id)
    return redirect(url_for(".show_balance", user_id=user_id))
