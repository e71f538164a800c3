const MOST_KEPT = 500;

/** Keeps the latest results of `work`, since each key repeats most words and rows of the last. */
export function keepingLatest<Result>(work: (text: string) => Result): (text: string) => Result {
  const kept = new Map<string, Result>();
  return (text) => {
    let result = kept.get(text);
    if (result === undefined) {
      if (kept.size === MOST_KEPT) kept.clear();
      kept.set(text, (result = work(text)));
    }
    return result;
  };
}
