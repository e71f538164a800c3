// As SQLite, browsers, Android and iOS word it. A browser's SQLite calls a full quota an I/O error.
const WORDS =
  /disk is full|disk I\/O error|QuotaExceeded|ENOSPC|No space left|enough space|out of space/i;

export const isStorageFull = (error: unknown): boolean => WORDS.test(String(error));
