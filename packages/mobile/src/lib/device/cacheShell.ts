/** On a phone the app's own files are always there. */
export function cacheShell(): void {}
