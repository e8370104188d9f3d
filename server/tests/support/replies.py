"""Readers of error replies."""


def get_error(response):
    return response.status_code, response.json["error"]


def get_field_names(response):
    return [field["field"] for field in response.json["fields"]]
