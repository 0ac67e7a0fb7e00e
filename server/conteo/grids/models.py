"""Tables of the grids feature."""
