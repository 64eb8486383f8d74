import type { ReactNode } from 'react';

import { Banner, ListRow } from '@/components/core';
import { NotationQuestions } from '@/components/imports/NotationQuestions';
import type { ImportKind } from '@/domain/spreadsheets/layouts';
import type { ImportResult } from '@/domain/spreadsheets/schemas';
import { formatCount } from '@/lib/format';

import { kindAppearances } from '../kindAppearances';
import { ChangeSection, ErrorSection, ResultCounts } from './ResultSections';
import type { ImportFlow } from './useImportFlow';

interface DoneStepProps {
  onImportStock?: () => void;
  kind: ImportKind;
  result: ImportResult;
}

export function PreviewStep({ result, flow }: { result: ImportResult; flow: ImportFlow }): ReactNode {
  return (
    <>
      <NotationQuestions
        ambiguousDate={result.errors.find(({ code }) => code === 'ambiguous_date')?.value}
        ambiguousNumber={result.errors.find(({ code }) => code === 'ambiguous_number')?.value}
        notation={flow.settings}
        onChange={(notation) => void flow.openStep('Preview', notation)}
      />
      <ResultCounts result={result} />
      <ErrorSection result={result} />
      <ChangeSection result={result} />
    </>
  );
}

export function DoneStep({ kind, result, onImportStock }: DoneStepProps): ReactNode {
  const importedText = formatCount(
    result.createdCount + result.updatedCount,
    kindAppearances[kind].recordName,
  );
  return (
    <>
      <Banner tone="success" message={`${importedText} imported`} />
      <ResultCounts result={result} />
      {onImportStock && result.sampleValues?.onHand ? (
        <ListRow
          isCard
          icon="warehouse"
          tone="info"
          title="Import its stock too"
          subtitle="The same file has quantities."
          onPress={onImportStock}
        />
      ) : null}
      <ErrorSection result={result} />
    </>
  );
}
