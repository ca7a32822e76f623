import factory

from anamel.core.text import normalize_search_text
from anamel.core.transactions import commit
from anamel.features.accounts.models import Role
from anamel.features.providers.models import (
    MINUTES_PER_DAY,
    ProviderProfile,
    ProviderStatus,
    Service,
    ServiceType,
    WeeklyHours,
)
from anamel.features.providers.presence import record_heartbeat
from tests.support.factories import ModelFactory, UserFactory


class ProviderFactory(ModelFactory):
    """An approved interpreter without services. The trait `works_all_week` fills the hours."""

    class Meta:
        model = ProviderProfile

    class Params:
        works_all_week = factory.Trait(
            weekly_hours=factory.LazyFunction(
                lambda: [
                    WeeklyHours(weekday=weekday, start_minute=0, end_minute=MINUTES_PER_DAY)
                    for weekday in range(7)
                ]
            )
        )

    user = factory.SubFactory(UserFactory, role=Role.PROVIDER)
    search_name = factory.LazyAttribute(lambda profile: normalize_search_text(profile.user.name))
    status = ProviderStatus.APPROVED
    kinds = factory.List(["interpreter"])
    bio = "Medical interpreter"
    sign_languages = factory.List(["emirati"])
    spoken_languages = factory.List(["ar"])


class TeacherFactory(ProviderFactory):
    kinds = factory.List(["teacher"])


class ServiceFactory(ModelFactory):
    class Meta:
        model = Service

    provider = factory.SubFactory(ProviderFactory)
    type = ServiceType.INSTANT
    rate_per_minute = 200
    min_minutes = 15


def create_available_interpreter(rate=200, **attributes):
    """Return an available interpreter who works all week and offers every service at `rate`."""
    provider = ProviderFactory(**{"is_switched_on": True, "works_all_week": True, **attributes})
    for service_type in ServiceType:
        ServiceFactory(provider=provider, type=service_type, rate_per_minute=rate)
    record_heartbeat(provider)
    commit()
    return provider
