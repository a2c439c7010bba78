"""One module per feature, each with a `ROUTES` list."""
