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
    select,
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


def build_unnested_insert(
    model: type[Base], groups: Sequence[Mapping[str, Any]], list_names: Collection[str]
) -> Insert:
    """Like `build_bulk_insert`, but the values that a group's rows share are passed only once.

    The columns `list_names` of each group hold lists of equal length, with one element per row.
    """
    types = {name: model.__table__.c[name].type for name in groups[0]}
    columns = [
        column(name, ARRAY(type_) if name in list_names else type_) for name, type_ in types.items()
    ]
    table = build_json_table(columns, groups)
    values = (func.unnest(value) if value.name in list_names else value for value in table.c)
    return insert(model).from_select(list(types), select(*values))
