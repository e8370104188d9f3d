"""Live updates: tells a company's phones that its route changed."""
