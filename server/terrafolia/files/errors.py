class InvalidFileError(ValueError):
    """The file is damaged, too large to decode, or of an unsupported type."""
