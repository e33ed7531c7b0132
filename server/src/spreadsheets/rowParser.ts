import type { ImportProblem, RecognizedColumn } from '@podyezd/domain';

export interface ParsedRow<Data> {
  /** Null for a row that is skipped or has errors. */
  data: Data | null;
  problems: ImportProblem[];
}

/** Parses the rows of one file in order. Instances are stateful and are not reused. */
export interface RowParser<Data> {
  /** Rates `cells` as the first row of this layout; 0 means that it is not. */
  scoreFirstRow(cells: string[]): number;
  /** Receives the non-empty rows, starting with the first one that scored above 0. */
  parseRow(cells: string[], rowNumber: number): ParsedRow<Data>;
  /** Returns the problems that are detectable only at the end of the file. */
  checkCompleteness?(): ImportProblem[];
  describeColumns(): { columns: RecognizedColumn[]; ignoredHeaders: string[] };
}
