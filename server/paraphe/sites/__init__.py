"""Positions and access notes of collection sites, shared within a company."""
