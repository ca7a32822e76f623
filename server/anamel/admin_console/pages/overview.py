from flask import Blueprint, render_template

from anamel.features.admins.operations import list_access_log
from anamel.features.admins.user_counts import count_users

ACTIVITY_ROW_COUNT = 8

blueprint = Blueprint("overview", __name__)


@blueprint.get("/")
def show_overview() -> str:
    log = list_access_log({"limit": ACTIVITY_ROW_COUNT})
    return render_template("overview.html", counts=count_users(), log=log)
