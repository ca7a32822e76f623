import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from anamel.core.access import get_access_policy
from anamel.core.config import ConfigError, load_config
from anamel.core.database import db
from anamel.core.text import normalize_search_text
from anamel.core.transactions import commit, rollback, run_after_commit


def test_every_route_declares_an_access_policy(app):
    undeclared = [name for name, view in app.view_functions.items() if not get_access_policy(view)]

    assert undeclared == []


def test_migrations_match_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_unknown_path_has_the_error_shape(anonymous_client):
    error = anonymous_client.get("/unknown").json

    assert error.keys() == {"code", "message", "fieldErrors", "details"}


def test_malformed_json_is_invalid_input(client):
    response = client.patch("/me", data="{", content_type="application/json")

    assert response.json["code"] == "invalid_input"


def test_oversized_body_is_refused(client):
    assert client.patch("/me", json={"name": "a" * 300_000}).json["code"] == "payload_too_large"


def test_health_check_passes(anonymous_client):
    assert anonymous_client.get("/health").status_code == 204


def test_missing_secret_is_named():
    with pytest.raises(ConfigError, match="SECRET_KEY"):
        load_config({})


def test_invalid_rate_limit_is_named():
    with pytest.raises(ConfigError, match="SIGN_IN_RATE_LIMIT"):
        load_config({"SIGN_IN_RATE_LIMIT": "20 a minute"})


def test_rollback_discards_after_commit_callbacks(app):
    calls = []
    run_after_commit(lambda: calls.append("discarded"))
    rollback()
    run_after_commit(lambda: calls.append("kept"))

    commit()

    assert calls == ["kept"]


@pytest.mark.parametrize(("typed", "stored"), [("احمد", "أحمد"), ("مُعَلِّم", "معلم"), ("٣", "3")])
def test_search_ignores_spelling_variants(typed, stored):
    assert normalize_search_text(typed) == normalize_search_text(stored)
