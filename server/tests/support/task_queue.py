from anamel.core.clock import get_current_time


class TaskQueue:
    """Holds the tasks that the code under test enqueues, until the test runs them."""

    def __init__(self):
        self.entries = []

    def add_task(self, task, arguments, eta):
        self.entries.append((task, arguments, eta))

    def run_due_tasks(self):
        """Run every task without a future `eta`, including those that they enqueue."""
        while entry := self._find_due_entry():
            self.entries.remove(entry)
            task, arguments, _eta = entry
            task(*arguments)

    def _find_due_entry(self):
        now = get_current_time()
        return next((entry for entry in self.entries if (entry[2] or now) <= now), None)
