from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.features.courses.models import (
    Course,
    CourseLevel,
    CourseTopic,
    Lesson,
    Quiz,
    QuizQuestion,
)
from anamel.features.media.models import Media, MediaKind
from anamel.features.media.operations import store_media_file
from anamel.features.signs.vocabulary import get_sign
from dev.seeds.providers import SEEDED_PROVIDERS, ProviderSeed, get_or_create_provider
from dev.sign_videos import render_sign_video

# 19:00 in the UAE.
LIVE_HOUR_UTC = 15


@dataclass(frozen=True, kw_only=True)
class CourseSeed:
    teacher: ProviderSeed
    title: str
    description: str
    level: CourseLevel
    topic: CourseTopic
    price: int
    sign_ids_by_lesson_title: dict[str, list[str]]


SEEDED_COURSES = [
    CourseSeed(
        teacher=SEEDED_PROVIDERS[2],
        title="الإشارة في العيادة",
        description="صِف ما تشعر به، وافهم الطبيب والصيدلي.",
        level=CourseLevel.INTERMEDIATE,
        topic=CourseTopic.HEALTH,
        price=4900,
        sign_ids_by_lesson_title={
            "أين الألم؟": ["karsl-116", "karsl-115", "karsl-117"],
            "في المستشفى": ["karsl-92", "karsl-497", "karsl-101"],
            "في الصيدلية": ["karsl-100", "karsl-132", "karsl-130"],
        },
    ),
    CourseSeed(
        teacher=SEEDED_PROVIDERS[1],
        title="الإشارة للعائلة",
        description="أولى الإشارات التي تحتاجها كل يوم مع أهلك.",
        level=CourseLevel.BEGINNER,
        topic=CourseTopic.FAMILY,
        price=0,
        sign_ids_by_lesson_title={
            "التحية والتعارف": ["karsl-293", "karsl-289", "karsl-290"],
            "أفراد العائلة": ["karsl-195", "karsl-196", "karsl-198"],
            "في البيت": ["karsl-299", "karsl-160", "karsl-162"],
        },
    ),
]


def _store_video(course: Course, kind: MediaKind, sign_ids: list[str]) -> Media:
    return store_media_file(course.teacher_id, kind, render_sign_video(sign_ids))


def _build_question(course: Course, position: int, sign_ids: list[str]) -> QuizQuestion:
    """Show the lesson's first sign, and offer the meanings of all its signs."""
    options = [get_sign(sign_id).text_ar for sign_id in sign_ids]
    return QuizQuestion(
        position=position,
        prompt="ما معنى هذه الإشارة؟",
        media=_store_video(course, MediaKind.QUIZ_VIDEO, sign_ids[:1]),
        options=sorted(options),
        correct_index=sorted(options).index(options[0]),
    )


def _add_course(seed: CourseSeed) -> None:
    course = Course(
        teacher_id=get_or_create_provider(seed.teacher).user_id,
        title=seed.title,
        description=seed.description,
        level=seed.level,
        topic=seed.topic,
        price=seed.price,
        published=True,
    )
    questions = []
    for position, (title, sign_ids) in enumerate(seed.sign_ids_by_lesson_title.items()):
        words = "، ".join(get_sign(sign_id).text_ar for sign_id in sign_ids)
        lesson = Lesson(
            position=position,
            title=title,
            description=f"بالترتيب: {words}.",
            duration_minutes=1,
            video=_store_video(course, MediaKind.LESSON_VIDEO, sign_ids),
            sign_ids=sign_ids,
        )
        course.lessons.append(lesson)
        questions.append(_build_question(course, position, sign_ids))

    today = get_current_time().replace(hour=LIVE_HOUR_UTC, minute=0, second=0, microsecond=0)
    live_lesson = Lesson(
        position=len(course.lessons),
        title="درس مباشر",
        description="نتدرب معاً على إشارات الدورة.",
        duration_minutes=30,
        live_at=today + timedelta(days=3),
    )
    course.lessons.append(live_lesson)
    course.quizzes.append(
        Quiz(position=len(course.lessons), title="اختبار قصير", pass_mark=70, questions=questions)
    )
    db.session.add(course)
    db.session.flush()


def seed_database() -> None:
    existing_titles = set(db.session.scalars(select(Course.title)))
    seeds = [seed for seed in SEEDED_COURSES if seed.title not in existing_titles]
    lessons = [sign_ids for seed in seeds for sign_ids in seed.sign_ids_by_lesson_title.values()]
    # Fills the video cache in parallel.
    with ThreadPoolExecutor(max_workers=3) as executor:
        list(executor.map(render_sign_video, lessons + [sign_ids[:1] for sign_ids in lessons]))
    for seed in seeds:
        _add_course(seed)
