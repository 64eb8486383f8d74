export interface Shortcut {
  label: string;
  /** Alternatives. `+` joins a chord, a space separates the keys of a sequence, and `Mod` is Ctrl or ⌘. */
  bindings: readonly string[];
}

export const screenShortcuts = {
  search: { label: 'Search', bindings: ['/', 'Mod+K'] },
  filter: { label: 'Filters', bindings: ['F'] },
  create: { label: 'New order, customer or other record', bindings: ['N'] },
  openMenu: { label: 'More actions, or bulk actions', bindings: ['.'] },
  runMainAction: { label: 'Press the main button', bindings: ['Mod+Enter'] },
  back: { label: 'Back', bindings: ['U'] },
  showHelp: { label: 'Show these shortcuts', bindings: ['?', 'Mod+/'] },
} satisfies Record<string, Shortcut>;

export const listShortcuts = {
  nextRow: { label: 'Next row', bindings: ['ArrowDown', 'J'] },
  previousRow: { label: 'Previous row', bindings: ['ArrowUp', 'K'] },
  firstRow: { label: 'First row', bindings: ['Home'] },
  lastRow: { label: 'Last loaded row', bindings: ['End'] },
  activate: { label: 'Open the row', bindings: ['Enter'] },
  toggleRow: { label: 'Select the row', bindings: ['X'] },
  extendDown: { label: 'Select downwards', bindings: ['Shift+ArrowDown'] },
  extendUp: { label: 'Select upwards', bindings: ['Shift+ArrowUp'] },
  selectAll: { label: 'Select all loaded rows', bindings: ['Mod+A'] },
  dismiss: { label: 'Clear the selection', bindings: ['Escape'] },
} satisfies Record<string, Shortcut>;

export type ListShortcutName = keyof typeof listShortcuts;
export type ShortcutName = keyof typeof screenShortcuts | ListShortcutName;

/** WCAG 2.1.4 requires that users can turn off a `binding` of printable characters alone. */
export function isCharacterBinding(binding: string): boolean {
  return binding.split(' ').every((chord) => chord.length === 1);
}
