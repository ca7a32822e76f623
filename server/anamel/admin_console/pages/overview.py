from datetime import timedelta

from flask import Blueprint, render_template
from sqlalchemy import func, select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.features.accounts.models import Role, User
from anamel.features.admins.operations import list_access_log

blueprint = Blueprint("overview", __name__)


@blueprint.get("/")
def show_overview() -> str:
    select_count = select(func.count()).select_from(User)
    is_new = User.created_at > get_current_time() - timedelta(days=7)
    counts = db.session.execute(
        select(
            select_count.label("users"),
            select_count.where(is_new).label("new"),
            select_count.where(User.role == Role.PROVIDER).label("providers"),
        )
    ).one()
    return render_template("overview.html", counts=counts, log=list_access_log({"limit": 8}))
