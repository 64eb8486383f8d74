import type { ReactNode } from 'react';

import { Section, SwitchRow } from '@/components/core';
import { LocationField } from '@/components/locations';
import { ScreenLayout } from '@/components/shell';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useCurrentUser, usePermission } from '@/hooks/useSession';
import { updateSettings, useSettingsStore } from '@/store/settings';

import { LabelPrinterSettings } from './LabelPrinterSettings';
import { NotificationSettings } from './NotificationSettings';

export function SettingsScreen(): ReactNode {
  const { homeLocationId } = useCurrentUser();
  const canReadInventory = usePermission('inventory.read');
  const { defaultLocationId, setDefaultLocationId } = useDefaultLocation();
  const { theme, isScanSoundEnabled } = useSettingsStore();
  return (
    <ScreenLayout title="Settings" backHref="/more">
      <NotificationSettings />
      {canReadInventory && (
        <Section
          title="Where you work"
          variant="padded"
          caption="Orders, dispatch and stock work on this device start at this location."
        >
          <LocationField
            label="Default location"
            value={defaultLocationId}
            onChange={(locationId) => setDefaultLocationId(locationId === homeLocationId ? null : locationId)}
          />
        </Section>
      )}
      <Section title="This device">
        <SwitchRow
          label="Sunlight mode"
          description="A light screen for bright places"
          icon="wb-sunny"
          isChecked={theme === 'light'}
          onChange={(isLight) => updateSettings({ theme: isLight ? 'light' : 'dark' })}
        />
        <SwitchRow
          label="Scan sound"
          description="A tone for every scan"
          icon="volume-up"
          isChecked={isScanSoundEnabled}
          onChange={(isEnabled) => updateSettings({ isScanSoundEnabled: isEnabled })}
        />
      </Section>
      {canReadInventory && <LabelPrinterSettings />}
    </ScreenLayout>
  );
}
