import { compact } from 'es-toolkit';
import { type ReactNode, type RefObject, useRef, useState } from 'react';
import { Platform, View } from 'react-native';

import type { IconName } from '@/constants';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { getMarkerProps } from '@/lib/keyboard/markers';

import type { ButtonProps } from '../actions/Button';
import { IconButton } from '../actions/IconButton';
import { ListRow } from '../display/ListRow';
import { Popover } from './Popover';
import { Sheet } from './Sheet';

/** UIKit would present an action's picker or sheet on the closing menu, and then dismiss it instead of the menu. */
const IOS_ACTION_DELAY_MS = 150;

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** What the action does, or why it is disabled. */
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface OpenMenuProps {
  title: string;
  actions: MenuAction[];
  anchorRef: RefObject<View | null>;
  onClose: () => void;
}

/** A popover in a desktop browser, and a sheet elsewhere. */
function OpenMenu({ title, actions, anchorRef, onClose }: OpenMenuProps): ReactNode {
  const { isDesktop } = useBreakpoints();
  const rows = (
    <View {...getMarkerProps('menu')}>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          tone={action.isDestructive ? 'danger' : 'info'}
          trailing={null}
          isDisabled={action.isDisabled}
          onPress={() => {
            onClose();
            if (Platform.OS === 'ios') setTimeout(action.onPress, IOS_ACTION_DELAY_MS);
            else action.onPress();
          }}
        />
      ))}
    </View>
  );
  return isDesktop && Platform.OS === 'web' ? (
    <Popover title={title} anchorRef={anchorRef} onClose={onClose}>
      {rows}
    </Popover>
  ) : (
    <Sheet isOpen isFullBleed title={title} onClose={onClose}>
      {rows}
    </Sheet>
  );
}

interface ActionMenuProps {
  /** Falsy entries are skipped, so that an entry can be `canCancel && {...}`. */
  actions: readonly (MenuAction | false | null | undefined)[];
  label?: string;
  title?: string;
  icon?: IconName;
  variant?: ButtonProps['variant'];
}

/** An icon button that opens a screen's secondary actions. It renders nothing when there are none. */
export function ActionMenu({
  actions,
  label = 'More actions',
  title = label,
  icon = 'more-vert',
  variant,
}: ActionMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const buttonRef = useRef<View>(null);
  const availableActions = compact(actions);
  if (availableActions.length === 0) return null;

  return (
    <>
      <IconButton
        ref={buttonRef}
        variant={variant}
        icon={icon}
        label={label}
        shortcut="openMenu"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OpenMenu
          title={title}
          actions={availableActions}
          anchorRef={buttonRef}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
