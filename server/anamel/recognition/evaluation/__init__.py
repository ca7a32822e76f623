"""Accuracy and speed measurements. Never imported by a server process."""
