// Load this with `await import()`, which keeps its libraries out of the launch.
export { csvWriter } from './writeCsv';
export { readWorksheets } from './readFile';
export { itemsOf } from './readItems';
export { findHeadings, tableOf } from './table';
