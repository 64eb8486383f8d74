/** A native modal restores the focus itself. */
export function useFocusRestore(): void {}
