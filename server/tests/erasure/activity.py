"""Gives one user rows in every feature. Everything that the user types contains MARKER."""

import uuid

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.transactions import commit
from anamel.features.admins.operations import add_access_log_entry, create_admin
from anamel.features.bookings.call_operations import end_call
from anamel.features.bookings.offers import record_used_offers
from anamel.features.bookings.support import grant_emergency_minutes
from anamel.features.calls.models import Recording
from anamel.features.invites.models import InviteRender
from anamel.features.live_lessons.models import LiveSeat
from anamel.features.media.models import MediaKind
from anamel.features.payments.earnings import get_earnings_summary, record_payout
from anamel.features.personal_signs.models import PersonalSign, PersonalSignTake
from anamel.features.phrases.models import BoardCategory
from tests.academy.factories import CourseFactory, LessonFactory, LiveLessonFactory, QuizFactory
from tests.academy.support import attempt_quiz, buy_course, complete_lesson, submit_clip
from tests.bookings.support import (
    create_confirmed_booking,
    create_connected_call,
    get_slot_time,
    request_quote,
    run_operation,
)
from tests.media.factories import create_media
from tests.providers.factories import create_available_interpreter
from tests.signs.factories import AcceptedContributionFactory
from tests.support.factories import UserFactory

MARKER = "zubaida"


def _add_personal_data(user, client):
    client.post("/saved-items", json={"kind": "translation", "text": MARKER})
    details = {
        "fullName": MARKER,
        "bloodType": "O+",
        "allergies": [],
        "conditions": [],
        "medications": [],
        "contactName": "",
        "contactPhone": None,
        "smsTemplate": "",
    }
    client.put("/me/medical-card", json={"details": details, "updatedAtMs": 1})
    clip = create_media(user, MediaKind.CONTRIBUTION)
    AcceptedContributionFactory(user_id=user.id, media_id=clip.id)
    sign = PersonalSign(id=uuid.uuid4(), user_id=user.id, text=MARKER)
    db.session.add(sign)
    take = create_media(user, MediaKind.PERSONAL_SIGN)
    db.session.add(PersonalSignTake(user_id=user.id, personal_sign_id=sign.id, media_id=take.id))
    commit()


def _add_account_rows(user, client):
    phrase = {
        "id": str(uuid.uuid4()),
        "boardCategory": BoardCategory.CUSTOM,
        "textAr": MARKER,
        "textEn": "",
        "vowelledText": "",
        "icon": "droplet",
        "order": 0,
        "updatedAtMs": 1,
    }
    client.post("/phrases/sync", json={"phrases": [phrase], "deletedIds": [str(uuid.uuid4())]})
    source = create_media(user, MediaKind.INVITE_SOURCE)
    render = {"source_id": source.id, "start_ms": 0, "end_ms": 1000}
    db.session.add(InviteRender(user_id=user.id, updated_at=get_current_time(), **render))
    create_media(user, MediaKind.ID_DOCUMENT)
    add_access_log_entry(create_admin("admin@example.com"), "Viewed a profile", user_id=user.id)
    grant_emergency_minutes(user, 5, "Hospital stay")
    commit()


def _add_sessions(customer, client, provider, time_machine, hours_ahead):
    call = create_connected_call(client, provider, isEmergency=True)
    for participant in (customer, provider.user):
        media = create_media(participant, MediaKind.RECORDING)
        db.session.add(Recording(booking=call, media=media, started_at=get_current_time()))
    time_machine.shift(120)
    run_operation(end_call, customer, call)
    request_quote(client, provider, 15, "remote", get_slot_time(96))
    start_at = get_slot_time(hours_ahead)
    return create_confirmed_booking(client, provider, 30, "in_person", start_at=start_at)


def _add_course(learner, client, teacher, connect_socket, text):
    course = CourseFactory(teacher=teacher, price=5000)
    lesson = LessonFactory(course=course)
    buy_course(client, course)
    submit_clip(client, learner, lesson, create_media(learner, MediaKind.SUBMISSION))
    thread_id = client.get(f"/courses/{course.id}").json["enrollment"]["id"]
    for sender in (teacher, learner):
        message = {"id": uuid.uuid4(), "threadId": thread_id, "text": text}
        connect_socket(sender).emit("chat:message", message)
    return course, lesson


def _add_report(client, other_user):
    client.post("/reports", json={"userId": str(other_user.id), "reason": "other"})
    client.put(f"/blocked-users/{other_user.id}")


def create_active_user(create_client, connect_socket, time_machine):
    """Return a user who is a customer, an interpreter, a learner, a teacher and a contributor."""
    contact = {"name": MARKER, "city": MARKER, "email": f"{MARKER}@example.com"}
    profile = {"kinds": ["interpreter", "teacher"], "has_emergency_duty": True}
    user, partner = UserFactory(**contact), UserFactory()
    client, partner_client = create_client(user), create_client(partner)
    _add_personal_data(user, client)
    _add_account_rows(user, client)

    partner_profile = create_available_interpreter(user=partner, **profile)
    appointment = _add_sessions(user, client, partner_profile, time_machine, hours_ahead=48)
    appointment.address = MARKER
    record_used_offers(user, "previous@example.com")
    own_profile = create_available_interpreter(user=user, bio=MARKER, **profile)
    _add_sessions(partner, partner_client, own_profile, time_machine, hours_ahead=72)
    record_payout(user.id, get_earnings_summary(user).unpaid_amount, "Transfer 1")

    course, lesson = _add_course(user, client, partner, connect_socket, MARKER)
    quiz = QuizFactory(course=course)
    complete_lesson(client, lesson)
    attempt_quiz(client, quiz, correct_count=3)
    db.session.add(LiveSeat(lesson_id=LiveLessonFactory(course=course).id, user_id=user.id))
    _add_course(partner, partner_client, user, connect_socket, MARKER)

    _add_report(client, partner)
    _add_report(partner_client, user)
    return user
