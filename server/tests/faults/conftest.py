import pytest

from tests.faults.support import Cluster, Phone
from tests.providers.factories import create_available_interpreter


@pytest.fixture(scope="package")
def shared_cluster(migrated_app, config, tmp_path_factory):
    cluster = Cluster(config, tmp_path_factory.mktemp("cluster"))
    yield cluster
    cluster.stop()


@pytest.fixture
def cluster(shared_cluster, app):
    shared_cluster.start()
    return shared_cluster


@pytest.fixture
def connect_phone(create_token):
    phones = []

    def connect_user_phone(api, user):
        phones.append(Phone(api, create_token(user)))
        phones[-1].connect()
        return phones[-1]

    yield connect_user_phone
    for phone in phones:
        phone.disconnect()


@pytest.fixture
def provider(app):
    return create_available_interpreter()


@pytest.fixture
def caller(cluster, connect_phone, user):
    return connect_phone(cluster.caller_api, user)


@pytest.fixture
def interpreter(cluster, connect_phone, provider):
    """The provider's phone, on another API process than the caller's."""
    phone = connect_phone(cluster.provider_api, provider.user)
    phone.send_heartbeat()
    return phone
