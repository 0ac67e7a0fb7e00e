"""Tables of the crews feature."""
