pytest_plugins = [
    "tests.support.database",
    "tests.support.application",
    "tests.support.accounts",
]
