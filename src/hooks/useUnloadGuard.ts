/** Only a browser can be asked before the app is closed. */
export function useUnloadGuard(_unsaved: boolean, _holdsBack?: boolean): void {}
