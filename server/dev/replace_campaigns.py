"""Replaces every campaign with one: `python -m dev.replace_campaigns --starts-in SECONDS`."""

from datetime import timedelta

import click
from sqlalchemy import delete

from anamel.core.database import db
from anamel.core.transactions import commit
from anamel.features.contributions.models import Campaign
from dev.api import app
from dev.seeds.campaigns import schedule_campaign


@click.command()
@click.option("--starts-in", "start_offset_seconds", type=int, required=True)
def replace_campaigns(start_offset_seconds: int) -> None:
    with app.app_context():
        db.session.execute(delete(Campaign))
        schedule_campaign(timedelta(seconds=start_offset_seconds))
        commit()


if __name__ == "__main__":
    replace_campaigns()
