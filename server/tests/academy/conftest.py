import pytest

from tests.academy.factories import CourseFactory, EnrollmentFactory, LessonFactory
from tests.support.factories import UserFactory


@pytest.fixture
def course(app):
    return CourseFactory()


@pytest.fixture
def lesson(course):
    return LessonFactory(course=course)


@pytest.fixture
def enrollment(user, course):
    """Enrols `user`, who is signed in through `client`."""
    return EnrollmentFactory(user=user, course=course)


@pytest.fixture
def teacher_client(create_client, course):
    return create_client(course.teacher)


@pytest.fixture
def stranger_client(create_client):
    return create_client(UserFactory())
