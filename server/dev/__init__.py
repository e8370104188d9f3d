"""Development tooling. The production package imports nothing from here."""
