// expo-sqlite passes text as a C string, which ends at the first U+0000. That character is therefore
// stored as an escape sequence that starts with the noncharacter U+FFFF.

export function escapeSqlText<Value>(value: Value): Value | string {
  if (typeof value !== 'string') return value;
  return value.replaceAll('\uffff', '\uffff1').replaceAll('\0', '\uffff0');
}

export function unescapeSqlRow<Row>(row: Row): Row {
  for (const column in row) {
    const value = row[column];
    if (typeof value !== 'string' || !value.includes('\uffff')) continue;
    row[column] = value.replaceAll('\uffff0', '\0').replaceAll('\uffff1', '\uffff') as typeof value;
  }
  return row;
}
