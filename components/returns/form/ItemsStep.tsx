import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ActionBar, Banner, Button, ConfirmDialog, ProgressSteps, Section } from '@/components/core';
import { createAddedResult, UNKNOWN_CODE_RESULT } from '@/lib/scanner/scanResults';
import { CameraToggleButton, ScannerViewfinder, type ScanResult } from '@/components/scanner';
import { ScreenLayout } from '@/components/shell';
import type { Scan } from '@/domain/barcodes/scan';
import type { Order } from '@/domain/orders/schemas';
import { validateReturnQty } from '@/domain/returns/rules';
import type { CustomerReturn } from '@/domain/returns/schemas';
import type { EntryListRef, ReturnEntryEditor } from '@/hooks/returns/useReturnEntries';
import { useToastScanner } from '@/hooks/scanner/useToastScanner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getProblemMessage } from '@/lib/messages';
import { lookUpProduct } from '@/store/productLookup';

import { getReturnHref, summarizeLines } from '../returnAppearance';
import { ReturnEntryList } from '../ReturnEntryList';
import { getStepLayoutProps, RETURN_STEPS } from './steps';

interface ItemsStepProps {
  order: Order;
  returns: readonly CustomerReturn[];
  editor: ReturnEntryEditor;
  listRef: EntryListRef;
  onBack: () => void;
  onNext: () => void;
}

export function ItemsStep({ order, returns, editor, listRef, onBack, onNext }: ItemsStepProps): ReactNode {
  const { entries, updateEntry } = editor;
  const isOnline = useIsOnline();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isConfirmingBack, setIsConfirmingBack] = useState(false);

  async function handleScan(scan: Scan): Promise<ScanResult> {
    const match = await lookUpProduct(scan);
    if (!match) return UNKNOWN_CODE_RESULT;
    const index = entries.findIndex(({ productId }) => productId === match.product.id);
    const entry = entries[index];
    if (!entry) return { outcome: 'mismatch', message: `${match.product.name} is not on this order` };

    const qty = (entry.qty || 0) + match.qty;
    const violation = validateReturnQty(qty, entry.maxQty);
    if (violation) return { outcome: 'mismatch', message: getProblemMessage(violation) };
    updateEntry(entry.productId, { qty });
    void listRef.current?.scrollToRow(index);
    return createAddedResult(entry.name, match.qty, qty, entry.maxQty);
  }
  useToastScanner(handleScan);

  function selectAllItems(): void {
    for (const { productId, maxQty } of entries) updateEntry(productId, { qty: maxQty });
  }

  const header = (
    <>
      {!isCameraOpen && <ProgressSteps steps={RETURN_STEPS} currentIndex={RETURN_STEPS.indexOf('Items')} />}
      {returns
        .filter((item) => item.status === 'open')
        .map(({ id, number, lines }) => (
          <Banner
            key={id}
            tone="warning"
            title={`${number} is already waiting for check-in`}
            message={summarizeLines(lines)}
            action={{ label: `Open ${number}`, onPress: () => router.replace(getReturnHref(id)) }}
          />
        ))}
      <Section title="What came back?" action={{ label: 'Everything', onPress: selectAllItems }}>
        {null}
      </Section>
    </>
  );

  return (
    <ScreenLayout
      {...getStepLayoutProps(order)}
      isScrollable={false}
      actions={
        <CameraToggleButton
          variant="text"
          label="Scan items"
          isOpen={isCameraOpen}
          onChange={setIsCameraOpen}
        />
      }
      toolbar={
        isCameraOpen && (
          <ScannerViewfinder
            size="compact"
            hint="Scan each item that came back"
            isPaused={isConfirmingBack}
            onScan={handleScan}
          />
        )
      }
      footer={
        <ActionBar hint={isOnline ? null : 'Saving a new return needs a connection.'}>
          <Button
            variant="secondary"
            label="Change order"
            onPress={editor.isEdited ? () => setIsConfirmingBack(true) : onBack}
          />
          <Button label="Next" onPress={() => editor.validateEntries() && onNext()} />
        </ActionBar>
      }
    >
      <ReturnEntryList editor={editor} listRef={listRef} header={header} />
      <ConfirmDialog
        isOpen={isConfirmingBack}
        isDestructive
        title="Choose another order?"
        message="The quantities you entered will be cleared."
        confirmLabel="Change order"
        dismissLabel="Keep editing"
        onConfirm={onBack}
        onClose={() => setIsConfirmingBack(false)}
      />
    </ScreenLayout>
  );
}
