"""Creates, migrates and seeds the development database: `python -m dev.prepare`."""

import importlib
import pkgutil

import click
import psycopg
from flask_migrate import upgrade
from redis import Redis, RedisError

from anamel.core.transactions import commit
from dev import seeds
from dev.api import app, config
from dev.databases import create_database


@click.command()
@click.option("--reset", is_flag=True, help="Drop the database and flush the Redis database first.")
def prepare_database(reset: bool) -> None:
    redis = Redis.from_url(config.redis_url)
    try:
        redis.ping()
    except RedisError:
        raise click.ClickException("Redis is not reachable at REDIS_URL.") from None
    try:
        create_database(config.database_url, drop_existing=reset)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise click.ClickException(f"PostgreSQL is not usable at DATABASE_URL: {reason}") from None
    if reset:
        redis.flushdb()

    with app.app_context():
        upgrade()
        # Each module of dev.seeds has an idempotent `seed_database`, which prints its test logins.
        for module in pkgutil.iter_modules(seeds.__path__, "dev.seeds."):
            importlib.import_module(module.name).seed_database()
            commit()


if __name__ == "__main__":
    prepare_database()
