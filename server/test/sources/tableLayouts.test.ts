import { describe, expect, it } from 'vitest';
import { InvalidReleaseError } from '../../src/sources/errors';
import { joinLines, readFixture } from './readFixture';
import { TABLE_LAYOUTS } from './tableLayouts';

describe.each(TABLE_LAYOUTS)('$sourceId', layout => {
  const { sourceId, lines, expected, delimiter = ',', isSummed } = layout;
  const [header, ...rows] = lines;
  const text = joinLines(lines);
  const mapCells = mapLine =>
    joinLines(
      lines.map(line => mapLine(line.split(delimiter)).join(delimiter)),
    );

  it.each([
    ['as published', text],
    ['with CRLF line ends', text.replaceAll('\n', '\r\n')],
    ['with a byte-order mark', `\uFEFF${text}`],
    ['with empty rows', `\n${text.replaceAll('\n', `\n\n${delimiter}\n`)}`],
    ['with decomposed accents', text.normalize('NFD')],
    ['in upper case', text.toUpperCase()],
    ['with its rows reversed', joinLines([header, ...rows.toReversed()])],
    ['with its rows repeated', joinLines([...lines, ...rows])],
    ['with its columns reversed', mapCells(cells => cells.toReversed())],
    ['with a new column', mapCells(cells => ['new', ...cells])],
    [
      'with quoted, padded cells',
      mapCells(cells => cells.map(cell => `" ${cell} "`)),
    ],
  ])('reads the file %s', async (_, body) => {
    const { values, droppedRows } = await readFixture(sourceId, body);

    expect(values).toEqual(expected);
    expect(droppedRows).toEqual([]);
  });

  it('names each renamed column', async () => {
    const columns = header.split(delimiter);
    for (const column of columns) {
      const renamed = columns.map(name => (name === column ? 'renamed' : name));

      await expect(
        readFixture(sourceId, joinLines([renamed.join(delimiter), ...rows])),
      ).rejects.toThrow(`Missing column "${column}"`);
    }
  });

  it('returns no wrong value from a file cut off at any point', async () => {
    for (let length = 0; length < text.length; length++) {
      const body = text.slice(0, length);
      // With no earlier week to compare, a cut between rows gives a smaller sum.
      if (isSummed && body.endsWith('\n')) {
        continue;
      }
      await readFixture(sourceId, body).then(
        ({ values }) => expect(expected).toMatchObject(values),
        error => expect(error).toBeInstanceOf(InvalidReleaseError),
      );
    }
  });
});
