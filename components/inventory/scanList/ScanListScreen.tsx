import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  ActionBar,
  Button,
  Divider,
  EmptyState,
  Row,
  Stack,
  Text,
  VirtualList,
  type ButtonProps,
  type ListHandle,
} from '@/components/core';
import {
  ScanDraftMenu,
  ScannerViewfinder,
  type BinScanHandler,
  type ScanHandler,
} from '@/components/scanner';
import { ScreenLayout } from '@/components/shell';
import { sizes, spacing } from '@/constants';
import type { Scan } from '@/domain/barcodes/scan';
import type { ScanListDraft } from '@/hooks/inventory/useScanList';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { undoLastAddition, type ScanList, type ScanListLine } from '@/lib/inventory/scanList';
import { useSettingsStore } from '@/store/settings';

import { getLineName, getLineProblem } from './scanListTexts';

export interface ScanListScreenProps<Line extends ScanListLine> {
  title: string;
  subtitle?: string;
  backHref: string;
  offlineUpdatedAt?: number;
  draft: ScanListDraft;
  /** Shown above the camera. */
  fields?: ReactNode;
  scanHint: string;
  onScan: ScanHandler;
  onBinScan?: BinScanHandler;
  isPaused?: boolean;
  /** The heading of the lines, and the button opposite it. */
  summary: string;
  listAction: ButtonProps;
  lines: readonly Line[];
  renderLine: (line: Line) => ReactElement;
  /** Fixed under the lines. */
  total?: ReactNode;
  submitButton: ButtonProps;
  /** Disables `submitButton`, and says why. */
  disabledReason?: string | null;
}

const emptyPane = (
  <EmptyState
    icon="qr-code-scanner"
    title="Scan or add a product"
    message="Each one is listed here with its quantity."
  />
);

function getLineKey(line: ScanListLine): string {
  return line.key;
}

/** The frame of every task that scans into a persisted list: camera, lines, undo, discard and submit. */
export function ScanListScreen<Line extends ScanListLine>(props: ScanListScreenProps<Line>): ReactNode {
  const { draft, submitButton } = props;
  const { isDesktop } = useBreakpoints();
  const cameraSize = isDesktop ? 'full' : 'compact';
  const isCameraHidden = useSettingsStore((settings) => settings.isCameraHidden);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const [lastUndo, setLastUndo] = useState<{ list: ScanList; message: string } | null>(null);
  const listRef = useRef<ListHandle>(null);
  const hint = getLineProblem(draft.value) ?? props.disabledReason;

  // The last scan's message no longer applies once that scan is undone, submitted or discarded.
  const { additions } = draft.value;
  const [{ additionCount, resetCount }, setCounts] = useState({
    additionCount: additions.length,
    resetCount: 0,
  });
  if (additions.length !== additionCount) {
    setCounts({
      additionCount: additions.length,
      resetCount: resetCount + Number(additions.length < additionCount),
    });
  }

  function handleScan(scan: Scan): ReturnType<ScanHandler> {
    listRef.current?.scrollToTop();
    return props.onScan(scan);
  }

  function undoLastScan(): void {
    const list = draft.getValue();
    const line = list.lines.find(({ key }) => key === list.additions.at(-1)?.key);
    draft.update(undoLastAddition);
    if (line) setLastUndo({ list: draft.getValue(), message: `Scan undone: ${getLineName(line)}` });
  }

  const inputs = (
    <>
      {props.fields}
      <ScannerViewfinder
        hint={lastUndo?.list === draft.value ? lastUndo.message : props.scanHint}
        isPaused={props.isPaused || isConfirmingClear || submitButton.isLoading}
        onScan={handleScan}
        onBinScan={props.onBinScan}
        size={isCameraHidden ? 'hidden' : cameraSize}
        resetKey={resetCount}
      />
    </>
  );

  return (
    <ScreenLayout
      title={props.title}
      subtitle={props.subtitle}
      backHref={props.backHref}
      offlineUpdatedAt={props.offlineUpdatedAt}
      width={isDesktop ? 'wide' : 'content'}
      isScrollable={false}
      actions={
        <ScanDraftMenu
          hasDraft={draft.hasInput}
          isConfirmingClear={isConfirmingClear}
          onConfirmingClearChange={setIsConfirmingClear}
          onClear={draft.clear}
        />
      }
      footer={
        <ActionBar hint={hint}>
          <Button
            variant="secondary"
            label="Undo"
            aria-label="Undo last scan"
            isDisabled={additions.length === 0}
            onPress={undoLastScan}
          />
          <Button {...submitButton} isDisabled={Boolean(hint) || submitButton.isDisabled} />
        </ActionBar>
      }
    >
      <Row gap="none" align="stretch" isFlexible>
        {isDesktop && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.inputPane}
            contentContainerStyle={styles.inputs}
          >
            {inputs}
          </ScrollView>
        )}
        <Stack isFlexible>
          <VirtualList
            listRef={listRef}
            items={props.lines}
            getItemKey={getLineKey}
            renderItem={props.renderLine}
            empty={isDesktop ? emptyPane : undefined}
            header={
              <>
                {!isDesktop && inputs}
                <Row canWrap justify="between">
                  <Text color="subtle" weight="medium">
                    {props.summary}
                  </Text>
                  <Button variant="text" isCompact {...props.listAction} style={styles.listAction} />
                </Row>
              </>
            }
          />
          {props.total ? (
            <>
              <Divider />
              <Stack style={styles.total}>{props.total}</Stack>
            </>
          ) : null}
        </Stack>
      </Row>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  inputPane: { flexGrow: 0, width: 440 },
  inputs: { gap: spacing.lg, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xxl },
  total: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  listAction: { marginRight: -spacing.sm, paddingHorizontal: spacing.sm },
});
