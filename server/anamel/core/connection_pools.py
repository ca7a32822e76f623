"""The settings of a process's two PostgreSQL pools: one for transactions, one for reads."""

import select
from typing import Any

from flask import Flask
from gevent.monkey import get_original
from sqlalchemy import URL, event, make_url
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.pool import Pool

from anamel.core.database import READ_ONLY_BIND_KEY, db

_SERVER_OPTIONS = "-c timezone=UTC -c jit=off"
# The check never blocks, so it needs no switch to gevent's hub.
_create_poller = get_original("select", "poll")


def _build_engine_options(url: URL, server_options: str) -> dict[str, Any]:
    return {
        "url": url,
        "pool_size": 10,
        "max_overflow": 5,
        "pool_timeout": 5,
        # Reuses the backend whose caches are warmest.
        "pool_use_lifo": True,
        # Statement parameters hold codes and medical data, which must not reach the logs.
        "hide_parameters": True,
        "connect_args": {
            "options": server_options,
            # A prepared statement can switch to a generic plan, which ignores partial indexes.
            "prepare_threshold": None,
            "connect_timeout": 5,
            # Without these, a query on a host that vanished blocks for about 15 minutes.
            "keepalives_idle": 5,
            "keepalives_interval": 2,
            "tcp_user_timeout": 10_000,
        },
    }


@event.listens_for(Pool, "checkout")
def _refuse_closed_connection(connection: Any, *_arguments: object) -> None:
    """Replace `pool_pre_ping` without its round trip.

    An idle connection becomes readable only when the server or TCP keepalive has closed it.
    """
    poller = _create_poller()
    poller.register(connection.fileno(), select.POLLIN)
    if poller.poll(0):
        raise InvalidatePoolError("PostgreSQL closed an idle connection")


def init_database(app: Flask, database_url: str) -> None:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    read_only_options = f"{_SERVER_OPTIONS} -c default_transaction_read_only=on"
    app.config["SQLALCHEMY_BINDS"] = {
        None: _build_engine_options(url, _SERVER_OPTIONS),
        READ_ONLY_BIND_KEY: {
            **_build_engine_options(url, read_only_options),
            "isolation_level": "AUTOCOMMIT",
        },
    }
    db.init_app(app)
