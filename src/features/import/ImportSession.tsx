import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { hasNameColumn, matchTableColumns } from '../../../domain/csv/import/columns';
import { detectFormats, resolveFormats } from '../../../domain/csv/import/formats';
import type { FormatAnswers } from '../../../domain/csv/import/formats';
import { promoteFirstRow, replaceCell } from '../../../domain/csv/import/table';
import type { Table } from '../../../domain/csv/import/table';
import { useConfirm } from '../../components/ui';
import { useToday } from '../../store/environmentHooks';
import { ColumnsStep } from './columns/ColumnsStep';
import { FormatQuestionStep } from './FormatQuestionStep';
import { ReviewStep } from './review/ReviewStep';
import { SourceSettings } from './review/SourceSettings';
import type { ImportChoices } from './review/usePreview';
import type { ImportResult } from './useSaveImport';

interface ImportSessionProps {
  sourceTable: Table;
  onCancel(): void;
  onSaved(result: ImportResult): void;
}

/** Leads from a table to saved students, and shows only the steps that the table needs. */
export function ImportSession({
  sourceTable,
  onCancel,
  onSaved,
}: ImportSessionProps): ReactElement {
  const confirm = useConfirm();
  const today = useToday();
  const [sourceMapping] = useState(() => matchTableColumns(sourceTable));
  const [initialChoices] = useState<ImportChoices>({
    defaults: { rate: null, lengthMin: null, instrument: null },
    billFrom: today,
    excludedRowNumbers: new Set(),
  });
  const [editedTable, setEditedTable] = useState(sourceTable);
  const [isFirstRowHeader, setIsFirstRowHeader] = useState(false);
  const [mapping, setMapping] = useState(sourceMapping);
  const [choices, setChoices] = useState(initialChoices);
  const [answers, setAnswers] = useState<FormatAnswers>({});
  const [isEditingColumns, setIsEditingColumns] = useState(!hasNameColumn(mapping));

  const table = useMemo(
    () => (isFirstRowHeader ? promoteFirstRow(editedTable) : editedTable),
    [editedTable, isFirstRowHeader],
  );
  const detection = useMemo(
    () => detectFormats(sourceTable, mapping, table),
    [sourceTable, mapping, table],
  );
  const formats = useMemo(() => resolveFormats(detection, answers), [detection, answers]);
  const hasChanges =
    editedTable !== sourceTable || mapping !== sourceMapping || choices !== initialChoices;

  // Back leads to the previous step instead of leaving the screen.
  usePreventRemove(true, async () => {
    if (isEditingColumns && hasNameColumn(mapping)) return setIsEditingColumns(false);
    const canCancel =
      !hasChanges ||
      (await confirm({
        title: 'Start over?',
        message: 'Nothing has been imported yet, and your corrections here will be lost.',
        confirmLabel: 'Start over',
        cancelLabel: 'Keep going',
        isDestructive: true,
      }));
    if (canCancel) onCancel();
  });

  if (isEditingColumns) {
    return (
      <ColumnsStep
        table={table}
        mapping={mapping}
        onChangeMapping={setMapping}
        headerToggle={
          sourceTable.hasHeader ? null : { value: isFirstRowHeader, onChange: setIsFirstRowHeader }
        }
        onDone={() => setIsEditingColumns(false)}
      />
    );
  }
  if (!formats) {
    return <FormatQuestionStep detection={detection} answers={answers} onAnswer={setAnswers} />;
  }
  return (
    <ReviewStep
      table={table}
      mapping={mapping}
      formats={formats}
      choices={choices}
      onChangeChoices={setChoices}
      onReplaceCell={(address, text) => setEditedTable(replaceCell(editedTable, address, text))}
      onSaved={onSaved}
      sourceSettings={
        <SourceSettings
          table={table}
          mapping={mapping}
          detection={detection}
          answers={answers}
          onChangeAnswers={setAnswers}
          onEditColumns={() => setIsEditingColumns(true)}
        />
      }
    />
  );
}
