// Load this with `await import()`, which keeps its libraries out of the launch.
export { csvWriter } from './writeCsv';
