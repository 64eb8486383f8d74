import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';

import {
  QueryFallback,
  SegmentedControl,
  SCAN_DRAW_DISTANCE,
  VirtualList,
  type ListHandle,
} from '@/components/core';
import { ScannerViewfinder } from '@/components/scanner';
import { ScreenLayout } from '@/components/shell';
import { getActiveOrderIds } from '@/domain/picking/pickList';
import type { PickLine, PickList, PickListOrder } from '@/domain/picking/schemas';
import { usePickFlow, type PickFlow } from '@/hooks/picking/usePickFlow';
import { usePickList } from '@/hooks/picking/usePickLists';
import { useLatestRef } from '@/hooks/scanner/useLatestRef';
import { formatCount } from '@/lib/format';
import { getQtyToPick } from '@/lib/picking/pickScans';
import { waitForPaint } from '@/lib/waitForPaint';
import { useSettingsStore } from '@/store/settings';

import { PICKING_HREF } from '../pickingAppearance';
import { PickProgress } from '../PickProgress';
import { CurrentPickCard } from './CurrentPickCard';
import { PickActionBar } from './PickActionBar';
import { PickLineRow } from './PickLineRow';
import { PickListMenu } from './PickListMenu';
import { PickOutcomeCard } from './PickOutcomeCard';
import { PutBackSection } from './PutBackSection';
import { ToteQuantitySheet } from './ToteQuantitySheet';
import { ToteRow } from './ToteRow';

type ListEntry = PickLine | PickListOrder;

function getEntryKey(entry: ListEntry): string {
  return 'orderId' in entry ? entry.orderId : entry.productId;
}

interface PickListViewProps {
  /** Can lag behind a scan, which must therefore use `latestFlowRef`. */
  flow: PickFlow;
  latestFlowRef: RefObject<PickFlow>;
  offlineUpdatedAt: number | undefined;
  isPane?: boolean;
}

const PickListView = memo(function PickListView({
  flow,
  latestFlowRef,
  offlineUpdatedAt,
  isPane,
}: PickListViewProps): ReactNode {
  const { list } = flow;
  const isCameraHidden = useSettingsStore((settings) => settings.isCameraHidden);
  const [chosenView, setChosenView] = useState<'lines' | 'totes' | null>(null);
  const [editedLine, setEditedLine] = useState<PickLine | null>(null);
  const listRef = useRef<ListHandle>(null);
  const [currentLine, nextLine] = flow.remainingLines;
  const activeOrderIds = getActiveOrderIds(list);
  const view = chosenView ?? (currentLine ? 'lines' : 'totes');

  function scrollToTop(): void {
    listRef.current?.scrollToTop();
  }

  function editLine(line: PickLine): void {
    setEditedLine({ ...line, items: line.items.filter((item) => activeOrderIds.has(item.orderId)) });
  }

  const openLineRef = useLatestRef((line: PickLine) => {
    if (getQtyToPick(line) === 0) return editLine(line);
    flow.selectLine(line.productId);
    scrollToTop();
  });
  const openLine = useCallback((line: PickLine) => openLineRef.current(line), [openLineRef]);

  function renderEntry(entry: ListEntry): ReactElement {
    if ('orderId' in entry) return <ToteRow list={list} order={entry} flow={flow} />;
    const isEditable = flow.isAssignee && entry.items.some((item) => activeOrderIds.has(item.orderId));
    return (
      <PickLineRow
        line={entry}
        isCurrent={entry === currentLine}
        onPress={isEditable ? openLine : undefined}
      />
    );
  }

  const header = (
    <>
      {activeOrderIds.size > 0 && (
        <ScannerViewfinder
          size={isCameraHidden ? 'hidden' : 'compact'}
          hint={
            flow.notice.message ?? (currentLine ? 'Scan each item as you pick it' : 'Nothing left to scan')
          }
          resetKey={flow.notice.sequenceNo}
          isPaused={editedLine !== null}
          onScan={(scan) => {
            scrollToTop();
            return latestFlowRef.current.handleScan(scan);
          }}
          onBinScan={(binCode) => latestFlowRef.current.selectBin(binCode)}
        />
      )}
      {currentLine ? (
        <CurrentPickCard
          line={currentLine}
          onSkip={nextLine && (() => flow.selectLine(nextLine.productId))}
        />
      ) : (
        <PickOutcomeCard list={list} />
      )}
      <PutBackSection list={list} flow={flow} />
      <SegmentedControl
        label="Show"
        options={[
          { value: 'lines', label: 'Items' },
          { value: 'totes', label: 'Totes' },
        ]}
        value={view}
        onChange={setChosenView}
      />
    </>
  );

  return (
    <ScreenLayout
      title={list.number}
      subtitle={`${formatCount(list.orders.length, 'order')} · ${list.assigneeName}`}
      backHref={PICKING_HREF}
      isPane={isPane}
      offlineUpdatedAt={offlineUpdatedAt}
      isScrollable={false}
      actions={<PickListMenu list={list} />}
      toolbar={<PickProgress list={list} />}
      footer={<PickActionBar list={list} flow={flow} onEnterQuantities={editLine} />}
    >
      <VirtualList<ListEntry>
        listRef={listRef}
        drawDistance={SCAN_DRAW_DISTANCE}
        items={view === 'lines' ? list.lines.filter((line) => line.qty > 0) : list.orders}
        getItemKey={getEntryKey}
        renderItem={renderEntry}
        header={header}
      />
      {editedLine && <ToteQuantitySheet line={editedLine} flow={flow} onClose={() => setEditedLine(null)} />}
    </ScreenLayout>
  );
});

/**
 * Renders `flow` after the paint of a scan's result. A transition would start again on each outbox and cache
 * update that follows the pick.
 */
function DelayedPickListView({ flow, ...props }: Omit<PickListViewProps, 'latestFlowRef'>): ReactNode {
  const latestFlowRef = useLatestRef(flow);
  const [delayedFlow, setDelayedFlow] = useState(flow);
  useEffect(() => {
    void waitForPaint().then(() => setDelayedFlow(latestFlowRef.current));
  }, [flow, latestFlowRef]);
  // A delayed notice would replace the result of a scan that came after it.
  const shownFlow = delayedFlow.notice === flow.notice ? delayedFlow : flow;
  return <PickListView flow={shownFlow} latestFlowRef={latestFlowRef} {...props} />;
}

const LoadedPickListScreen = memo(function LoadedPickListScreen({
  list,
  ...props
}: Omit<PickListViewProps, 'flow' | 'latestFlowRef'> & { list: PickList }): ReactNode {
  return <DelayedPickListView flow={usePickFlow(list)} {...props} />;
});

export function PickListScreen({ id, isPane }: { id: string; isPane?: boolean }): ReactNode {
  const query = usePickList(id);
  if (query.data)
    return (
      <LoadedPickListScreen
        key={id}
        list={query.data}
        offlineUpdatedAt={query.offlineUpdatedAt}
        isPane={isPane}
      />
    );
  return (
    <ScreenLayout title="Pick list" backHref={PICKING_HREF} isPane={isPane}>
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}
