import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { ProgressSteps } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import type { ImportKind } from '@/domain/spreadsheets/layouts';

import { kindAppearances } from '../kindAppearances';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { ImportActionBar } from './ImportActionBar';
import { ProgressCard } from './ProgressCard';
import { DoneStep, PreviewStep } from './ResultSteps';
import { IMPORT_STEPS, useImportFlow, type FileChoice } from './useImportFlow';

interface ImportFlowScreenProps {
  kind: ImportKind;
  initialChoice: FileChoice | null;
  onImportStock?: (choice: FileChoice) => void;
}

export function ImportFlowScreen({ kind, initialChoice, onImportStock }: ImportFlowScreenProps): ReactNode {
  const flow = useImportFlow(kind, initialChoice);
  const { step, file, settings, result, progress } = flow;
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  function renderStep(): ReactNode {
    if (progress) return <ProgressCard kind={kind} progress={progress} />;
    if (step === 'File') return <FileStep kind={kind} flow={flow} />;
    if (step === 'Columns' || !result) return <ColumnsStep kind={kind} flow={flow} />;
    if (step === 'Preview') return <PreviewStep flow={flow} result={result} />;
    return (
      <DoneStep
        kind={kind}
        result={result}
        onImportStock={onImportStock && (() => onImportStock({ file, settings }))}
      />
    );
  }

  return (
    <ScreenLayout
      title={`Import ${kindAppearances[kind].name}`}
      subtitle={file?.name}
      backHref="/more"
      scrollRef={scrollRef}
      footer={!progress && <ImportActionBar kind={kind} flow={flow} />}
    >
      <ProgressSteps steps={IMPORT_STEPS.slice(0, -1)} currentIndex={IMPORT_STEPS.indexOf(step)} />
      {renderStep()}
    </ScreenLayout>
  );
}
