import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ListRow, Text } from '@/components/core';
import type { Stop } from '@/domain/deliveries/schemas';
import { formatTime } from '@/lib/format';

import { formatCheckInPosition, getFlagAppearance, useDistanceFormatter } from '../formatting';

export function CheckInRow({ stop }: { stop: Stop }): ReactNode {
  const formatLength = useDistanceFormatter();
  const { checkInAt, checkInLat, checkInLng, flag, note } = stop;
  if (!checkInAt) return null;
  const coordinates = compact([checkInLat?.toFixed(5), checkInLng?.toFixed(5)]).join(', ');
  return (
    <ListRow
      icon={flag ? getFlagAppearance(flag).icon : 'where-to-vote'}
      tone={flag ? 'warning' : 'success'}
      title={`Checked in at ${formatTime(checkInAt)}`}
      subtitle={compact([formatCheckInPosition(stop, formatLength), coordinates]).join('\n')}
    >
      {note ? <Text color="subtle">“{note}”</Text> : null}
    </ListRow>
  );
}
