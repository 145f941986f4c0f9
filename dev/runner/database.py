"""Creates or drops the database at DATABASE_URL: `python -m dev.runner.database create|drop`.

It uses the server's own driver, so that both interpret the address in the same way.
"""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 5


def create_database(connection: psycopg.Connection, name: str) -> None:
    if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(connection: psycopg.Connection, name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
    connection.execute(statement)


def main() -> None:
    run_action = {"create": create_database, "drop": drop_database}[sys.argv[1]]
    database_url = os.environ["DATABASE_URL"]
    try:
        name = conninfo_to_dict(database_url).get("dbname")
        if not name:
            sys.exit("DATABASE_URL names no database. End it with a name, such as /kilovan.")
        with psycopg.connect(
            database_url,
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            run_action(connection, str(name))
    except psycopg.errors.InsufficientPrivilege:
        sys.exit("The PostgreSQL role may not create databases. Run: ALTER ROLE <role> CREATEDB")
    except psycopg.Error as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot connect to PostgreSQL ({cause}). Start it, or set "
            "DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/kilovan"
        )


if __name__ == "__main__":
    main()
