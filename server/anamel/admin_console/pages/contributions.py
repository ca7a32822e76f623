import uuid

from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from marshmallow import fields

from anamel.admin_console.access import commit_action, record_view
from anamel.admin_console.forms import (
    get_page_query,
    load_form,
    load_query,
)
from anamel.admin_console.i18n import N_, _
from anamel.admin_console.navigation import NavigationEntry, Section, UserLink, WorkQueue
from anamel.core.database import db
from anamel.core.schemas import RequestSchema, TextField
from anamel.features.contributions import review
from anamel.features.contributions.examples import count_examples
from anamel.features.contributions.models import ContributionStatus, RejectionReason
from anamel.features.media.models import Media
from anamel.features.media.urls import create_media_url, create_poster_url
from anamel.features.signs.vocabulary import load_signs

blueprint = Blueprint("contributions", __name__, url_prefix="/contributions")
navigation = [
    NavigationEntry(
        N_("Contributions"),
        "contributions.list_contributions",
        Section.COMMUNITY,
        WorkQueue(N_("Clips to review"), review.count_awaiting_review),
    )
]
user_links = [UserLink(N_("Contributions"), "contributions.list_contributions")]

STATUS_LABELS = {
    ContributionStatus.UPLOADED: N_("To review"),
    ContributionStatus.ACCEPTED: N_("Accepted"),
    ContributionStatus.REJECTED: N_("Rejected"),
    ContributionStatus.PROCESSING: N_("Processing"),
}


class ContributionFilterSchema(RequestSchema):
    status = fields.Enum(
        ContributionStatus, by_value=True, load_default=ContributionStatus.UPLOADED
    )
    sign_id = TextField(max_length=100)
    user_id = fields.UUID()


class RejectionFormSchema(RequestSchema):
    reason = fields.Enum(RejectionReason, by_value=True, required=True)


@blueprint.get("")
def list_contributions() -> str:
    filters = load_query(ContributionFilterSchema)
    return render_template(
        "contributions/list.html",
        page=review.list_contributions(get_page_query(), **filters),
        filters=filters,
        signs=load_signs(),
        status_labels=STATUS_LABELS,
    )


@blueprint.get("/<uuid:contribution_id>")
def show_contribution(contribution_id: uuid.UUID) -> str:
    contribution = review.get_contribution(contribution_id)
    media = db.session.get(Media, contribution.media_id) if contribution.media_id else None
    is_reviewable = contribution.status is ContributionStatus.UPLOADED
    record_view(N_("Viewed a contribution"), contribution.id, contribution.user_id)
    return render_template(
        "contributions/detail.html",
        contribution=contribution,
        signs=load_signs(),
        example_count=count_examples([contribution.sign_id])[contribution.sign_id],
        video_url=media and create_media_url(media),
        poster_url=media and create_poster_url(media),
        is_reviewable=is_reviewable,
        candidates=review.rank_contribution(contribution) if is_reviewable else [],
        takeovers=review.find_takeovers(contribution) if is_reviewable else [],
        reasons=RejectionReason,
        status_labels=STATUS_LABELS,
    )


def _redirect_to_next_contribution() -> ResponseReturnValue:
    queue = review.list_contributions({"limit": 1}, status=ContributionStatus.UPLOADED).items
    if queue:
        return redirect(url_for(".show_contribution", contribution_id=queue[0].id))
    return redirect(url_for(".list_contributions"))


@blueprint.post("/<uuid:contribution_id>/accept")
def accept_contribution(contribution_id: uuid.UUID) -> ResponseReturnValue:
    review.accept_contribution(contribution_id)
    commit_action(
        N_("Accepted a contribution"),
        _("The clip is accepted. Translate uses it within a minute."),
        contribution_id,
    )
    return _redirect_to_next_contribution()


@blueprint.post("/<uuid:contribution_id>/reject")
def reject_contribution(contribution_id: uuid.UUID) -> ResponseReturnValue:
    review.reject_contribution(contribution_id, **load_form(RejectionFormSchema))
    commit_action(
        N_("Rejected a contribution"),
        _("The clip is rejected and its video deleted."),
        contribution_id,
    )
    return _redirect_to_next_contribution()


@blueprint.post("/<uuid:contribution_id>/delete")
def delete_contribution(contribution_id: uuid.UUID) -> ResponseReturnValue:
    review.delete_contribution(contribution_id)
    commit_action(
        N_("Deleted a contribution"),
        _("The clip is deleted. Translate forgets it within a minute."),
        contribution_id,
    )
    return redirect(url_for(".list_contributions", status=ContributionStatus.ACCEPTED))
