import type { ImportFault, ImportProblem } from '@podyezd/domain';

const MAX_QUOTED_LENGTH = 120;

export function createProblem(
  row: number,
  fault: ImportFault,
  details: Partial<ImportProblem> = {},
): ImportProblem {
  const { field = null, account = null, value, hint = null } = details;
  return { row, fault, field, account, value: value?.slice(0, MAX_QUOTED_LENGTH) ?? null, hint };
}

/** Thrown when the rest of the file cannot be read. */
export class FileError extends Error {
  readonly problems: ImportProblem[];

  constructor(...problems: ImportProblem[]) {
    super(`Unreadable file: ${problems.map((problem) => problem.fault).join(', ')}`);
    this.problems = problems;
  }
}

/** Returned by a cell parser instead of a value. */
export class CellFault {
  readonly fault: ImportFault;

  constructor(fault: ImportFault) {
    this.fault = fault;
  }
}
