import { ONE_OFF } from '@/core/reminders/model';
import type { Chore, Template } from '@/core/reminders/templates';

import { describeRepeat } from './repeats';

export const CHORE_TITLES: Record<Chore, string> = {
  test: 'Test the alarm',
  batteries: 'Change the batteries',
  gauge: 'Check the gauge',
  run: 'Give it a test run',
  service: 'Service',
  bleed: 'Bleed the radiators',
  sweep: 'Have the chimney swept',
  changeFilter: 'Change the filter',
  replaceFilter: 'Replace the filter',
  cleanFilter: 'Clean the filter',
  cleaningCycle: 'Run a cleaning cycle',
  descale: 'Descale',
  salt: 'Top up the salt',
  cleanInside: 'Clean inside',
  defrost: 'Defrost',
  tires: 'Check the tire pressure',
  chain: 'Oil the chain',
  sharpen: 'Sharpen',
  turn: 'Turn the mattress',
  restock: 'Check and restock',
  brushHead: 'Change the brush head',
  backUp: 'Back up',
  charge: 'Charge the battery',
  tune: 'Have it tuned',
};

/** As in "Descale every 2 months". */
export function describeTemplate({ chore, fields: { repeat, every } }: Template): string {
  const rhythm = describeRepeat({ ...ONE_OFF, repeat, every: Number(every) });
  return `${CHORE_TITLES[chore]} ${rhythm?.toLowerCase()}`;
}
