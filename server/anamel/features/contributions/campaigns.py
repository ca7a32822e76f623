import uuid
from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import func, select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.core.realtime import SIGNED_IN_ROOM
from anamel.features.contributions.events import campaign_update_event
from anamel.features.contributions.models import Campaign, Contribution, ContributionStatus


def find_running_campaign() -> Campaign | None:
    """Return the running campaign that ends soonest."""
    now = get_current_time()
    statement = select(Campaign).where(Campaign.start_at <= now, Campaign.end_at > now)
    return db.session.scalar(statement.order_by(Campaign.end_at, Campaign.id).limit(1))


def find_next_campaign() -> Campaign | None:
    statement = select(Campaign).where(Campaign.start_at > get_current_time())
    return db.session.scalar(statement.order_by(Campaign.start_at, Campaign.end_at).limit(1))


def count_accepted_clips(campaigns: Iterable[Campaign]) -> dict[uuid.UUID, int]:
    counts = {campaign.id: 0 for campaign in campaigns}
    statement = (
        select(Contribution.campaign_id, func.count())
        .where(Contribution.campaign_id.in_(counts))
        .where(Contribution.status == ContributionStatus.ACCEPTED)
        .group_by(Contribution.campaign_id)
    )
    return counts | {row[0]: row[1] for row in db.session.execute(statement) if row[0]}


def describe_current_campaign() -> dict[str, object]:
    campaign = find_running_campaign() or find_next_campaign()
    description = campaign and {
        **vars(campaign),
        "current_count": count_accepted_clips([campaign])[campaign.id],
    }
    return {"campaign": description, "server_time": get_current_time()}


def list_campaigns(query: PageQuery) -> Page:
    return paginate(select(Campaign), query, Campaign.start_at, Campaign.id)


def save_campaign(
    campaign: Campaign,
    *,
    title_ar: str,
    title_en: str,
    start_at: datetime,
    end_at: datetime,
    target_count: int,
) -> None:
    campaign.title_ar, campaign.title_en = title_ar, title_en
    campaign.start_at, campaign.end_at = start_at, end_at
    campaign.target_count = target_count
    db.session.add(campaign)
    db.session.flush()
    campaign_update_event.emit_to_room(SIGNED_IN_ROOM, campaign)


def delete_campaign(campaign: Campaign) -> None:
    """Its contributions stay."""
    campaign_update_event.emit_to_room(SIGNED_IN_ROOM, campaign)
    db.session.delete(campaign)
