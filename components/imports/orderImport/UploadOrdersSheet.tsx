import { useState, type ReactNode } from 'react';

import {
  ActionBar,
  Button,
  ChoiceChips,
  ProgressBar,
  QueryView,
  RadioGroup,
  Sheet,
  type Option,
} from '@/components/core';
import { LocationField } from '@/components/locations';
import { methodOptions } from '@/components/orders/orderAppearance';
import type { OrderSource } from '@/domain/imports/connections';
import type { Notation } from '@/domain/imports/sourceErrors';
import type { ImportSummary } from '@/domain/imports/summary';
import type { FulfillmentMethod } from '@/domain/orders/schemas';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useOrderSources } from '@/hooks/useImports';
import type { UploadFile } from '@/lib/files/types';

import { NotationQuestions } from '../NotationQuestions';
import { useOrderUpload, type UploadTarget } from './useOrderUpload';

const UNLISTED_SHOP: Option = {
  value: 'unlisted',
  label: 'A shop that is not listed',
  description: 'It is recognised from the file',
};

interface UploadOrdersSheetProps {
  file: UploadFile;
  initialSourceId?: string;
  /** `summary` is null when nothing was uploaded. */
  onClose: (summary: ImportSummary | null) => void;
}

/** Orders are recognised per connection, so a wrong guess would import them twice. */
function getDefaultSourceId([source, ...otherSources]: readonly OrderSource[]): string | null {
  if (!source) return UNLISTED_SHOP.value;
  return otherSources.length === 0 && source.type === 'file' ? source.id : null;
}

export function UploadOrdersSheet({ file, initialSourceId, onClose }: UploadOrdersSheetProps): ReactNode {
  const sourcesQuery = useOrderSources();
  const sources = sourcesQuery.data?.filter((source) => source.type !== 'woocommerce');
  const [chosenSourceId, setChosenSourceId] = useState(initialSourceId ?? null);
  const [fulfillmentMethod, setFulfillmentMethod] = useState<FulfillmentMethod>('carrier');
  const [locationId, setLocationId] = useState(useDefaultLocation().defaultLocationId);
  const [notation, setNotation] = useState<Notation>({});
  const { uploadFile, partialSummary, ambiguousDate, ambiguousNumber, errorMessage, progress } =
    useOrderUpload(file, onClose);

  const sourceId = chosenSourceId ?? (sources ? getDefaultSourceId(sources) : null);
  const isUnlistedShop = sourceId === UNLISTED_SHOP.value;
  const isUnanswered =
    Boolean(ambiguousDate && !notation.dateOrder) || Boolean(ambiguousNumber && !notation.decimalSeparator);
  let target: UploadTarget | null = sourceId ? { connectionId: sourceId } : null;
  if (isUnlistedShop) target = locationId ? { fulfillmentMethod, fulfillmentLocationId: locationId } : null;

  function handleSubmit(): void {
    // The upload can add a connection, which would change the default.
    setChosenSourceId(sourceId);
    if (target) void uploadFile(target, notation);
  }

  const questions = (
    <NotationQuestions
      ambiguousDate={ambiguousDate}
      ambiguousNumber={ambiguousNumber}
      notation={notation}
      onChange={setNotation}
    />
  );

  const targetFields = (
    <>
      {sources && sources.length > 0 && (
        <RadioGroup
          label="Which shop is it from?"
          options={[...sources.map(({ id, name }) => ({ value: id, label: name })), UNLISTED_SHOP]}
          value={sourceId}
          onChange={setChosenSourceId}
        />
      )}
      {isUnlistedShop && (
        <>
          <ChoiceChips
            label="Send its orders by"
            options={methodOptions}
            value={fulfillmentMethod}
            onChange={setFulfillmentMethod}
          />
          <LocationField label="Send them from" value={locationId} onChange={setLocationId} />
        </>
      )}
    </>
  );

  return (
    <Sheet
      isOpen
      title="Import orders"
      subtitle={file.name}
      onClose={() => onClose(partialSummary)}
      footer={
        <ActionBar
          errorMessage={errorMessage}
          hint={!target || isUnanswered ? 'Make a choice above to continue.' : null}
        >
          <Button
            label="Import"
            isDisabled={!target || isUnanswered}
            isLoading={progress !== null}
            onPress={handleSubmit}
          />
        </ActionBar>
      }
    >
      <QueryView query={sourcesQuery}>{() => (partialSummary ? questions : targetFields)}</QueryView>
      {progress !== null && <ProgressBar label="Upload" value={progress} tone="info" />}
    </Sheet>
  );
}
