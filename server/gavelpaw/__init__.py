"""The Gavelpaw API server."""
