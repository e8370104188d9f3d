"""Builders of fictional companies and users. `fields` overrides any field of `Company`."""

import hashlib
from datetime import timedelta

from dev.simulator.accounts import Company, Role, TransporterReceipt, User
from dev.simulator.register import Register


def _append_luhn_digit(digits: str) -> str:
    weighted = (int(digit) * (2 - index % 2) for index, digit in enumerate(reversed(digits)))
    return f"{digits}{-sum(value // 10 + value % 10 for value in weighted) % 10}"


def make_siret(serial_number: int) -> str:
    """Return a fictional SIRET with valid check digits, distinct for each `serial_number`."""
    establishment_index, company_index = divmod(serial_number, 10_000)
    siren = _append_luhn_digit(f"9999{company_index:04}")
    return _append_luhn_digit(f"{siren}{establishment_index + 1:04}")


def add_company(register: Register, **fields: object) -> Company:
    serial_number = next(register.serial_numbers)
    defaults = {
        "siret": make_siret(serial_number),
        "name": f"Ateliers Exemple {serial_number}",
        "address": f"{serial_number} rue des Essais 77000 Melun",
        "contact": "Paula Girard",
        "contact_phone": "01 99 00 10 00",
        "contact_email": f"contact{serial_number}@example.test",
        "company_types": ["PRODUCER"],
        "security_code": 4821,
    }
    company = Company.model_validate(defaults | fields)
    with register.lock:
        register.companies[company.org_id] = company
    return company


def add_carrier(register: Register, **fields: object) -> Company:
    receipt = TransporterReceipt(
        receipt_number="2024-077-T-0412",
        department="77",
        validity_limit=register.clock() + timedelta(days=900),
    )
    defaults = {
        "name": "Transports Exemple",
        "contact": "Service exploitation",
        "company_types": ["TRANSPORTER"],
        "security_code": 7001,
        "transporter_receipt": receipt,
    }
    return add_company(register, **(defaults | fields))


def add_foreign_carrier(register: Register, **fields: object) -> Company:
    defaults = {
        "siret": None,
        "vat_number": f"BE0999{next(register.serial_numbers):06}",
        "name": "Voorbeeld Transport",
        "address": "Proefstraat 8 8500 Kortrijk",
        "transporter_receipt": None,
    }
    return add_carrier(register, **(defaults | fields))


def add_facility(register: Register, **fields: object) -> Company:
    defaults = {"name": "Centre de Traitement Exemple", "company_types": ["WASTEPROCESSOR"]}
    return add_company(register, **(defaults | fields))


def add_user(
    register: Register,
    company: Company | None = None,
    role: Role = "DRIVER",
    *,
    name: str | None = "Denis Martin",
    email: str | None = None,
) -> User:
    email = email or f"user{next(register.serial_numbers)}@example.test"
    # A stable id lets a development database and a phone's queue outlive a simulator restart.
    digest = hashlib.sha256(f"{register.environment}:{email}".encode()).hexdigest()
    user = User(id=f"c{digest[:24]}", email=email, name=name)
    with register.lock:
        register.users[email] = user
    if company:
        register.set_membership(user, company, role)
    return user
