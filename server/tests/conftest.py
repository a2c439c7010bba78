pytest_plugins = [
    "tests.support.environment",
    "tests.support.fixtures",
    "tests.support.history_wording",
]
