"""Mail to the office about batches that need attention."""
