import uuid

from sqlalchemy import select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import ApiError, InvalidInputError, NotFoundError
from anamel.core.tasks import enqueue_task
from anamel.features.accounts.models import User
from anamel.features.invites.models import InviteRender, RenderStatus
from anamel.features.invites.tasks import render_invite
from anamel.features.media.limits import DURATION_TOLERANCE_MS
from anamel.features.media.models import MediaKind
from anamel.features.media.operations import get_owned_media

MAX_INVITE_SECONDS = 60


def start_render(
    user: User, media_id: uuid.UUID, start_ms: int = 0, end_ms: int | None = None
) -> InviteRender:
    """Enqueue a render, or return the one that an identical request started."""
    source = get_owned_media(user, media_id, MediaKind.INVITE_SOURCE)
    source_duration_ms = source.duration_ms or 0
    end_ms = source_duration_ms if end_ms is None else min(end_ms, source_duration_ms)
    if end_ms <= start_ms:
        raise InvalidInputError({"startMs": [f"Must be less than the end, {end_ms}."]})
    if end_ms - start_ms > MAX_INVITE_SECONDS * 1000 + DURATION_TOLERANCE_MS:
        message = f"The range of {end_ms - start_ms} ms exceeds {MAX_INVITE_SECONDS} s"
        raise ApiError("invite_too_long", message, details={"durationMs": source_duration_ms})

    values = {
        "user_id": user.id,
        "source_id": source.id,
        "start_ms": start_ms,
        "end_ms": min(end_ms, start_ms + MAX_INVITE_SECONDS * 1000),
    }
    render = db.session.scalar(
        select(InviteRender).filter_by(**values).where(InviteRender.status != RenderStatus.FAILED)
    )
    if render is None:
        render = InviteRender(**values, updated_at=get_current_time())
        db.session.add(render)
        db.session.flush()
        enqueue_task(render_invite, str(render.id))
    return render


def get_render(user: User, render_id: uuid.UUID) -> InviteRender:
    render = db.session.scalar(select(InviteRender).filter_by(id=render_id, user_id=user.id))
    if render is None:
        raise NotFoundError("Invite render", render_id)
    return render
