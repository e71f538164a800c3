export class OpenElsewhereError extends Error {}
