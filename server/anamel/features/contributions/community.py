"""The recognition model as the accepted contributions currently shape it.

The stream server and the admin console use this module; the API process does not.
"""

import logging
import threading
import uuid
from dataclasses import replace
from functools import cache

from sqlalchemy import Text, cast, func, select

from anamel.core.database import db
from anamel.features.contributions.models import Contribution, ContributionStatus
from anamel.features.signs.vocabulary import load_signs
from anamel.recognition.errors import RecognitionError
from anamel.recognition.incremental import EmbeddedExample, combine_examples, embed_example
from anamel.recognition.model import Model, load_model
from anamel.recognition.template import Template

logger = logging.getLogger(__name__)

_LOAD_BATCH_SIZE = 200
_IS_ACCEPTED = Contribution.status == ContributionStatus.ACCEPTED


class CommunityModelCache:
    """Embeds each accepted clip once, so a change costs one clip at any number of clips."""

    def __init__(self, base_model: Model) -> None:
        self._base_model = base_model
        self._model = base_model
        self._version: object = None
        self._examples: dict[uuid.UUID, EmbeddedExample] = {}
        self._lock = threading.Lock()

    def get_model(self) -> Model:
        with self._lock:
            # The checksum is read first: a change during the reload triggers another reload.
            checksum = _compute_accepted_checksum()
            texts = {sign.id: sign.text_ar for sign in load_signs().values()}
            if (checksum, texts) != self._version:
                self._reload_examples()
                examples = [row for row in self._examples.values() if row.sign_id in texts]
                self._model = replace(combine_examples(self._base_model, examples), texts=texts)
                self._version = (checksum, texts)
            return self._model

    def _reload_examples(self) -> None:
        accepted_ids = set(db.session.scalars(select(Contribution.id).where(_IS_ACCEPTED)))
        for removed_id in self._examples.keys() - accepted_ids:
            del self._examples[removed_id]
        added_ids = sorted(accepted_ids - self._examples.keys())
        for start in range(0, len(added_ids), _LOAD_BATCH_SIZE):
            statement = select(Contribution.id, Contribution.sign_id, Contribution.template).where(
                Contribution.id.in_(added_ids[start : start + _LOAD_BATCH_SIZE])
            )
            for contribution_id, sign_id, data in db.session.execute(statement):
                try:
                    template = Template.from_bytes(data or b"")
                except RecognitionError:
                    logger.exception("Skipping the template of contribution %s", contribution_id)
                    continue
                self._examples[contribution_id] = embed_example(self._base_model, sign_id, template)


def _compute_accepted_checksum() -> object:
    """Return a value that changes with the set of accepted clips, also on a cascaded deletion."""
    id_hash = func.hashtextextended(cast(Contribution.id, Text), 0)
    return db.session.scalar(select(func.sum(id_hash)).where(_IS_ACCEPTED))


@cache
def _get_process_cache() -> CommunityModelCache:
    return CommunityModelCache(load_model())


def get_community_model() -> Model:
    """Return the current model: the same object until a clip or a sign's text changes."""
    return _get_process_cache().get_model()
