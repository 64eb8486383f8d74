import { Fragment, type ReactNode } from 'react';

import { KeyCap, Row, Section, Sheet, Stack, SwitchRow, Text } from '@/components/core';
import { isCharacterBinding, listShortcuts, screenShortcuts, type Shortcut } from '@/lib/keyboard/shortcuts';
import { updateSettings, useSettingsStore } from '@/store/settings';
import { closeShortcutSheet } from '@/store/shortcutSheet';

import { useDestinations } from './destinations';

const KEY_LABELS: Record<string, string> = {
  Mod: navigator.userAgent.includes('Mac') ? '⌘' : 'Ctrl',
  ArrowDown: '↓',
  ArrowUp: '↑',
  Escape: 'Esc',
};

function Conjunction({ text }: { text: string }): ReactNode {
  return (
    <Text variant="bodySmall" color="muted">
      {text}
    </Text>
  );
}

function BindingKeys({ binding }: { binding: string }): ReactNode {
  return binding.split(' ').map((chord, index) => (
    <Fragment key={chord}>
      {index > 0 && <Conjunction text="then" />}
      {chord.split('+').map((key) => (
        <KeyCap key={key} label={KEY_LABELS[key] ?? key} />
      ))}
    </Fragment>
  ));
}

function ShortcutRow({ label, bindings }: Shortcut): ReactNode {
  return (
    <Row gap="xs">
      <Stack isFlexible>
        <Text>{label}</Text>
      </Stack>
      {bindings.map((binding, index) => (
        <Fragment key={binding}>
          {index > 0 && <Conjunction text="or" />}
          <BindingKeys binding={binding} />
        </Fragment>
      ))}
      {bindings.length === 0 && <Text color="muted">Off</Text>}
    </Row>
  );
}

export function ShortcutSheet(): ReactNode {
  const hasCharacterShortcuts = useSettingsStore((settings) => settings.hasCharacterShortcuts);
  const shortcutsByTitle: Record<string, Shortcut[]> = {
    'In a list': Object.values(listShortcuts),
    'On a screen': Object.values(screenShortcuts),
    'Go to': useDestinations().map(({ label, binding }) => ({ label, bindings: [binding] })),
  };
  return (
    <Sheet isOpen title="Keyboard shortcuts" onClose={closeShortcutSheet}>
      <Section>
        <SwitchRow
          label="Single-key shortcuts"
          description="Turn off if you dictate, or press keys by accident"
          icon="keyboard"
          isChecked={hasCharacterShortcuts}
          onChange={(isChecked) => updateSettings({ hasCharacterShortcuts: isChecked })}
        />
      </Section>
      {Object.entries(shortcutsByTitle).map(([title, shortcuts]) => (
        <Section key={title} title={title} variant="padded">
          <Stack gap="sm">
            {shortcuts.map(({ label, bindings }) => (
              <ShortcutRow
                key={label}
                label={label}
                bindings={bindings.filter((binding) => hasCharacterShortcuts || !isCharacterBinding(binding))}
              />
            ))}
          </Stack>
        </Section>
      ))}
    </Sheet>
  );
}
