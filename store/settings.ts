import { z } from 'zod';
import { create } from 'zustand';

import { labelFormatSchema } from '@/domain/printing/schemas';
import { deviceStorage } from '@/lib/storage/deviceStorage';
import { parseJson } from '@/lib/storage/keyValueStorage';
import { showErrorToast } from '@/lib/showErrorToast';

export const SETTINGS_KEY = 'settings';

const settingsSchema = z.object({
  theme: z.enum(['dark', 'light']).catch('dark'),
  labelFormat: labelFormatSchema.catch('pdf'),
  isScanSoundEnabled: z.boolean().catch(true),
  isCameraHidden: z.boolean().catch(false),
  hasCharacterShortcuts: z.boolean().catch(true),
  /** Per user, because staff share phones. */
  defaultLocationIdByUserId: z.record(z.string(), z.string().nullable()).catch({}),
});
type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = create<Settings>(() => settingsSchema.parse({}));

export async function loadSettings(): Promise<void> {
  const settings = parseJson(await deviceStorage.getItem(SETTINGS_KEY), settingsSchema);
  if (settings) useSettingsStore.setState(settings);
}

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
  deviceStorage.setItem(SETTINGS_KEY, JSON.stringify(useSettingsStore.getState())).catch(showErrorToast);
}
