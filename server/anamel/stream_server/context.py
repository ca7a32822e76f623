"""What every namespace of the stream server shares."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass
from typing import ParamSpec, TypeVar

from flask import Flask

from anamel.core.config import Config
from anamel.stream_server.sdp import CandidateFilter

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


@dataclass(frozen=True)
class StreamContext:
    flask_app: Flask
    is_candidate_allowed: CandidateFilter

    @property
    def config(self) -> Config:
        return self.flask_app.extensions["config"]

    async def run_in_app(
        self,
        function: Callable[Parameters, Result],
        *arguments: Parameters.args,
        **keywords: Parameters.kwargs,
    ) -> Result:
        """Call `function` in a thread, with its own application context and database session."""

        def call_function() -> Result:
            with self.flask_app.app_context():
                return function(*arguments, **keywords)

        return await asyncio.to_thread(call_function)
