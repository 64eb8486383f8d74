import type { Href } from 'expo-router';
import { type ReactNode, use } from 'react';
import { Platform } from 'react-native';

import {
  LastUpdated,
  Screen,
  ScreenHeader,
  type ScreenHeaderProps,
  type ScreenProps,
} from '@/components/core';
import { ScanButton } from '@/components/scans/ScanButton';
import { useDocumentTitle } from '@/hooks/useBrowserPage';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { goBack } from '@/lib/navigation';

import { OfflineBanner } from './OfflineBanner';
import { SyncBadge } from './SyncBadge';
import { TabRootContext } from './TabRootContext';

interface ScreenLayoutProps
  extends
    Omit<ScreenProps, 'header' | 'hasBottomInset' | 'children'>,
    Pick<ScreenHeaderProps, 'title' | 'subtitle' | 'status' | 'actions' | 'onBack'> {
  children?: ReactNode;
  /** Where Back leads when the screen was opened directly by a link. */
  backHref?: Href;
  /** For the detail pane of a SplitView, whose list pane already has Back, the sync badge and the banner. */
  isPane?: boolean;
  /** From `useOfflineUpdatedAt`. Shows "Last updated" in the header. */
  offlineUpdatedAt?: number;
}

/** A component of its own, so that a change of focus does not render the layout. */
function DocumentTitle({ title }: { title: string }): ReactNode {
  useDocumentTitle(title);
  return null;
}

function HardwareBack({ onBack }: { onBack: () => void }): ReactNode {
  useHardwareBack(onBack);
  return null;
}

/** The frame of every signed-in screen. */
export function ScreenLayout({
  title,
  subtitle,
  status,
  actions,
  backHref,
  onBack,
  isPane = false,
  offlineUpdatedAt,
  children,
  ...screenProps
}: ScreenLayoutProps): ReactNode {
  const isTabRoot = use(TabRootContext);

  const header = (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      status={status}
      isDetail={isPane || !isTabRoot}
      onBack={isPane || isTabRoot ? undefined : (onBack ?? (() => goBack(backHref)))}
      actions={
        <>
          {actions}
          {isTabRoot && !isPane && <ScanButton />}
          {!isPane && <SyncBadge isCompact={!isTabRoot || actions !== undefined} />}
        </>
      }
      banner={
        <>
          {!isPane && <OfflineBanner />}
          {offlineUpdatedAt !== undefined && <LastUpdated at={offlineUpdatedAt} />}
        </>
      }
    />
  );
  return (
    <Screen {...screenProps} header={header} hasBottomInset={!isTabRoot}>
      <DocumentTitle title={title} />
      {onBack && Platform.OS === 'android' && <HardwareBack onBack={onBack} />}
      {children}
    </Screen>
  );
}
