"""Sign-in through the platform, and the server's own access and refresh tokens."""
