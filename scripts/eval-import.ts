// npm run -s eval:import -- FILE [LOCALE]
// Prints what the import screen would add, and what it would point out. See docs/spreadsheets.md.
import { resolve } from 'node:path';

import { importCopy } from '@/i18n/importing';
import { describeError } from '@/i18n/problems';
import { createTestContext } from '@/testing/context';
import { LOCALES } from '@/testing/locales';
import { previewFile, withNames } from '@/testing/spreadsheets';

const [path, tag = 'en-US'] = process.argv.slice(2);
const locale = Object.values(LOCALES).find((each) => each.tag === tag);

async function evaluate(file: string): Promise<unknown> {
  const app = await createTestContext({ locale, premium: true, now: new Date().toISOString() });
  const { source, items, made, questions, remarks } = await previewFile(app, file);
  const { length: sheetCount } = source.sheets;
  return {
    items: items.map((item) => ({ ...withNames(item, made), priceMinor: item.purchasePriceMinor })),
    problems: [
      ...(sheetCount > 1 ? [importCopy.oneSheetAtATime(sheetCount)] : []),
      ...questions.map(({ column, cell }) => importCopy.question(column.heading, cell)),
      ...remarks,
    ],
  };
}

if (!path || !locale) {
  const tags = Object.values(LOCALES).map((each) => each.tag);
  console.error(`Usage: npm run -s eval:import -- FILE [${tags.join(' | ')}]`);
  process.exit(2);
}

evaluate(resolve(process.env.INIT_CWD ?? '.', path)).then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error: unknown) => {
    console.error(describeError(error));
    process.exitCode = 1;
  },
);
