import { difference, partition, union } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import {
  ActionBar,
  Button,
  ConfirmDialog,
  Icon,
  ListRow,
  ProgressBar,
  Row,
  Section,
  Stack,
  StatusChip,
  Text,
} from '@/components/core';
import { summarizeContents } from '@/components/packing/BoxContents';
import { ScannerViewfinder, type ScanResult } from '@/components/scanner';
import { ScreenLayout } from '@/components/shell';
import { normalizeCode } from '@/domain/barcodes/normalize';
import type { Scan } from '@/domain/barcodes/scan';
import { isStopOpen } from '@/domain/deliveries/rules';
import type { DeliveryRoute, Stop } from '@/domain/deliveries/schemas';
import { getBoxContents } from '@/domain/orders/boxContents';
import { useRoute } from '@/hooks/deliveries/useDeliveries';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { useDraft } from '@/hooks/useDraft';
import { useStartRoute } from '@/hooks/deliveries/useVisitCommands';
import { useOfflineUpdatedAt } from '@/hooks/useOfflineUpdatedAt';
import { formatBoxCount } from '@/lib/format';
import { goBack } from '@/lib/navigation';

import { RecordFallback } from '../RecordFallback';
import { sourceCancellationChip } from './StopChips';
import { StopNumber } from './StopNumber';

const MAX_NAMED_BOX_COUNT = 6;
const scannedMarksSchema = z.array(z.string());
const noScannedMarks: string[] = [];

type LoadedStop = Stop & { missingMarks: string[] };

function summarizeMissingBoxes(stops: readonly LoadedStop[]): string {
  const lines = stops.flatMap(({ seq, missingMarks }) =>
    (missingMarks.length > 0 ? missingMarks : ['not packed yet']).map((mark) => `Stop ${seq}: ${mark}`),
  );
  const otherCount = lines.splice(MAX_NAMED_BOX_COUNT).length;
  return [...lines, ...(otherCount > 0 ? [`and ${otherCount} more`] : [])].join('\n');
}

function LoadedStopRow({ stop }: { stop: LoadedStop }): ReactNode {
  const { order, missingMarks } = stop;
  const boxContents = getBoxContents(order);
  return (
    <ListRow
      leading={<StopNumber stop={stop} />}
      title={order.customerName}
      subtitle={order.boxMarks.length === 0 ? 'Not packed yet' : null}
    >
      {order.isCancelledAtSource && <StatusChip {...sourceCancellationChip} />}
      {order.boxMarks.map((mark, index) => {
        const isLoaded = !missingMarks.includes(mark);
        const summary = summarizeContents(boxContents[index]);
        return (
          <Row key={mark} align="start">
            <Icon
              name={isLoaded ? 'check-circle' : 'radio-button-unchecked'}
              size={20}
              color={isLoaded ? 'success' : 'muted'}
            />
            <Stack gap="none" isFlexible>
              <Text weight="medium" isTabular>
                {isLoaded ? `${mark} · loaded` : mark}
              </Text>
              {summary ? <Text color="muted">{summary}</Text> : null}
            </Stack>
          </Row>
        );
      })}
    </ListRow>
  );
}

function LoadCheck({
  route,
  offlineUpdatedAt,
}: {
  route: DeliveryRoute;
  offlineUpdatedAt: number | undefined;
}): ReactNode {
  const draft = useDraft(`load:${route.id}`, scannedMarksSchema, noScannedMarks);
  const startRoute = useStartRoute(route);
  // A van can be loaded the evening before, which must not start its route.
  const isStarting = route.date <= useBusinessClock().today && !route.startedAt;
  const [isConfirming, setIsConfirming] = useState(false);

  const stops = route.stops
    .filter(isStopOpen)
    .map((stop) => ({ ...stop, missingMarks: difference(stop.order.boxMarks, draft.value) }))
    .reverse();
  const [loadedStops, missingStops] = partition(
    stops,
    (stop) => stop.order.boxMarks.length > 0 && stop.missingMarks.length === 0,
  );
  const boxCount = stops.flatMap((stop) => stop.order.boxMarks).length;
  const loadedCount = boxCount - stops.flatMap((stop) => stop.missingMarks).length;

  function handleScan({ text }: Scan): ScanResult {
    const code = normalizeCode(text);
    const stop = stops.find(({ order }) => [...order.boxMarks, order.trackingNo].includes(code));
    if (!stop) return { outcome: 'mismatch', message: 'Box not on this route' };

    // A label identifies a box only when the order has no other.
    const { boxMarks, customerName } = stop.order;
    const mark = boxMarks.find((boxMark) => boxMark === code || boxMarks.length === 1);
    if (!mark)
      return {
        outcome: 'mismatch',
        message: `Scan each of the ${boxMarks.length} box marks of stop ${stop.seq}`,
      };
    if (draft.getValue().includes(mark))
      return { outcome: 'duplicate', message: `Already loaded for stop ${stop.seq}` };
    draft.update((marks) => union(marks, [mark]));
    return { outcome: 'match', message: `Stop ${stop.seq}: ${customerName}` };
  }

  async function finishCheck(): Promise<void> {
    setIsConfirming(false);
    if (isStarting && !(await startRoute())) return;
    goBack('/deliveries');
    if (isStarting || route.startedAt) draft.clear();
  }

  const isComplete = missingStops.length === 0;
  return (
    <ScreenLayout
      title="Check load"
      subtitle="Scan each box into the van"
      backHref="/deliveries"
      offlineUpdatedAt={offlineUpdatedAt}
      footer={
        <ActionBar>
          <Button
            label={isStarting ? 'Start route' : 'Finish check'}
            variant={isComplete ? 'primary' : 'secondary'}
            onPress={() => (isComplete ? void finishCheck() : setIsConfirming(true))}
          />
        </ActionBar>
      }
    >
      <ScannerViewfinder onScan={handleScan} hint="Scan a box mark" isPaused={isConfirming} />
      <Stack gap="sm">
        <Text variant="titleLarge" isTabular>
          {loadedCount} of {formatBoxCount(boxCount)} loaded
        </Text>
        <ProgressBar label="Boxes loaded" value={loadedCount} max={boxCount} />
      </Stack>
      {!isComplete && (
        <Section title="Missing" caption="The last stop is listed first, so that it goes in at the back.">
          {missingStops.map((stop) => (
            <LoadedStopRow key={stop.id} stop={stop} />
          ))}
        </Section>
      )}
      {loadedStops.length > 0 && (
        <Section title="Loaded">
          {loadedStops.map((stop) => (
            <LoadedStopRow key={stop.id} stop={stop} />
          ))}
        </Section>
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        icon="inventory-2"
        title="Some boxes aren't loaded"
        message={summarizeMissingBoxes(missingStops)}
        confirmLabel={isStarting ? 'Start anyway' : 'Finish anyway'}
        dismissLabel="Keep scanning"
        onConfirm={() => void finishCheck()}
        onClose={() => setIsConfirming(false)}
      />
    </ScreenLayout>
  );
}

export function LoadCheckScreen({ id }: { id: string }): ReactNode {
  const routeQuery = useRoute(id);
  const offlineUpdatedAt = useOfflineUpdatedAt(routeQuery);
  if (!routeQuery.data) return <RecordFallback title="Check load" recordType="route" query={routeQuery} />;
  return <LoadCheck route={routeQuery.data} offlineUpdatedAt={offlineUpdatedAt} />;
}
