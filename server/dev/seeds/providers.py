from dataclasses import dataclass, field

from anamel.core.database import db
from anamel.core.text import normalize_search_text
from anamel.features.accounts.models import Role
from anamel.features.providers.models import (
    Gender,
    ProviderProfile,
    ProviderStatus,
    Service,
    ServiceType,
    WeeklyHours,
)
from anamel.features.providers.profiles import find_provider
from dev.seeds.accounts import get_or_create_user


@dataclass(frozen=True, kw_only=True)
class ProviderSeed:
    email: str
    name: str
    bio: str = "خبرة في الترجمة في المستشفيات والدوائر الحكومية."
    kinds: list[str] = field(default_factory=lambda: ["interpreter"])
    sign_languages: list[str] = field(default_factory=lambda: ["emirati"])
    spoken_languages: list[str] = field(default_factory=lambda: ["ar"])
    gender: str | None = None
    # The rate of every service; None creates no service.
    rate: int | None = 200
    rating_sum: int = 0
    rating_count: int = 0
    has_emergency_duty: bool = False
    accepts_automatically: bool = False
    start_minute: int = 8 * 60
    end_minute: int = 20 * 60


SEEDED_PROVIDERS = [
    ProviderSeed(
        email="noura@example.com",
        name="نورة السويدي",
        gender="female",
        rating_sum=627,
        rating_count=128,
        has_emergency_duty=True,
        accepts_automatically=True,
    ),
    ProviderSeed(
        email="khalid@example.com",
        name="خالد منصور",
        bio="معلم ومترجم. أعلّم العائلات لغة الإشارة منذ عشر سنوات.",
        kinds=["interpreter", "teacher"],
        sign_languages=["unified_arabic", "emirati"],
        spoken_languages=["ar", "en"],
        gender="male",
        rate=250,
        rating_sum=355,
        rating_count=74,
    ),
    ProviderSeed(
        email="sara@example.com",
        name="سارة العلي",
        bio="أترجم في المدارس والعيادات في الشارقة ودبي.",
        kinds=["interpreter", "teacher"],
        gender="female",
        rate=180,
        rating_sum=146,
        rating_count=31,
        has_emergency_duty=True,
    ),
]


def get_or_create_provider(seed: ProviderSeed) -> ProviderProfile:
    user = get_or_create_user(seed.email, seed.name)
    if existing_provider := find_provider(user.id):
        return existing_provider

    user.role = Role.PROVIDER
    provider = ProviderProfile(
        user=user,
        status=ProviderStatus.APPROVED,
        search_name=normalize_search_text(user.name),
        kinds=seed.kinds,
        bio=seed.bio,
        sign_languages=seed.sign_languages,
        spoken_languages=seed.spoken_languages,
        gender=Gender(seed.gender) if seed.gender else None,
        rating_sum=seed.rating_sum,
        rating_count=seed.rating_count,
        is_switched_on=seed.rate is not None,
        has_emergency_duty=seed.has_emergency_duty,
        accepts_automatically=seed.accepts_automatically,
        weekly_hours=[
            WeeklyHours(weekday=weekday, start_minute=seed.start_minute, end_minute=seed.end_minute)
            for weekday in range(7)
        ],
    )
    db.session.add(provider)
    if seed.rate is not None:
        db.session.add_all(
            Service(provider=provider, type=service_type, rate_per_minute=seed.rate)
            for service_type in ServiceType
        )
    db.session.flush()
    return provider


def seed_database() -> None:
    for seed in SEEDED_PROVIDERS:
        get_or_create_provider(seed)
        print(f"Test login, {' and '.join(seed.kinds)}: {seed.email}")
