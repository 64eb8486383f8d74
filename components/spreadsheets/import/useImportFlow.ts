import { useState } from 'react';

import { importLayouts, type ImportKind, type ImportLayout } from '@/domain/spreadsheets/layouts';
import type { ColumnMatch, ImportResult } from '@/domain/spreadsheets/schemas';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import {
  useSpreadsheetImport,
  type ImportSettings,
  type RequestProgress,
} from '@/hooks/useSpreadsheetImport';
import { pickFile } from '@/lib/files/pickFile';
import type { UploadFile } from '@/lib/files/types';

export const IMPORT_STEPS = ['File', 'Columns', 'Preview', 'Done'] as const;
type ImportStep = (typeof IMPORT_STEPS)[number];

interface FlowState {
  step: ImportStep;
  file: UploadFile | null;
  settings: ImportSettings;
  columnMatch: ColumnMatch | null;
  /** Null when the settings have changed since the last request. */
  result: ImportResult | null;
}

export type FileChoice = Pick<FlowState, 'file' | 'settings'>;

export interface ImportFlow extends FlowState {
  /** The header that each column is read from. */
  selectedHeaders: Record<string, string | null | undefined>;
  missingColumnKeys: string[];
  progress: RequestProgress | null;
  errorMessage: string | null;
  chooseFile: () => Promise<void>;
  chooseHeader: (key: string, header: string | null) => void;
  changeSettings: (changes: Partial<ImportSettings>) => void;
  /** Sends the file first if the step has no current result. Opening `Done` imports it. */
  openStep: (step: ImportStep, settingChanges?: Partial<ImportSettings>) => Promise<void>;
}

export function useImportFlow(kind: ImportKind, initialChoice: FileChoice | null): ImportFlow {
  const { requiredColumns, alternativeColumns }: ImportLayout = importLayouts[kind];
  const { sendFile, progress, errorMessage } = useSpreadsheetImport(kind);
  const initialState: FlowState = {
    step: 'File',
    file: null,
    settings: { chosenHeaders: {}, locationId: useDefaultLocation().defaultLocationId ?? undefined },
    columnMatch: null,
    result: null,
  };
  const [state, setState] = useState<FlowState>({ ...initialState, ...initialChoice });
  const selectedHeaders = { ...state.columnMatch?.columnHeaders, ...state.settings.chosenHeaders };

  async function submitState(submittedState: FlowState, step: ImportStep): Promise<void> {
    const { file, settings } = submittedState;
    const outcome = file && (await sendFile(file, settings, step !== 'Done'));
    if (outcome) setState({ ...submittedState, ...outcome, step: outcome.result ? step : 'Columns' });
  }

  async function chooseFile(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    setState({ ...initialState, file });
    await submitState({ ...initialState, file }, 'Columns');
  }

  function changeSettings(changes: Partial<ImportSettings>): void {
    setState({ ...state, settings: { ...state.settings, ...changes }, result: null });
  }

  /** A header feeds one column, so choosing it takes it from the column that had it. */
  function chooseHeader(key: string, header: string | null): void {
    const chosenHeaders = { ...state.settings.chosenHeaders };
    for (const [otherKey, otherHeader] of Object.entries(selectedHeaders)) {
      if (otherHeader === header) chosenHeaders[otherKey] = null;
    }
    changeSettings({ chosenHeaders: { ...chosenHeaders, [key]: header } });
  }

  async function openStep(step: ImportStep, settingChanges?: Partial<ImportSettings>): Promise<void> {
    const isCurrent = state.result !== null && !settingChanges && step !== 'Done';
    if (step === 'File' || isCurrent) setState({ ...state, step });
    else await submitState({ ...state, settings: { ...state.settings, ...settingChanges } }, step);
  }

  return {
    ...state,
    selectedHeaders,
    missingColumnKeys: requiredColumns.filter(
      (key) => !selectedHeaders[key] && !selectedHeaders[alternativeColumns?.[key] ?? key],
    ),
    progress,
    errorMessage,
    chooseFile,
    chooseHeader,
    changeSettings,
    openStep,
  };
}
