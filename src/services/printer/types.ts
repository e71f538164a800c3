import type { Paper } from '@/core/reports/model';

export interface Printer {
  /** Gives a PDF for a `FileHold` to adopt. A browser opens its print dialog and gives null. */
  print: (html: string, paper: Paper) => Promise<string | null>;
}
