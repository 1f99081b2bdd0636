"""Fails if the models differ from the schema that the migrations produce."""

from alembic import command

from dev.server.databases import build_alembic_config, open_temporary_database

if __name__ == "__main__":
    with open_temporary_database() as database_url:
        command.check(build_alembic_config(database_url))
