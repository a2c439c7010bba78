"""Checks MySQL and Redis, and creates or drops the database of QUORATE_DATABASE_URL."""

import argparse
import os
import sys
from urllib.parse import urlsplit

from redis import Redis, RedisError
from sqlalchemy import URL, Connection, create_engine, make_url
from sqlalchemy.exc import ArgumentError, DBAPIError

CONNECT_TIMEOUT_SECONDS = 5
ADVICE = "Start it, or set {setting} in the environment or in .env."


def parse_database_url(value: str) -> URL:
    try:
        url = make_url(value)
    except (ArgumentError, ValueError):
        url = None
    if url is None or url.drivername != "mysql+pymysql" or not url.database:
        sys.exit("QUORATE_DATABASE_URL must be mysql+pymysql://user:password@host:port/database.")
    return url


def connect_to_mysql(url: URL) -> Connection:
    """Connects to the server of `url` without selecting its database, which may not exist."""
    engine = create_engine(
        url.set(database=""),
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    try:
        return engine.connect()
    except DBAPIError as error:
        advice = ADVICE.format(setting="QUORATE_DATABASE_URL")
        sys.exit(f"Cannot connect to MySQL at {url}: {error.orig}\n{advice}")


def connect_to_redis(url: str) -> Redis:
    try:
        client = Redis.from_url(url, socket_timeout=CONNECT_TIMEOUT_SECONDS)
        client.ping()
    except (RedisError, ValueError) as error:
        address = urlsplit(url).netloc.rpartition("@")[2]
        advice = ADVICE.format(setting="QUORATE_REDIS_URL")
        sys.exit(f"Cannot connect to Redis at {address}: {error}\n{advice}")
    return client


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=["check", "create", "drop"])
    action = parser.parse_args().action

    url = parse_database_url(os.environ["QUORATE_DATABASE_URL"])
    with connect_to_mysql(url) as connection:
        redis = connect_to_redis(os.environ["QUORATE_REDIS_URL"])
        name = connection.dialect.identifier_preparer.quote_identifier(str(url.database))
        if action == "create":
            connection.exec_driver_sql(
                f"CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4"
            )
        elif action == "drop":
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name}")
            # The server prefixes its Redis keys with the database name.
            for key in redis.scan_iter(match=f"{url.database}:*"):
                redis.delete(key)


if __name__ == "__main__":
    main()
