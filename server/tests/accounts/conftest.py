import re

import pytest


@pytest.fixture
def read_code(run_tasks, outbox):
    def read_latest_code(recipient):
        run_tasks()
        return re.search("[0-9]{6}", outbox.list_messages(recipient)[0].text)[0]

    return read_latest_code
