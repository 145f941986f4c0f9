"""kombu's file-system transport with one lock around each operation.

The stock transport creates a file before it writes the content. A worker that reads the file in
between exits with JSONDecodeError.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

from django.core.files import locks
from kombu.transport import filesystem


class LockingChannel(filesystem.Channel):
    def get_table(self, *args: Any) -> Any:
        with self._lock_directory():
            return super().get_table(*args)

    def _queue_bind(self, *args: Any) -> None:
        with self._lock_directory():
            super()._queue_bind(*args)

    def _put(self, *args: Any, **kwargs: Any) -> None:
        with self._lock_directory():
            super()._put(*args, **kwargs)

    def _get(self, *args: Any) -> Any:
        with self._lock_directory():
            return super()._get(*args)

    @contextmanager
    def _lock_directory(self) -> Iterator[None]:
        with Path(self.data_folder_in, "lock").open("a") as lock_file:
            locks.lock(lock_file, locks.LOCK_EX)
            yield


class Transport(filesystem.Transport):
    Channel = LockingChannel

    @property
    def default_connection_params(self) -> dict[str, Any]:
        # With a default host name, kombu warns at every start that the URL has none.
        return {}
