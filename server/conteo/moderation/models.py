"""Tables of the moderation feature."""
