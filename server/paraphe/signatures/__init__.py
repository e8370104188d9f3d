"""Signature batches: grouped producer and carrier signatures."""
