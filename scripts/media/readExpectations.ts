import fs from 'node:fs';
import path from 'node:path';

/** A row of `expected.tsv`. A value that does not apply is empty. */
export type Expectation = { file: string; outcome: string; totalMs: string; creationDate: string };

export function readExpectations(directory: string): Expectation[] {
  const [header, ...rows] = fs
    .readFileSync(path.join(directory, 'expected.tsv'), 'utf8')
    .split(/\r?\n/)
    .filter((line) => line.trim() !== '')
    .map((line) => line.split('\t'));
  return rows.map((row) => {
    const getCell = (column: string) => row[header.indexOf(column)] ?? '';
    return {
      file: getCell('file'),
      outcome: getCell('outcome'),
      totalMs: getCell('total_ms'),
      creationDate: getCell('creation_date'),
    };
  });
}
