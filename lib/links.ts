import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Position } from '@/domain/planning/travel';

import { showToast } from './toast';

export function openLink(url: string): void {
  openURL(url).catch(() => showToast({ type: 'error', title: 'No app on this device can open that.' }));
}

/** Drops the formatting, and the "(0)" that some people write after a country code. */
export function callPhoneNumber(phone: string): void {
  const [number = ''] = /\+?[\d(][\d\s()./-]*/.exec(phone) ?? [];
  openLink(`tel:${number.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`);
}

function isAppleDevice(): boolean {
  return Platform.OS === 'web' ? /iPhone|iPad|Macintosh/.test(navigator.userAgent) : Platform.OS === 'ios';
}

/** A browser on Windows or Linux has no handler for a map link, and ignores one without an error. */
export function hasNavigationApp(): boolean {
  return Platform.OS !== 'web' || isAppleDevice() || navigator.userAgent.includes('Android');
}

async function copyAddress(address: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(address);
    showToast({ title: 'Address copied', message: 'Paste it into your map for directions.' });
  } catch {
    showToast({ type: 'error', title: "This browser didn't allow copying.", message: address });
  }
}

/** Opens the device's own navigation app at `position`, or else at `address`. Without one, copies `address`. */
export function openNavigationApp(address: string, position: Position | null): void {
  if (!hasNavigationApp()) return void copyAddress(address);
  const destination = position ? `${position.lat},${position.lng}` : encodeURIComponent(address);
  openLink(isAppleDevice() ? `maps://?daddr=${destination}&dirflg=d` : `geo:0,0?q=${destination}`);
}
