/** Markup that `markup` built, and so may be nested without being escaped again. */
export interface Markup {
  source: string;
}

type Part = Markup | string | false | null | undefined | readonly Part[];

function sourceOf(part: Part): string {
  if (!part) return '';
  if (typeof part === 'string')
    return part.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return 'source' in part ? part.source : part.map(sourceOf).join('');
}

/** Every string put in is escaped, so users' text stays text. */
export function markup(fixed: TemplateStringsArray, ...parts: Part[]): Markup {
  return { source: fixed.map((text, at) => text + sourceOf(parts[at])).join('') };
}
