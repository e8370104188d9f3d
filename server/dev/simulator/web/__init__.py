"""The HTTP interface: the platform's routes, and the controls under /control."""
