import { useState, type ReactNode } from 'react';

import { ActionBar, Button, SegmentedControl, Sheet, Text, TextField, TileGrid } from '@/components/core';
import type { Page } from '@/domain/api/pagination';
import { expandBinRange, MAX_BIN_CODE_LENGTH } from '@/domain/inventory/binCodes';
import type { Bin } from '@/domain/inventory/binEndpoints';
import { MAX_BIN_LABEL_COUNT } from '@/domain/printing/schemas';
import { useLabelBins } from '@/hooks/inventory/useBins';
import { usePrintBinLabels } from '@/hooks/usePrintLabels';
import { formatCount } from '@/lib/format';

type LabelSource = 'listed' | 'range';

const PREVIEW_CODE_COUNT = 6;

const sourceOptions: { value: LabelSource; label: string }[] = [
  { value: 'listed', label: 'Listed bins' },
  { value: 'range', label: 'A range' },
];

const binFieldProps = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  maxLength: MAX_BIN_CODE_LENGTH,
} as const;

interface BinLabelsSheetProps {
  /** The start of the list on the screen. The sheet loads the rest itself. */
  firstPage: Page<Bin> | undefined;
  locationId: string | null;
  search: string;
  onClose: () => void;
}

function formatPreview(binCodes: readonly string[]): string {
  if (binCodes.length <= PREVIEW_CODE_COUNT) return binCodes.join(', ');
  return `${binCodes.slice(0, PREVIEW_CODE_COUNT - 2).join(', ')} … ${binCodes.slice(-2).join(', ')}`;
}

export function BinLabelsSheet({ firstPage, locationId, search, onClose }: BinLabelsSheetProps): ReactNode {
  const { printBinLabels, isPrinting } = usePrintBinLabels();
  const isListPartial = Boolean(firstPage?.nextCursor);
  const fullListQuery = useLabelBins(isListPartial ? locationId : null, search);
  const listedPage = fullListQuery.data ?? firstPage;
  const listedBinCodes = listedPage?.items.map((bin) => bin.binCode) ?? [];
  const [source, setSource] = useState<LabelSource>(listedBinCodes.length > 0 ? 'listed' : 'range');
  const [firstText, setFirstText] = useState('');
  const [lastText, setLastText] = useState('');
  const fromBinCode = firstText.trim();
  const binCodes =
    source === 'listed'
      ? listedBinCodes
      : expandBinRange({ fromBinCode, toBinCode: lastText.trim() || fromBinCode }, MAX_BIN_LABEL_COUNT + 1);

  function getDisabledReason(): string | null {
    if (source === 'listed' && isListPartial && !fullListQuery.data)
      return fullListQuery.isFetching
        ? 'Loading the bins…'
        : "Couldn't load all the bins. Close this and try again.";
    if (source === 'listed' ? listedPage?.nextCursor : binCodes.length > MAX_BIN_LABEL_COUNT)
      return `Print at most ${formatCount(MAX_BIN_LABEL_COUNT, 'label')} at a time. Choose fewer bins.`;
    if (binCodes.length > 0) return null;
    if (source === 'listed') return 'No bins are listed';
    return fromBinCode
      ? 'Write both bins the same way, the lower first, such as A-1 and A-20'
      : 'Enter the first bin';
  }

  const disabledReason = getDisabledReason();
  return (
    <Sheet
      isOpen
      title="Print bin labels"
      onClose={onClose}
      footer={
        <ActionBar hint={disabledReason}>
          <Button
            icon="print"
            label={disabledReason ? 'Print' : `Print ${formatCount(binCodes.length, 'label')}`}
            isDisabled={disabledReason !== null}
            isLoading={isPrinting}
            onPress={() => printBinLabels(binCodes, locationId ?? undefined)}
          />
        </ActionBar>
      }
    >
      <SegmentedControl label="Bins to print" options={sourceOptions} value={source} onChange={setSource} />
      {source === 'range' && (
        <TileGrid columnCount={2}>
          <TextField
            {...binFieldProps}
            label="First bin"
            placeholder="A-1"
            value={firstText}
            onChangeText={setFirstText}
          />
          <TextField
            {...binFieldProps}
            label="Last bin"
            placeholder="C-20"
            value={lastText}
            onChangeText={setLastText}
          />
        </TileGrid>
      )}
      {!disabledReason && (
        <Text color="subtle" isTabular>
          {formatPreview(binCodes)}
        </Text>
      )}
    </Sheet>
  );
}
