import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { Button, FormSheet, FormTextField, ListRow, PickerField, Section } from '@/components/core';
import { UnknownCodeSheet } from '@/components/inventory/UnknownCodeSheet';
import { LocationField } from '@/components/locations';
import { CameraToggleButton, ScannerViewfinder } from '@/components/scanner';
import { ScreenLayout } from '@/components/shell';
import type { Scan } from '@/domain/barcodes/scan';
import { binCodeSchema } from '@/domain/inventory/binCodes';
import { usePutAway, type BinAssignment } from '@/hooks/inventory/usePutAway';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useZodForm } from '@/hooks/useZodForm';
import { updateSettings, useSettingsStore } from '@/store/settings';

const binFormSchema = z.object({ binCode: binCodeSchema });

function BinCodeSheet({
  onSubmit,
  onClose,
}: {
  onSubmit: (binCode: string) => void;
  onClose: () => void;
}): ReactNode {
  const form = useZodForm(binFormSchema, { binCode: '' });
  const handleSubmit = form.handleSubmit(({ binCode }) => {
    onSubmit(binCode);
    onClose();
  });
  return (
    <FormSheet
      control={form.control}
      title="Type a bin"
      submitLabel="Use this bin"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="binCode"
        label="Bin code"
        placeholder="A-03-2"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => void handleSubmit()}
      />
    </FormSheet>
  );
}

function describeAssignment({ binCode, productId, previousBinCode }: BinAssignment): string {
  if (!productId) return `Bin ${binCode}, once the code is matched`;
  return previousBinCode ? `Moved from ${previousBinCode} to ${binCode}` : `Bin ${binCode}`;
}

export function PutAwayScreen(): ReactNode {
  const { defaultLocationId } = useDefaultLocation();
  const locationId = useLocalSearchParams<{ locationId?: string }>().locationId ?? defaultLocationId ?? '';
  const isCameraHidden = useSettingsStore((settings) => settings.isCameraHidden);
  const [isTypingBin, setIsTypingBin] = useState(false);
  const [unknownScan, setUnknownScan] = useState<Scan | null>(null);
  const [resetCount, setResetCount] = useState(0);
  const { binCode, assignments, ...putAway } = usePutAway(locationId, setUnknownScan);

  function clearScanResult(): void {
    setResetCount((count) => count + 1);
  }

  return (
    <ScreenLayout
      title="Set bins"
      backHref="/bins"
      actions={
        <CameraToggleButton
          variant="text"
          label="Show camera"
          isOpen={!isCameraHidden}
          onChange={(isOpen) => updateSettings({ isCameraHidden: !isOpen })}
        />
      }
    >
      <LocationField
        isLabelHidden
        value={locationId}
        onChange={(id) => router.setParams({ locationId: id })}
      />
      <PickerField
        label="Bin"
        isLabelHidden
        icon="edit"
        valueText={binCode && `Bin ${binCode}`}
        placeholder="Scan a bin label, or type one"
        onPress={() => setIsTypingBin(true)}
      />
      <ScannerViewfinder
        size={isCameraHidden ? 'hidden' : 'compact'}
        hint={
          binCode
            ? `Scan each product that is kept in ${binCode}`
            : 'Scan a bin label, then the products in it'
        }
        resetKey={resetCount}
        isPaused={isTypingBin || unknownScan !== null}
        onScan={putAway.handleScan}
        onBinScan={putAway.selectBin}
      />
      {assignments.length > 0 && (
        <Section title="Just set">
          {assignments.map((assignment) => (
            <ListRow
              key={assignment.id}
              title={assignment.name}
              subtitle={describeAssignment(assignment)}
              action={
                assignment.productId !== undefined && (
                  <Button
                    variant="text"
                    isCompact
                    label="Undo"
                    aria-label={`Undo ${assignment.name}`}
                    onPress={() => void putAway.undoAssignment(assignment).then(clearScanResult)}
                  />
                )
              }
            />
          ))}
        </Section>
      )}
      {isTypingBin && (
        <BinCodeSheet
          onSubmit={(typedBinCode) => {
            putAway.selectBin(typedBinCode);
            clearScanResult();
          }}
          onClose={() => setIsTypingBin(false)}
        />
      )}
      {unknownScan && (
        <UnknownCodeSheet
          code={unknownScan.text}
          onLinked={() => void putAway.handleScan(unknownScan).then(clearScanResult)}
          onClose={() => setUnknownScan(null)}
        />
      )}
    </ScreenLayout>
  );
}
