import { readdirSync } from 'node:fs';

/** The path of every screen, read from `app/` so that a new route cannot be forgotten. */
export const ROUTES = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map(
    (file) => `/${file.replace(/\\/g, '/').replace(/\(tabs\)\/|\/?index\.tsx$|\.tsx$|\+/g, '')}`,
  );

/** `ids` are by the route's first part, such as `item`. */
export function pathOf(route: string, ids: Record<string, string>): string {
  return route.replace(/(\w+)\/\[id\]/, (_, kind: string) => `${kind}/${ids[kind]}`);
}
