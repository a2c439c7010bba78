pytest_plugins = ["tests.support.environment", "tests.support.fixtures"]
