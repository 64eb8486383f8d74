/** A phone's build holds its own files, and is updated through the app store. */
export function startLatestRelease(startApp: () => void): void {
  startApp();
}
