import gzip

import pytest

from dev.simulator import builders

GZIP = {"Accept-Encoding": "gzip"}


@pytest.fixture
def route_url(register, carrier):
    builders.add_slip(register, carrier)
    return f"/route?company={carrier.org_id}"


def test_json_is_compressed_on_request(driver, route_url):
    response = driver.get(route_url, headers=GZIP)

    assert gzip.decompress(response.data) == driver.get(route_url).data


def test_etag_of_a_compressed_reply_gives_304(driver, route_url):
    etag = driver.get(route_url, headers=GZIP).headers["ETag"]

    assert driver.get(route_url, headers=GZIP | {"If-None-Match": etag}).status_code == 304
