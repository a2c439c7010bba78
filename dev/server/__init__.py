"""Development and test additions to the server. Nothing in `quorate` imports them."""
