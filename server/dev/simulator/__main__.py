"""Serve the simulator with the demo data until SIGINT or SIGTERM."""

import argparse
import signal
import threading

from dev.demo import load_demo
from dev.simulator import Simulator, serve


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.simulator", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=5051, help="0 selects a free port")
    arguments = parser.parse_args()

    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())

    simulator = Simulator()
    load_demo(simulator)
    with serve(simulator, host=arguments.host, port=arguments.port) as url:
        print(f"Trackdéchets simulator listening on {url}", flush=True)
        stop_requested.wait()


if __name__ == "__main__":
    main()
