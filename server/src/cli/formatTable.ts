type Cell = string | number | null | undefined;

/** Left-aligned columns, with the keys of the first row as the header. */
export const formatTable = (rows: Record<string, Cell>[]): string => {
  const columns = Object.keys(rows[0] ?? {}).map(header => {
    const cells = [header, ...rows.map(row => String(row[header] ?? '-'))];
    const width = Math.max(...cells.map(cell => cell.length));
    return cells.map(cell => cell.padEnd(width));
  });
  return Array.from({ length: rows.length + 1 }, (_, lineIndex) =>
    columns
      .map(cells => cells[lineIndex])
      .join('  ')
      .trimEnd(),
  ).join('\n');
};
