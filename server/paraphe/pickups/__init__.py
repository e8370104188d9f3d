"""The pickup log."""
