import type { SqlValue } from '@/services/databaseFile';

/** Maps one field of a row type to SQL, in both directions. */
export interface Column<Value> {
  name: string;
  /** A SQL expression for the field's JSON value. */
  selectExpression: string;
  encodeValue(value: Value): SqlValue;
  /** Wraps the SQL expression of the encoded value, when the stored value differs from it. */
  buildInsertExpression?(valueExpression: string): string;
}

export function mapValue<Value extends SqlValue>(name: string): Column<Value> {
  return { name, selectExpression: name, encodeValue: (value) => value };
}

export function mapBoolean(name: string): Column<boolean> {
  return { name, selectExpression: `json(iif(${name}, 'true', 'false'))`, encodeValue: Number };
}

export function mapJson<Value>(name: string): Column<Value> {
  return { name, selectExpression: `json(${name})`, encodeValue: (value) => JSON.stringify(value) };
}

/** An instant as `formatInstant` gives it, stored as milliseconds since the Unix epoch. */
export function mapInstant(name: string): Column<string | null> {
  return {
    name,
    // strftime takes twice as long.
    selectExpression: `replace(datetime(${name} / 1000.0, 'unixepoch', 'subsec'), ' ', 'T') || 'Z'`,
    encodeValue: (instant) => (instant === null ? null : Date.parse(instant)),
  };
}

/** The `id` of a row of `parentTable`, stored as its `row_id`. */
export function mapReference(name: string, parentTable: string): Column<string | null> {
  return {
    name,
    selectExpression: `(SELECT id FROM ${parentTable} WHERE ${parentTable}.row_id = ${name})`,
    encodeValue: (id) => id,
    buildInsertExpression: (id) => `(SELECT row_id FROM ${parentTable} WHERE id = ${id})`,
  };
}
