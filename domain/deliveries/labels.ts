import type { CheckInFlag, FailReason } from './schemas';

export const failReasonLabels: Record<FailReason, string> = {
  absent: 'Customer absent',
  refused: 'Refused',
  wrong_address: 'Wrong address',
};

export const checkInFlagLabels: Record<CheckInFlag, string> = {
  distance_exceeded: 'Too far from the stop',
  no_gps: 'No GPS',
  low_accuracy: 'Weak GPS signal',
  no_coordinates: 'Address not on the map',
};
