import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Table } from '../../../domain/csv/import/table';
import { ImportSession } from './ImportSession';
import { ResultStep } from './ResultStep';
import { SourceStep } from './source/SourceStep';
import type { ImportResult } from './useSaveImport';

type Step =
  { name: 'source' } | { name: 'session'; table: Table } | { name: 'result'; result: ImportResult };

export function ImportStudentsScreen(): ReactElement {
  const [step, setStep] = useState<Step>({ name: 'source' });
  // The text outlives its step, so that it is still there after going back from the preview.
  const [pastedText, setPastedText] = useState('');

  function showSource(): void {
    setStep({ name: 'source' });
  }

  function showResult(result: ImportResult): void {
    setPastedText('');
    setStep({ name: 'result', result });
  }

  switch (step.name) {
    case 'source':
      return (
        <SourceStep
          pastedText={pastedText}
          onChangePastedText={setPastedText}
          onRead={(table) => setStep({ name: 'session', table })}
        />
      );
    case 'session':
      return <ImportSession sourceTable={step.table} onCancel={showSource} onSaved={showResult} />;
    case 'result':
      return <ResultStep result={step.result} onUndone={showSource} />;
  }
}
