"""SQL expressions that pass any number of rows or values as one statement parameter."""

from collections.abc import Collection, Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    ColumnClause,
    ColumnElement,
    TableValuedAlias,
    Text,
    any_,
    cast,
    column,
    func,
    literal,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSON, Insert, insert
from sqlalchemy.orm import QueryableAttribute

from awning.database import Base


def is_any_of(attribute: QueryableAttribute[Any], values: Collection[Any]) -> ColumnElement[bool]:
    """Like `in_`, without PostgreSQL's limit of 65,535 parameters."""
    return attribute == any_(literal(list(values), ARRAY(attribute.type)))


def build_json_table(
    columns: Sequence[ColumnClause[Any]], rows: Sequence[Mapping[str, Any]]
) -> TableValuedAlias:
    document = cast(literal(to_json(rows).decode(), Text), JSON)
    return func.json_to_recordset(document).table_valued(*columns).render_derived(with_types=True)


def build_recordset(model: type[Base], rows: Sequence[Mapping[str, Any]]) -> TableValuedAlias:
    """Return `rows`, which must not be empty, as a table with the column types of `model`."""
    columns = [column(name, model.__table__.c[name].type) for name in rows[0]]
    return build_json_table(columns, rows)


def build_bulk_insert(model: type[Base], rows: Sequence[Mapping[str, Any]]) -> Insert:
    return insert(model).from_select(list(rows[0]), build_recordset(model, rows).select())
