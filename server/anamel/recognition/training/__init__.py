"""Builds the committed model from the data sets. Never imported by a server process."""
