"""Celery set-up, and the calls with which features schedule tasks."""

from datetime import datetime, timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

from anamel.core.config import Config
from anamel.core.redis_client import REDIS_OPTIONS, skip_redis_after_timeout
from anamel.core.transactions import run_after_commit

DEFAULT_QUEUE = "default"
VIDEO_QUEUE = "video"

_beat_schedule: dict[str, dict[str, Any]] = {}
_task_routes: dict[str, dict[str, str]] = {}


def route_to_video_queue(task: "Task[Any, Any]") -> None:
    """CPU-bound tasks have their own queue, so that a render never delays a code or a refund."""
    _task_routes[task.name] = {"queue": VIDEO_QUEUE}


def schedule_periodic_task(task: "Task[Any, Any]", interval: timedelta) -> None:
    options = {"expires": interval.total_seconds()}
    _beat_schedule[task.name] = {"task": task.name, "schedule": interval, "options": options}


def enqueue_task(task: "Task[Any, Any]", *arguments: object, eta: datetime | None = None) -> None:
    """Send `task` after the commit. It is lost if Redis or the worker that holds it dies."""
    options: dict[str, Any] = {"eta": eta}

    def publish_task() -> None:
        with skip_redis_after_timeout():
            task.apply_async(arguments, **options)

    run_after_commit(publish_task)


def create_celery(app: Flask, config: Config) -> "Celery[Any]":
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *arguments: object, **keywords: object) -> object:
            with app.app_context():
                return self.run(*arguments, **keywords)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=config.redis_url,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            **REDIS_OPTIONS,
            # A request publishes its tasks, so it must not wait for Redis to return.
            "max_retries": 0,
            # With the emulation, a worker that holds a delayed task crashes inside kombu when
            # Redis stops. Its redelivery takes an hour, and the periodic tasks are sooner.
            "ack_emulation": False,
        },
        task_publish_retry=False,
        task_default_queue=DEFAULT_QUEUE,
        task_routes=(lambda name, *_arguments, **_options: _task_routes.get(name),),
        task_ignore_result=True,
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        beat_schedule=_beat_schedule,
    )
    celery.set_default()
    return celery
