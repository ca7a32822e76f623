from datetime import timedelta

import factory

from anamel.core.clock import get_current_time
from anamel.features.courses.models import Course, CourseLevel, Lesson, Quiz, QuizQuestion
from anamel.features.enrollments.models import Enrollment
from anamel.features.media.models import Media, MediaKind
from tests.providers.factories import TeacherFactory
from tests.support.factories import ModelFactory, UserFactory


class VideoRowFactory(ModelFactory):
    """A Media row without a file. It needs `owner_id`."""

    class Meta:
        model = Media

    kind = MediaKind.LESSON_VIDEO
    content_type = "video/mp4"
    width = 480
    height = 640
    duration_ms = 90_000


class CourseFactory(ModelFactory):
    class Meta:
        model = Course

    teacher = factory.LazyFunction(lambda: TeacherFactory().user)
    title = factory.Sequence(lambda index: f"Course {index}")
    level = CourseLevel.BEGINNER
    price = 0
    published = True


class CourseItemFactory(ModelFactory):
    class Meta:
        abstract = True

    course = factory.SubFactory(CourseFactory)
    position = factory.LazyAttribute(lambda item: len(item.course.lessons + item.course.quizzes))
    title = factory.Sequence(lambda index: f"Item {index}")


class LessonFactory(CourseItemFactory):
    class Meta:
        model = Lesson

    duration_minutes = 2
    video = factory.LazyAttribute(lambda lesson: VideoRowFactory(owner_id=lesson.course.teacher_id))


class LiveLessonFactory(CourseItemFactory):
    class Meta:
        model = Lesson

    duration_minutes = 30
    live_at = factory.LazyFunction(lambda: get_current_time() + timedelta(days=1))


class QuizFactory(CourseItemFactory):
    """Three questions, whose first option is right."""

    class Meta:
        model = Quiz

    pass_mark = 67
    questions = factory.LazyFunction(
        lambda: [
            QuizQuestion(position=index, prompt="?", options=["a", "b"], correct_index=0)
            for index in range(3)
        ]
    )


class EnrollmentFactory(ModelFactory):
    class Meta:
        model = Enrollment

    user = factory.SubFactory(UserFactory)
    course = factory.SubFactory(CourseFactory)
