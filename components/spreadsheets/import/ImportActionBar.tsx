import type { ReactNode } from 'react';

import { ActionBar, Button } from '@/components/core';
import { getColumnLabel, type ImportKind } from '@/domain/spreadsheets/layouts';
import { formatNumber } from '@/lib/format';
import { goBack } from '@/lib/navigation';

import type { ImportFlow } from './useImportFlow';

export function ImportActionBar({ kind, flow }: { kind: ImportKind; flow: ImportFlow }): ReactNode {
  const { step, file, result, missingColumnKeys, errorMessage, openStep, chooseFile } = flow;

  if (step === 'File') {
    return (
      <ActionBar errorMessage={errorMessage}>
        <Button
          variant={file ? 'secondary' : 'primary'}
          label={file ? 'Another file' : 'Choose a file'}
          onPress={() => void chooseFile()}
        />
        {file && <Button label="Next" onPress={() => void openStep('Columns')} />}
      </ActionBar>
    );
  }

  if (step === 'Columns' || !result) {
    const missingLabels = missingColumnKeys.map((key) => getColumnLabel(kind, key)).join(', ');
    return (
      <ActionBar
        errorMessage={errorMessage}
        hint={missingLabels ? `Choose a column for ${missingLabels}.` : null}
      >
        <Button variant="secondary" label="Previous" onPress={() => void openStep('File')} />
        <Button label="Preview" isDisabled={missingLabels !== ''} onPress={() => void openStep('Preview')} />
      </ActionBar>
    );
  }

  if (step === 'Done') {
    return (
      <ActionBar>
        <Button variant="secondary" label="Another file" onPress={() => void chooseFile()} />
        <Button label="Done" onPress={() => goBack('/more')} />
      </ActionBar>
    );
  }

  const changeCount = result.createdCount + result.updatedCount;
  let hint = changeCount === 0 ? 'This file changes nothing.' : null;
  if (result.errors.some(({ code }) => code === 'ambiguous_date' || code === 'ambiguous_number'))
    hint = 'Make a choice above to continue.';
  return (
    <ActionBar errorMessage={errorMessage} hint={hint}>
      <Button variant="secondary" label="Previous" onPress={() => void openStep('Columns')} />
      <Button
        label={hint ? 'Import' : `Import ${formatNumber(changeCount)}`}
        isDisabled={hint !== null}
        onPress={() => void openStep('Done')}
      />
    </ActionBar>
  );
}
