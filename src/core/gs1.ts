// A GS1 code is a row of fields, each begun by its number. Field 01 is the product's GTIN.
const SEPARATOR = '\x1d';
/** What some scanners put first to name the kind of symbol. */
const SYMBOL_NAME = /^\](C1|d2|Q3)/;
/** These fields have one length, and so need no separator after them. */
const FIXED_FIELD = /^(00\d{18}|(0[1-3]|41)\d{14}|1[1-7]\d{6}|20\d\d|3[1-6]\d{8})/;
const OPEN_FIELD = /^(10|2[1-5]|3[079]|4[023]|7[0-2]|8[0-2]|9\d)[!-z]+$/;

function fromRow(row: string): string | null {
  let gtin: string | null = null;
  for (let rest of row.split(SEPARATOR)) {
    for (let match; (match = FIXED_FIELD.exec(rest)); rest = rest.slice(match[0].length)) {
      if (rest.startsWith('01')) gtin = match[0].slice(2);
    }
    // A serial number may begin like a field, but hardly goes on like one.
    if (rest !== '' && !OPEN_FIELD.test(rest)) return null;
  }
  return gtin;
}

/** Field 01 as it is scanned, as it is printed with brackets, or as a link. Not yet checked. */
export function gtinIn(text: string): string | null {
  const printed = /^(?:\(\d{2,4}\)[^(]+)*\(01\) ?(\d{14})(?!\d)/.exec(text);
  const link = /^https?:\/\/[^?#]+\/01\/(\d{8}|\d{12,14})(?:[/?#]|$)/i.exec(text);
  return (printed ?? link)?.[1] ?? fromRow(text.replace(SYMBOL_NAME, ''));
}
