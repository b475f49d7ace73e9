import { useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { ColumnMapping } from '../../../../domain/csv/import/columns';
import type { Formats } from '../../../../domain/csv/import/formats';
import type { PreviewEntry } from '../../../../domain/csv/import/preview';
import { readDrafts } from '../../../../domain/csv/import/readDrafts';
import type { CellAddress, Table } from '../../../../domain/csv/import/table';
import { formatCount } from '../../../../domain/formatters';
import { Button, CardList, LoadingState, StackScreen } from '../../../components/ui';
import type { Action } from '../../../components/ui';
import { useSaveImport } from '../useSaveImport';
import type { ImportResult } from '../useSaveImport';
import { CellSheet } from './CellSheet';
import type { CellProblem } from './CellSheet';
import { DefaultsSheet } from './DefaultsSheet';
import { EntryRow } from './EntryRow';
import { ReviewHeader } from './ReviewHeader';
import { usePreview } from './usePreview';
import type { ImportChoices } from './usePreview';

interface ReviewStepProps {
  table: Table;
  mapping: ColumnMapping;
  formats: Formats;
  choices: ImportChoices;
  /** Shows how the table is read, above the students. */
  sourceSettings: ReactNode;
  onChangeChoices(choices: ImportChoices): void;
  onReplaceCell(address: CellAddress, text: string): void;
  onSaved(result: ImportResult): void;
}

export function ReviewStep({
  table,
  mapping,
  formats,
  choices,
  sourceSettings,
  onChangeChoices,
  onReplaceCell,
  onSaved,
}: ReviewStepProps): ReactElement {
  const drafts = useMemo(() => readDrafts(table, mapping, formats), [table, mapping, formats]);
  const preview = usePreview(drafts, choices);
  const entries = useMemo(() => sortEntries(preview.entries), [preview]);
  const { saveImport, isSaving } = useSaveImport(onSaved);
  const [openProblem, setOpenProblem] = useState<CellProblem | null>(null);
  const [isEditingDefaults, setIsEditingDefaults] = useState(false);
  const studentCount = preview.students.length;

  function toggleEntry({ draft }: PreviewEntry): void {
    const excludedRowNumbers = new Set(choices.excludedRowNumbers);
    if (!excludedRowNumbers.delete(draft.rowNumber)) excludedRowNumbers.add(draft.rowNumber);
    onChangeChoices({ ...choices, excludedRowNumbers });
  }

  function getMainAction(): Action & { isDisabled?: boolean } {
    const onPress = (): Promise<void> => saveImport(preview, choices.billFrom);
    if (studentCount > 0)
      return { label: `Import ${formatCount(studentCount, 'student')}`, onPress };
    return entries.some((entry) => entry.kind === 'invalid' && entry.missingFields.length > 0)
      ? { label: 'Fill in what’s missing', onPress: () => setIsEditingDefaults(true) }
      : { label: 'Nothing to import', onPress, isDisabled: true };
  }

  if (isSaving) {
    return (
      <StackScreen title="Preview">
        <LoadingState message="Importing…" />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Preview" isScrollable={false} footer={<Button {...getMainAction()} />}>
      <CardList
        items={entries}
        getKey={({ draft }) => String(draft.rowNumber)}
        header={
          <ReviewHeader
            preview={preview}
            choices={choices}
            onChangeBillFrom={(billFrom) => onChangeChoices({ ...choices, billFrom })}
            onEditDefaults={() => setIsEditingDefaults(true)}
          >
            {sourceSettings}
          </ReviewHeader>
        }
        renderRow={(entry) => (
          <EntryRow
            entry={entry}
            table={table}
            onToggle={() => toggleEntry(entry)}
            onOpenProblem={setOpenProblem}
          />
        )}
      />
      {openProblem && (
        <CellSheet
          table={table}
          problem={openProblem}
          onSave={(text) => onReplaceCell(openProblem, text)}
          onClose={() => setOpenProblem(null)}
        />
      )}
      {isEditingDefaults && (
        <DefaultsSheet
          defaults={choices.defaults}
          missingCounts={preview.missingCounts}
          onSave={(defaults) => onChangeChoices({ ...choices, defaults })}
          onClose={() => setIsEditingDefaults(false)}
        />
      )}
    </StackScreen>
  );
}

/** Puts students with problems first and duplicates last. Leaving a student out does not move them. */
function sortEntries(entries: readonly PreviewEntry[]): PreviewEntry[] {
  function getRank(entry: PreviewEntry): number {
    if (entry.kind === 'duplicate') return 2;
    return entry.kind !== 'ready' && entry.problems.length > 0 ? 0 : 1;
  }

  return [...entries].sort((first, second) => getRank(first) - getRank(second));
}
