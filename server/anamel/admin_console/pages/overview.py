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
    counts = db.session.execute(
        select(
            func.count().label("users"),
            func.count().filter(User.created_at > get_current_time() - timedelta(7)).label("new"),
            func.count().filter(User.role == Role.PROVIDER).label("providers"),
        ).select_from(User)
    ).one()
    return render_template("overview.html", counts=counts, log=list_access_log({"limit": 8}))
