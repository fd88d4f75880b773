# The texts are long enough to be passwords.
MALFORMED_TEXTS = ["\x00" * 8, "\ud83d" * 8]
MALFORMED_VALUES = [*MALFORMED_TEXTS, [{}], {"\ud83d": 1}, {"\x00": 1}, 10**400, float("nan"), None]


def list_mutations(document, replacement):
    """Yield a copy of `document` for each of its nodes, with that node replaced."""
    yield replacement
    if isinstance(document, dict):
        for key, value in document.items():
            yield from (document | {key: item} for item in list_mutations(value, replacement))
    elif isinstance(document, list):
        yield from ([item, *document[1:]] for item in list_mutations(document[0], replacement))
