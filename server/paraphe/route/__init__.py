"""A company's open slips and collection points."""
