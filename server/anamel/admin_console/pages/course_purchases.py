import uuid

from flask import Blueprint, redirect, render_template
from flask.typing import ResponseReturnValue

from anamel.admin_console.access import commit_action
from anamel.admin_console.forms import SearchQuerySchema, get_page_query, load_query
from anamel.admin_console.i18n import N_, _
from anamel.admin_console.navigation import NavigationEntry, Section, UserLink
from anamel.admin_console.urls import get_previous_url
from anamel.core.database import db
from anamel.features.academy import support
from anamel.features.accounts.models import User
from anamel.features.admins.user_search import search_users

blueprint = Blueprint("course_purchases", __name__, url_prefix="/course-purchases")
navigation = [NavigationEntry(N_("Course purchases"), "course_purchases.find_buyer", Section.MONEY)]
user_links = [UserLink(N_("Course purchases"), "course_purchases.list_purchases")]


@blueprint.get("")
def find_buyer() -> str:
    search_text = load_query(SearchQuerySchema).get("search")
    page = search_users(get_page_query(), search_text) if search_text else None
    return render_template("course_purchases/search.html", page=page)


@blueprint.get("/<uuid:user_id>")
def list_purchases(user_id: uuid.UUID) -> str:
    user = db.get_or_404(User, user_id)
    page = support.list_course_payments(user.id, get_page_query())
    return render_template("course_purchases/list.html", user=user, page=page)


@blueprint.post("/payments/<uuid:payment_id>/refund")
def refund_purchase(payment_id: uuid.UUID) -> ResponseReturnValue:
    payment = support.refund_course_payment(payment_id)
    notice = _("The refund is on its way.")
    commit_action(N_("Refunded a course"), notice, payment.id, payment.user_id)
    return redirect(get_previous_url())
