export { POSITION_CELLS, POSITION_HEADINGS, readCells } from './cells';
export { carryOut, outcomeOf, refusedRow, type ImportPlan } from './importer';
export { readTable, type TableForm, type TableRow } from './table';
export { textOf } from './text';
