import type { Href } from 'expo-router';

import type { IconName, StatusAppearance } from '@/constants';
import type { Connection, ConnectionType } from '@/domain/imports/connections';
import { formatCount } from '@/lib/format';

import { isConnectionError } from '../summaryText';

export const typeAppearances: Record<ConnectionType, { label: string; description: string; icon: IconName }> =
  {
    woocommerce: {
      label: 'WooCommerce',
      description: 'Fetches orders and products. Can send back tracking and stock',
      icon: 'storefront',
    },
    feed: {
      label: 'Order feed',
      description: 'Fetches an order export from a web address',
      icon: 'rss-feed',
    },
    file: {
      label: 'Uploaded files',
      description: 'Exports from Shopify, Amazon, eBay, Etsy or a spreadsheet',
      icon: 'upload-file',
    },
  };

export function getConnectionHref(id: string): Href {
  return `/connection/${id}`;
}

export function getConnectionStatus({ isPaused, lastRunSummary }: Connection): StatusAppearance {
  if (isPaused) return { label: 'Paused', tone: 'neutral', icon: 'pause' };
  if (!lastRunSummary) return { label: 'No imports yet', tone: 'neutral', icon: 'schedule' };
  if (lastRunSummary.errors.some(isConnectionError))
    return { label: 'Failing', tone: 'danger', icon: 'error' };
  if (lastRunSummary.failedCount > 0)
    return {
      label: `${formatCount(lastRunSummary.failedCount, 'order')} failed`,
      tone: 'warning',
      icon: 'flag',
    };
  return { label: 'Working', tone: 'success', icon: 'check-circle' };
}

export function formatSchedule(intervalMinutes: number | null): string {
  if (!intervalMinutes) return 'Only when asked';
  return intervalMinutes === 60 ? 'Every hour' : `Every ${formatCount(intervalMinutes, 'minute')}`;
}
