import { upperFirst } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ListRow, Section } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { usePermittedImportKinds } from '@/hooks/useSpreadsheetImport';

import { kindAppearances } from '../kindAppearances';
import { ImportFlowScreen } from './ImportFlowScreen';
import type { FileChoice } from './useImportFlow';

export function ImportScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind?: string }>();
  const kinds = usePermittedImportKinds();
  const selectedKind = kinds.find((kind) => kind === params.kind);
  const [stockChoice, setStockChoice] = useState<FileChoice | null>(null);

  function continueWithStock(choice: FileChoice): void {
    setStockChoice(choice);
    router.setParams({ kind: 'stock' });
  }

  if (selectedKind) {
    return (
      <ImportFlowScreen
        key={selectedKind}
        kind={selectedKind}
        initialChoice={stockChoice}
        onImportStock={selectedKind === 'products' && kinds.includes('stock') ? continueWithStock : undefined}
      />
    );
  }
  return (
    <ScreenLayout title="Import a spreadsheet" backHref="/more">
      <Section
        title="What is in the file?"
        caption="Moving in? Start with products, since stock and purchase orders refer to them."
      >
        {kinds.map((kind) => (
          <ListRow
            key={kind}
            icon={kindAppearances[kind].icon}
            title={upperFirst(kindAppearances[kind].name)}
            subtitle={kindAppearances[kind].summary}
            onPress={() => router.push({ pathname: '/import', params: { kind } })}
          />
        ))}
      </Section>
    </ScreenLayout>
  );
}
