// npm run -s eval:schedule -- CASES.json RESULTS.json
// Writes, for each case, the instants that the planner arms. docs/reminders.md gives the format.
import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { plannedInstants, type ScheduleCase } from '@/testing/reminders/scheduleCases';

const [casesPath, resultsPath] = process.argv
  .slice(2)
  .map((path) => resolve(process.env.INIT_CWD ?? '.', path));

if (!casesPath || !resultsPath) {
  console.error('Usage: npm run -s eval:schedule -- CASES.json RESULTS.json');
  process.exit(2);
}

try {
  const cases = JSON.parse(readFileSync(casesPath, 'utf8')) as ScheduleCase[];
  writeFileSync(resultsPath, `${JSON.stringify(cases.map(plannedInstants), null, 2)}\n`);
} catch (error) {
  console.error(`eval:schedule: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
