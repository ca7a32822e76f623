"""Sign recognition: frames in, segments out. Knows neither Flask nor the database.

The package imports nothing here, so that `vocabulary` and `animation` stay cheap to import.
"""
