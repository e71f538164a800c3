/** Logs only the kind of an error: its message may quote a request, an answer or a key. */
export function logFault(source: string, error: unknown): void {
  const { name, code, statusCode } = Object(error) as Record<string, unknown>;
  console.error(`${source} failed: ${[name, code, statusCode].filter(Boolean).join(' ')}`);
}
