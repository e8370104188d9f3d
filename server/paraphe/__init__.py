"""The Paraphe API server."""
