// Only browsers have a document, and a page that can be closed.

export function useDocumentTitle(_title: string): void {}

export function useDocumentColorScheme(_colorScheme: 'dark' | 'light'): void {}

export function useBrowserLeaveGuard(_isEnabled: boolean, _onBlocked: (resume: () => void) => void): void {}
