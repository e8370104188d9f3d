"""Reads an exported CSV file."""

import csv
import io


def read_csv(response):
    assert response.status_code == 200, response.text
    text = response.data.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline=""), delimiter=";"))
