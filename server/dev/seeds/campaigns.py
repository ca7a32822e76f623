from datetime import timedelta

from anamel.core.clock import get_current_time
from anamel.features.contributions.campaigns import (
    find_next_campaign,
    find_running_campaign,
    save_campaign,
)
from anamel.features.contributions.models import Campaign

CAMPAIGN_DURATION = timedelta(days=7)


def schedule_campaign(start_offset: timedelta) -> None:
    start_at = get_current_time() + start_offset
    save_campaign(
        Campaign(),
        title_ar="حملة ألف إشارة",
        title_en="A thousand signs",
        start_at=start_at,
        end_at=start_at + CAMPAIGN_DURATION,
        target_count=1000,
    )


def seed_database() -> None:
    if not (find_running_campaign() or find_next_campaign()):
        schedule_campaign(-timedelta(days=3, hours=9))
