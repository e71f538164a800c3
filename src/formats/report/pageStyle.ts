import { markup, type Markup } from '@/core/reports/markup';
import type { Paper } from '@/core/reports/model';

/** In points, with room for a long name. */
const APPENDIX_HEADING_HEIGHT = 90;

/** Black on white whatever the theme, since it is for paper. */
export const pageStyle = ({ width, height, margin }: Paper): Markup => markup`
@page { size: ${`${width}pt ${height}pt`}; margin: ${`${margin}pt`};
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #555 } }
body { margin: 0; font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #111; overflow-wrap: anywhere }
h1 { margin: 0; font-size: 22pt }
h2 { margin: 0; font-size: 11pt; break-after: avoid; page-break-after: avoid }
p { margin: 2pt 0 14pt }
.quiet, dt { color: #555; font-size: 8.5pt }
dl { display: flex; flex-wrap: wrap; gap: 8pt 4%; margin: 0 0 18pt }
dl div { width: 48%; border-bottom: .5pt solid #999 }
dl div:last-child { width: 100% }
dd { margin: 0; min-height: 15pt; white-space: pre-wrap }
table { width: 100%; border-collapse: collapse }
thead { display: table-header-group }
thead, .lead, .lead tr, .more, .more tr, .ending, .closing, li, .appendix { break-inside: avoid; page-break-inside: avoid }
.notes { break-before: avoid; page-break-before: avoid }
.prose { white-space: pre-wrap }
th, td { padding: 5pt; text-align: left; vertical-align: top }
th { border-bottom: 1.2pt solid #111; font-size: 8.5pt; white-space: nowrap }
.lead { border-top: .5pt solid #bbb }
.citation { color: #111; white-space: nowrap }
.figure { text-align: right; white-space: nowrap }
.item { width: 100% }
.wide { padding-top: 0 }
.cover { float: left; width: 49pt }
.cover ~ div { margin-left: 49pt }
.photo { display: block; object-fit: contain; background: #f3f3f3 }
.cover .photo { width: 42pt; height: 42pt }
.pair { display: flex; align-items: flex-end; gap: 10pt; margin-top: 3pt }
figure { width: 208pt; margin: 0 }
figure .photo { max-width: 208pt; max-height: 208pt }
.enclosures { margin-top: 20pt }
ul { margin: 0; padding: 0; list-style: none }
li { margin-top: 4pt }
.appendix { break-before: page; page-break-before: always }
.appendix img { width: 100%; height: ${`${height - 2 * margin - APPENDIX_HEADING_HEIGHT}pt`}; margin-top: 8pt; object-position: top; background: none }
.closing td { padding: 4pt 0 0 }
.total { display: flex; justify-content: space-between; padding: 8pt 5pt; border-top: 1.2pt solid #111; font-size: 12pt; font-weight: bold }
.signing { display: flex; gap: 4%; margin-top: 44pt }
.signing div { flex: 1; padding-top: 3pt; border-top: .5pt solid #111 }`;
