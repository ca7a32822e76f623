import logging
import uuid
from datetime import timedelta
from pathlib import Path

import av
from celery import shared_task
from sqlalchemy import select, update

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.tasks import enqueue_task, route_to_video_queue, schedule_periodic_task
from anamel.core.transactions import commit
from anamel.features.invites.models import InviteRender, RenderStatus
from anamel.features.invites.rendering import render_framed_video
from anamel.features.media.models import MediaKind
from anamel.features.media.operations import store_media_file
from anamel.features.media.storage import create_temporary_directory, get_media_path

logger = logging.getLogger(__name__)

PROGRESS_STEP = 0.1
STALL_TIMEOUT = timedelta(minutes=2)


def _write_video(render: InviteRender, output_path: Path) -> None:
    def store_progress(progress: float) -> None:
        if progress >= render.progress + PROGRESS_STEP:
            statement = update(InviteRender).filter_by(id=render.id)
            db.session.execute(statement.values(progress=progress, updated_at=get_current_time()))
            commit()

    render_framed_video(
        get_media_path(render.source_id),
        output_path,
        (render.source.width, render.source.height),
        render.start_ms / 1000,
        (render.end_ms - render.start_ms) / 1000,
        store_progress,
    )


@shared_task
def render_invite(render_id: str) -> None:
    select_unfinished = select(InviteRender).filter_by(
        id=uuid.UUID(render_id), status=RenderStatus.RENDERING
    )
    render = db.session.scalar(select_unfinished)
    if render is None:
        return

    with create_temporary_directory() as directory:
        output_path = Path(directory, "invite.mp4")
        try:
            _write_video(render, output_path)
            status = RenderStatus.DONE
        except (av.FFmpegError, ValueError):
            logger.warning("Invite render %s failed", render_id, exc_info=True)
            status = RenderStatus.FAILED
        # Another run may have finished it, or its user may have been deleted.
        if db.session.scalar(select_unfinished.with_for_update()) is None:
            return
        if status is RenderStatus.DONE:
            render.video = store_media_file(render.user_id, MediaKind.INVITE_VIDEO, output_path)
            render.video.expires_at = render.source.expires_at
            render.progress = 1
        render.status = status
        commit()


@shared_task
def restart_stalled_renders() -> None:
    now = get_current_time()
    statement = (
        update(InviteRender)
        .filter_by(status=RenderStatus.RENDERING)
        .where(InviteRender.updated_at < now - STALL_TIMEOUT)
        .values(updated_at=now)
        .returning(InviteRender.id)
    )
    for render_id in db.session.scalars(statement):
        enqueue_task(render_invite, str(render_id))
    commit()


route_to_video_queue(render_invite)
schedule_periodic_task(restart_stalled_renders, timedelta(minutes=1))
