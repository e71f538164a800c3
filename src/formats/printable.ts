import { markup, type Markup } from '@/core/reports/markup';

/** A whole document for the printer, which can load and run nothing. */
export const printable = (title: string, style: Markup, body: Markup): string =>
  markup`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${title}</title><style>${style}</style></head><body>
${body}</body></html>`.source;
