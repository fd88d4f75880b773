pytest_plugins = [
    "tests.support.database",
    "tests.support.sync_client",
    "tests.support.application",
    "tests.support.logs",
    "tests.support.messages",
    "tests.support.accounts",
    "tests.support.auth_flows",
]
