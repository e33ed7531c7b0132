import {
  isWarningFault,
  type ImportFault,
  type ImportField,
  type ImportProblem,
} from '@podyezd/domain';
import { CellFault, createProblem } from './problems';

type CellParser<Value> = (text: string) => Value | CellFault;

/** Reads one row's cells by field, collecting a problem for each faulty cell. */
export class TableRow {
  readonly number: number;
  readonly cells: string[];
  readonly problems: ImportProblem[] = [];
  /** Quoted in the row's problems. */
  account: string | null = null;
  private readonly indexByField: Map<ImportField, number>;

  constructor(number: number, cells: string[], indexByField: Map<ImportField, number>) {
    this.number = number;
    this.cells = cells;
    this.indexByField = indexByField;
  }

  get hasErrors(): boolean {
    return this.problems.some((problem) => !isWarningFault(problem.fault));
  }

  hasColumn(field: ImportField): boolean {
    return this.indexByField.has(field);
  }

  getText(field: ImportField): string {
    const index = this.indexByField.get(field);
    return index === undefined ? '' : (this.cells[index] ?? '');
  }

  reportProblem(field: ImportField | null, fault: ImportFault, hint?: string): void {
    const value = field ? this.getText(field) : this.cells.filter(Boolean).join('; ');
    this.problems.push(
      createProblem(this.number, fault, { field, value, hint, account: this.account }),
    );
  }

  /** Returns null for an empty or faulty cell. */
  readOptional<Value>(field: ImportField, parseCell: CellParser<Value>): Value | null {
    const text = this.getText(field);
    if (text === '') return null;
    const result = parseCell(text);
    if (!(result instanceof CellFault)) return result;
    this.reportProblem(field, result.fault);
    return null;
  }

  readRequired<Value>(field: ImportField, parseCell: CellParser<Value>): Value | null {
    if (this.getText(field) === '') this.reportProblem(field, 'missing');
    return this.readOptional(field, parseCell);
  }
}
