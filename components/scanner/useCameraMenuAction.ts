import type { MenuAction } from '@/components/core';
import { updateSettings, useSettingsStore } from '@/store/settings';

export function useCameraMenuAction(): MenuAction {
  const isCameraHidden = useSettingsStore((settings) => settings.isCameraHidden);
  return {
    label: isCameraHidden ? 'Show camera' : 'Hide camera',
    icon: isCameraHidden ? 'videocam' : 'videocam-off',
    description: 'A handheld scanner works either way',
    onPress: () => updateSettings({ isCameraHidden: !isCameraHidden }),
  };
}
