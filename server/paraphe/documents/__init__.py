"""Slip PDFs and roadside inspection links."""
