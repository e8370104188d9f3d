import pytest

from dev.simulator import builders


@pytest.fixture
def slip(register, carrier, producer):
    return builders.add_slip(register, carrier, producer)
