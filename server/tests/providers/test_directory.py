import pytest

from anamel.features.providers.models import Gender, ProviderStatus, ServiceType
from tests.providers.factories import (
    ProviderFactory,
    ServiceFactory,
    TeacherFactory,
    create_available_interpreter,
)


def list_provider_ids(client, **filters):
    response = client.get("/providers", query_string=filters)
    assert response.status_code == 200
    return [item["id"] for item in response.json["items"]]


@pytest.mark.parametrize(
    "status", [ProviderStatus.PENDING, ProviderStatus.REJECTED, ProviderStatus.SUSPENDED]
)
def test_unapproved_provider_is_hidden(client, status):
    provider = ProviderFactory(status=status)

    assert list_provider_ids(client) == []
    assert client.get(f"/providers/{provider.user_id}").status_code == 404


def test_providers_are_paged_best_rated_first(client):
    providers = [ProviderFactory(rating_sum=total, rating_count=10) for total in (40, 49, 45)]

    first_page = client.get("/providers?limit=2").json
    last_ids = list_provider_ids(client, cursor=first_page["nextCursor"])

    assert [item["ratingAvg"] for item in first_page["items"]] == [4.9, 4.5]
    assert last_ids == [str(providers[0].user_id)]


@pytest.mark.parametrize(
    ("attributes", "filters"),
    [
        ({"sign_languages": ["emirati", "american"]}, {"signLanguage": "american"}),
        ({"spoken_languages": ["en"]}, {"spokenLanguage": "en"}),
        ({"gender": Gender.FEMALE}, {"gender": "female"}),
        ({"kinds": ["teacher"]}, {"kind": "teacher"}),
        ({"user__name": "أحمد علي"}, {"search": "احمد"}),
        ({"user__name": "معلم الإشارة"}, {"search": "مُعَلِّم"}),
        ({"user__name": "100% Sara"}, {"search": "%"}),
    ],
)
def test_filter_keeps_only_matching_provider(client, attributes, filters):
    ProviderFactory()
    expected_provider = ProviderFactory(**attributes)

    assert list_provider_ids(client, **filters) == [str(expected_provider.user_id)]


def test_search_finds_provider_by_changed_name(client, create_client):
    provider = ProviderFactory()

    create_client(provider.user).patch("/me", json={"name": "فاطمة"})

    assert list_provider_ids(client, search="فاطمه") == [str(provider.user_id)]


def test_service_filter_ignores_removed_service(client):
    TeacherFactory()
    ServiceFactory(type=ServiceType.IN_PERSON, is_active=False)
    service = ServiceFactory(type=ServiceType.IN_PERSON)

    assert list_provider_ids(client, serviceType="in_person") == [str(service.provider_id)]


def test_emergency_filter_needs_duty_and_rate_within_cap(client):
    create_available_interpreter(rate=200)
    create_available_interpreter(rate=301, has_emergency_duty=True)
    provider = create_available_interpreter(rate=300, has_emergency_duty=True)

    assert list_provider_ids(client, emergency=True) == [str(provider.user_id)]


def test_interpreter_is_not_offered_to_themselves(create_client):
    client = create_client(create_available_interpreter().user)

    assert list_provider_ids(client, serviceType="instant") == []
    assert client.get("/providers/availability").json == {"availableCount": 0}


def test_block_hides_provider_in_both_directions(client, create_client, user):
    blocked_provider, blocking_provider = ProviderFactory.create_batch(2)

    client.put(f"/blocked-users/{blocked_provider.user_id}")
    create_client(blocking_provider.user).put(f"/blocked-users/{user.id}")

    assert list_provider_ids(client) == []
    assert client.get(f"/providers/{blocking_provider.user_id}").status_code == 404


def test_query_count_does_not_grow_with_providers(client, count_queries):
    create_available_interpreter()
    expected_count = count_queries(lambda: client.get("/providers?available=true"))
    for _index in range(3):
        create_available_interpreter()

    assert count_queries(lambda: client.get("/providers?available=true")) == expected_count
