import qrcode from 'qrcode-generator';

import { labelLink } from '@/core/labels';
import { parentNameOf } from '@/core/locations';
import type { Group } from '@/core/model';
import { markup, type Markup } from '@/core/reports/markup';
import type { Paper } from '@/core/reports/model';

import { printable } from './printable';

const QUIET_ZONE = 4;
const LONG_NAME = 24;

/** A stroke for each run of dark modules. The library's square for each is four times the text. */
function drawCode(text: string): Markup {
  const code = qrcode(0, 'M');
  code.addData(text);
  code.make();
  const side = code.getModuleCount();
  let strokes = '';
  for (let y = 0; y < side; y += 1) {
    const row = Array.from({ length: side }, (_, x) => Number(code.isDark(y, x))).join('');
    for (const run of row.matchAll(/1+/g)) strokes += `M${run.index} ${y}.5h${run[0].length}`;
  }
  const box = [-QUIET_ZONE, -QUIET_ZONE, side + 2 * QUIET_ZONE, side + 2 * QUIET_ZONE].join(' ');
  return markup`<svg viewBox="${box}" shape-rendering="crispEdges"><path stroke="#000" d="${strokes}"/></svg>`;
}

export function drawLabel(place: Group): Markup {
  return markup`<td><div class="label">${drawCode(labelLink(place.id))}<div>
<p dir="auto">${parentNameOf(place)}</p>
<h2 dir="auto" class="${place.name.length > LONG_NAME && 'long'}">${place.name}</h2></div></div></td>`;
}

const sheetStyle = ({ width, height, margin }: Paper): Markup => markup`
@page { size: ${`${width}pt ${height}pt`}; margin: ${`${margin}pt`} }
body { margin: 0; font: 10pt/1.2 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #000; overflow-wrap: anywhere }
table { width: 100%; table-layout: fixed; border-collapse: collapse }
tr { break-inside: avoid; page-break-inside: avoid }
td { padding: 3pt 8pt 3pt 3pt; border: .5pt dashed #999 }
.label { display: flex; align-items: center }
svg { flex: none; width: 92pt; height: 92pt; margin-right: 4pt }
p { margin: 0 0 2pt }
h2 { margin: 0; font-size: 19pt }
.long { font-size: 12pt }`;

/** Two to a row, with lines to cut along. */
export function labelSheet(title: string, labels: readonly Markup[], paper: Paper): string {
  const rows = labels.map(
    (label, at) => at % 2 === 0 && markup`<tr>${label}${labels[at + 1]}</tr>`,
  );
  return printable(title, sheetStyle(paper), markup`<table><col><col>${rows}</table>`);
}
