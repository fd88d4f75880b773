pytest_plugins = [
    "tests.support.database",
    "tests.support.sync_client",
    "tests.support.application",
    "tests.support.accounts",
]
