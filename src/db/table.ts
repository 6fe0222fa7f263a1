import type { SqlExecutor, SqlValue } from '@/services/databaseFile';

import type { Column } from './columns';

/** A field that has no column of its own. `derivedColumns` or the table's upsert stores it. */
interface ComputedField {
  selectExpression: string;
}

/** The one mapping between `Row` and its table. Saving, importing and exporting all use it. */
export interface Table<Row, Name extends string = string> {
  name: Name;
  /** The unique column on which an upsert replaces a stored row. */
  keyColumn: string;
  fields: { [Field in keyof Row]-?: Column<Row[Field]> | ComputedField };
  derivedColumns?: Record<string, (row: Row) => SqlValue>;
}

/** A statement is an asynchronous native call on a phone, and a longer one takes longer to compile. */
const UPSERT_ROW_COUNT = 500;

/** Returns a SQL expression for the current row of `table` as a JSON object. */
export function buildRowExpression<Row>(table: Table<Row>): string {
  const pairs = Object.entries<ComputedField>(table.fields).map(
    ([field, { selectExpression }]) => `'${field}', ${selectExpression}`,
  );
  return `json_object(${pairs.join(', ')})`;
}

/**
 * Parses the column `row_json` of each row of `select`. One JSON value crosses the native boundary
 * much faster than a row for each record.
 */
export async function selectJsonRows<Row>(
  sql: SqlExecutor,
  select: string,
  parameters: SqlValue[],
): Promise<Row[]> {
  const [result] = await sql.query<{ rowsJson: string | null }>(
    `SELECT group_concat(row_json) AS rowsJson FROM (${select})`,
    parameters,
  );
  return JSON.parse(`[${result?.rowsJson ?? ''}]`) as Row[];
}

/** Lists the rows that meet the SQL `condition`, in insertion order. */
export function selectRows<Row>(
  sql: SqlExecutor,
  table: Table<Row>,
  condition = 'true',
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  return selectJsonRows(
    sql,
    `SELECT ${buildRowExpression(table)} AS row_json FROM ${table.name}
     WHERE ${condition} ORDER BY rowid`,
    parameters,
  );
}

/** Lists the rows whose `column` is one of `values`. */
export async function selectRowsIn<Row>(
  sql: SqlExecutor,
  table: Table<Row>,
  column: string,
  values: string[],
): Promise<Row[]> {
  if (values.length === 0) return [];
  const condition = `${column} IN (SELECT value FROM json_each(?))`;
  return selectRows(sql, table, condition, [JSON.stringify(values)]);
}

/**
 * Returns a SELECT of the `row_id` of each stored id in its parameter, a JSON array. Unlike `id IN`,
 * it does not first sort the ids.
 */
export function buildRowIdSelect(tableName: string): string {
  return `SELECT row_id FROM json_each(?) CROSS JOIN ${tableName} ON ${tableName}.id = value`;
}

export async function findRow<Row>(
  sql: SqlExecutor,
  table: Table<Row>,
  key: SqlValue,
): Promise<Row | undefined> {
  const [row] = await selectRows(sql, table, `${table.keyColumn} = ?`, [key]);
  return row;
}

/** Lists the stored columns of `table`, each with an encoder that takes a whole row. */
export function listColumns<Row>(table: Table<Row>): Omit<Column<Row>, 'selectExpression'>[] {
  const fieldColumns = (Object.keys(table.fields) as (keyof Row)[]).flatMap((field) => {
    const column: Column<Row[keyof Row]> | ComputedField = table.fields[field];
    if (!('name' in column)) return [];
    return { ...column, encodeValue: (row: Row) => column.encodeValue(row[field]) };
  });
  const derivedColumns = Object.entries(table.derivedColumns ?? {}).map(([name, encodeValue]) => ({
    name,
    encodeValue,
  }));
  return [...fieldColumns, ...derivedColumns];
}

function encodeRows<Row>(table: Table<Row>, rows: Row[]): SqlValue[] {
  const columns = listColumns(table);
  const values: SqlValue[] = [];
  for (const row of rows) {
    for (const column of columns) values.push(column.encodeValue(row));
  }
  return values;
}

/** Returns the upsert of `rowCount` rows. Its parameters are the result of `encodeRows`. */
function buildUpsertStatement<Row>(table: Table<Row>, rowCount: number): string {
  const columns = listColumns(table);
  const names = columns.map(({ name }) => name);
  // SQLite names the columns of a VALUES clause `column1`, `column2` and so on.
  const expressions = columns.map(
    (column, index) => column.buildInsertExpression?.(`column${index + 1}`) ?? `column${index + 1}`,
  );
  const assignments = names
    .filter((name) => name !== table.keyColumn)
    .map((name) => `${name} = excluded.${name}`);
  const tuples = Array<string>(rowCount).fill(`(${columns.map(() => '?').join()})`);
  // `WHERE true` stops SQLite from parsing the ON of the upsert as part of a join.
  return `INSERT INTO ${table.name} (${names.join()})
    SELECT ${expressions.join()} FROM (VALUES ${tuples.join()}) WHERE true
    ON CONFLICT (${table.keyColumn}) DO UPDATE SET ${assignments.join()}`;
}

/** Inserts `rows`, or replaces the stored rows that have their keys. */
export async function upsertRows<Row>(
  sql: SqlExecutor,
  table: Table<Row>,
  rows: Row[],
): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += UPSERT_ROW_COUNT) {
    const batch = rows.slice(startIndex, startIndex + UPSERT_ROW_COUNT);
    await sql.query(buildUpsertStatement(table, batch.length), encodeRows(table, batch));
  }
}
