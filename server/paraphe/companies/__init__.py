"""The user's companies, roles and membership checks."""
