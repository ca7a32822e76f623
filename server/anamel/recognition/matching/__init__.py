"""From the landmarks of one sign to ranked signs with a confidence."""
