"""Child processes on loopback ports, for integration tests and benchmarks."""

import contextlib
import errno
import os
import secrets
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
LOOPBACK_HOST = "127.0.0.1"
# Below the ephemeral ports, any of which an outgoing connection can take before the server binds.
PORT_RANGE = range(10_000, 32_768)
START_TIMEOUT_SECONDS = 90
STOP_TIMEOUT_SECONDS = 5


def find_free_port() -> int:
    while True:
        port = secrets.choice(PORT_RANGE)
        with socket.socket() as probe:
            try:
                probe.bind((LOOPBACK_HOST, port))
            except OSError as error:
                if error.errno != errno.EADDRINUSE:
                    raise
            else:
                return port


def is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_until(condition: Callable[[], object], description: str, timeout: float = 30) -> None:
    deadline = time.monotonic() + timeout
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout} s for {description}")
        time.sleep(0.05)


class ChildProcess:
    """A restartable command in its own process group. Its output is appended to `log_path`."""

    def __init__(
        self,
        command: Sequence[str],
        environment: Mapping[str, str],
        log_path: Path,
        is_ready: Callable[[], object] = lambda: True,
    ) -> None:
        self.command = command
        self.environment = environment
        self.log_path = log_path
        self.is_ready = is_ready
        self.process: subprocess.Popen[bytes] | None = None

    @property
    def pid(self) -> int:
        if self.process is None:
            raise RuntimeError(f"{self.log_path.stem} is not running")
        return self.process.pid

    def start(self) -> None:
        """Start the process and wait until it is ready."""
        with self.log_path.open("ab") as log_file:
            process = self.process = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env={**os.environ, "PYTHONUNBUFFERED": "1", **self.environment},
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        wait_until(
            lambda: process.poll() is not None or self.is_ready(),
            f"{self.log_path.stem} to start",
            START_TIMEOUT_SECONDS,
        )
        if process.poll() is not None:
            raise RuntimeError(f"{self.log_path.stem} exited at start:\n{self.read_log()}")

    def stop(self) -> None:
        """Ask the process to stop, then kill whatever remains of its group."""
        if self.process is None:
            return
        self.process.send_signal(signal.SIGINT)
        with contextlib.suppress(subprocess.TimeoutExpired):
            self.process.wait(STOP_TIMEOUT_SECONDS)
        with contextlib.suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()
        self.process = None

    def read_log(self) -> str:
        return self.log_path.read_text()
