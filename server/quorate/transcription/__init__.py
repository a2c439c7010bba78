"""Audio decoding, chunking and speech recognition. Nothing here touches the database."""
