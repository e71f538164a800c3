import type { Paper } from '@/core/reports/model';
import type { Printer } from '@/services/printer/types';

import { scratchFile } from './files';

/** Its "PDF" holds the HTML. */
export function createPrinterStandIn(): Printer & { printed: { html: string; paper: Paper }[] } {
  const printed: { html: string; paper: Paper }[] = [];
  return {
    printed,
    async print(html, paper) {
      printed.push({ html, paper });
      return scratchFile('print.pdf', html);
    },
  };
}
