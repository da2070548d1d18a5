/** Names the table, the id and the fields of an invalid row. It holds no field's value, so it is safe to log. */
export function describeInvalidRow(table, row, zodError) {
  const fields = new Set(zodError.issues.map((issue) => issue.path[0]));
  return `Invalid row: table=${table} id=${row.id} fields=${[...fields].join(",")}`;
}

/** Creates a function that parses each row separately, and logs and skips the invalid ones. */
export function createRowParser(logger) {
  return function parseRows(table, schema, rows) {
    return rows.flatMap((row) => {
      const result = schema.safeParse(row);
      if (result.success) return [result.data];
      logger.warn(describeInvalidRow(table, row, result.error));
      return [];
    });
  };
}
