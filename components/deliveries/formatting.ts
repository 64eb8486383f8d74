import { statuses, type StatusAppearance } from '@/constants';
import { checkInFlagLabels } from '@/domain/deliveries/labels';
import type { CheckInFlag, RouteSummary, Stop, StopOrder } from '@/domain/deliveries/schemas';
import type { DeliveryWindow } from '@/domain/orders/schemas';
import { useCompany } from '@/hooks/useCompany';
import { formatDistance, formatDuration, formatMoney, joinDetails } from '@/lib/format';

export type DistanceFormatter = (distanceM: number) => string;

/** Formats distances in the company's units. */
export function useDistanceFormatter(): DistanceFormatter {
  const unitSystem = useCompany().data?.unitSystem ?? 'metric';
  return (distanceM) => formatDistance(distanceM, unitSystem);
}

export function formatWindow({ start, end }: DeliveryWindow): string {
  return `${start}–${end}`;
}

export function formatCashDue({ amountDue, currency }: StopOrder): string | null {
  return amountDue && Number(amountDue) > 0 ? formatMoney(amountDue, currency) : null;
}

export function formatRouteLength(
  { distanceKm, etaMinutes, isEstimate }: Pick<RouteSummary, 'distanceKm' | 'etaMinutes' | 'isEstimate'>,
  formatLength: DistanceFormatter,
): string {
  const length = joinDetails([
    distanceKm > 0 && formatLength(distanceKm * 1_000),
    formatDuration(etaMinutes),
  ]);
  return isEstimate ? `${length} (estimated)` : length;
}

export function getFlagAppearance(flag: CheckInFlag): StatusAppearance {
  return flag === 'no_gps' ? statuses.flag.noGps : statuses.flag.flagged;
}

export function formatCheckInPosition({ flag, distanceM }: Stop, formatLength: DistanceFormatter): string {
  return joinDetails([
    flag && flag !== 'distance_exceeded' && checkInFlagLabels[flag],
    distanceM !== null && `${formatLength(distanceM)} from the stop`,
  ]);
}
