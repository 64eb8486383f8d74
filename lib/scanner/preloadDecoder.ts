/** A phone's decoder is installed with the app. */
export function preloadDecoder(): void {}
