import { snakeCase } from 'es-toolkit';

import type { IconName, Tone } from '@/constants';
import type { AuditAction, AuditCategory, AuditChange, AuditEntry } from '@/domain/audit/schemas';
import type { Location } from '@/domain/locations/schemas';
import { formatEnumLabel } from '@/lib/format';

export const categoryAppearances: Record<AuditCategory, { label: string; icon: IconName }> = {
  sign_in: { label: 'Sign-ins', icon: 'login' },
  user: { label: 'Staff', icon: 'badge' },
  location: { label: 'Locations', icon: 'warehouse' },
  carrier: { label: 'Carriers', icon: 'local-shipping' },
  company: { label: 'Company', icon: 'business' },
  connection: { label: 'Connections', icon: 'cable' },
};

const actionLabels: Record<string, string> = {
  signed_in: 'Signed in',
  reauthenticated: 'Password confirmed',
  password_refused: 'Wrong password',
  expired_password_refused: 'Expired temporary password',
  code_refused: 'Wrong sign-in code',
  deactivated_user_refused: 'Sign-in while deactivated',
  recovery_code_used: 'Recovery code used',
  user_created: 'Login created',
  user_updated: 'Login changed',
  password_changed: 'Password changed',
  password_reset: 'Password reset',
  authenticator_added: 'Sign-in code set up',
  authenticator_removed: 'Sign-in code removed',
  recovery_codes_replaced: 'New recovery codes',
  sessions_ended: 'Devices signed out',
  queued_command_sent: 'Queued work sent for a deactivated login',
  location_created: 'Location added',
  location_updated: 'Location changed',
  carrier_created: 'Carrier added',
  carrier_updated: 'Carrier changed',
  company_updated: 'Company settings changed',
  all_sessions_ended: 'Everyone signed out',
  connection_created: 'Connection added',
  connection_updated: 'Connection changed',
  connection_access_replaced: 'Connection address or keys saved',
} satisfies Record<AuditAction, string>;

const fieldLabels: Record<string, string> = {
  autoDeliverAfterDays: 'Days until delivered',
  fulfillmentLocationId: 'Location',
  fulfillmentMethod: 'Delivery method',
  homeLocationId: 'Home location',
  intervalMinutes: 'Minutes between fetches',
  isChecklistHidden: 'Checklist hidden',
  isCodeRequired: 'Sign-in code required',
  isPaused: 'Paused',
  isWriteBackEnabled: 'Updates the shop',
  lat: 'Latitude',
  lng: 'Longitude',
  unitSystem: 'Units',
  url: 'Address',
};

const ENUM_FIELDS = ['role', 'type', 'channel', 'unitSystem', 'fulfillmentMethod'];

export function getActionLabel({ action }: AuditEntry): string {
  return actionLabels[action] ?? formatEnumLabel(action);
}

export function getActionTone({ action }: AuditEntry): Tone | undefined {
  return action.endsWith('_refused') ? 'danger' : undefined;
}

export function describeChange(
  { field, before, after }: AuditChange,
  locations: readonly Location[],
): string {
  function formatValue(value: unknown): string {
    if (typeof value === 'boolean') return value ? 'Yes' : 'No';
    if (typeof value === 'number') return String(value);
    if (typeof value !== 'string') return 'None';
    if (ENUM_FIELDS.includes(field)) return formatEnumLabel(value);
    return locations.find(({ id }) => id === value)?.name ?? value;
  }
  const values = before === null ? [after] : [before, after];
  return `${fieldLabels[field] ?? formatEnumLabel(snakeCase(field))}: ${values.map(formatValue).join(' → ')}`;
}
