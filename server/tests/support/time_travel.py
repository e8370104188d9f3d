"""Movement of the clock, for the server and the simulator alike."""

from datetime import timedelta

import time_machine

from paraphe.clock import get_current_time


def travel_forward(**duration):
    """Return a context in which `duration`, the keywords of a timedelta, has passed."""
    return time_machine.travel(get_current_time() + timedelta(**duration))
