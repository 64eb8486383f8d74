import { startTransition, useOptimistic, type ReactNode } from 'react';

import { QueryView, Section, SwitchRow } from '@/components/core';
import { AlertPermissionBanner, notificationAppearances } from '@/components/notifications';
import type { NotificationPref } from '@/domain/notifications/schemas';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNotificationPrefs, useSetNotificationPref } from '@/hooks/useNotifications';

function NotificationSwitch({
  pref: { type, enabled },
  isDisabled,
}: {
  pref: NotificationPref;
  isDisabled: boolean;
}): ReactNode {
  const setPref = useSetNotificationPref();
  const [isChecked, setIsChecked] = useOptimistic(enabled);
  const { label, description, icon } = notificationAppearances[type];

  function handleChange(isEnabled: boolean): void {
    startTransition(async () => {
      setIsChecked(isEnabled);
      await setPref.submit({ body: { type, enabled: isEnabled } });
    });
  }

  return (
    <SwitchRow
      label={label}
      description={description}
      icon={icon}
      isChecked={isChecked}
      isDisabled={isDisabled}
      onChange={handleChange}
    />
  );
}

export function NotificationSettings(): ReactNode {
  const query = useNotificationPrefs();
  const isOnline = useIsOnline();
  return (
    <QueryView query={query} sectionTitle="Notifications">
      {({ items }) => (
        <>
          <Section
            title="Notifications"
            caption={isOnline ? 'These apply on all your devices.' : 'Changing these needs a connection.'}
          >
            {items.map((pref) => (
              <NotificationSwitch key={pref.type} pref={pref} isDisabled={!isOnline} />
            ))}
          </Section>
          <AlertPermissionBanner />
        </>
      )}
    </QueryView>
  );
}
