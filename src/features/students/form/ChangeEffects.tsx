import type { ReactElement } from 'react';
import { updateStudent } from '../../../../domain/edits/studentCommands';
import type { StudentChanges } from '../../../../domain/edits/studentCommands';
import { getEntryChanges } from '../../../../domain/students/entryChanges';
import type { StudentRecords } from '../../../../domain/studio/studio';
import { previewEdits } from '../../../../domain/studio/studioIndex';
import { EffectsBanner } from '../../../components/EffectsBanner';
import { useFormatters, useNow } from '../../../store/environmentHooks';
import { formatBillFromEffects } from './billFromText';
import type { StudentControl } from './formSchema';
import { useTuitionEntry } from './useTuitionEntry';

const FORM_SECTIONS = ['profile', 'slots', 'billFrom'] as const;

type FormSection = (typeof FORM_SECTIONS)[number];

interface ChangeEffectsProps {
  control: StudentControl;
  records: StudentRecords;
  /** The banner renders only while a billed value of this section is changed. */
  section: FormSection;
}

/** States the combined effect of the form's changes on the monthly totals. */
export function ChangeEffects({
  control,
  records,
  section,
}: ChangeEffectsProps): ReactElement | null {
  const now = useNow();
  const formatters = useFormatters();
  const entry = useTuitionEntry(control);
  const changes = entry && getEntryChanges(records, records, entry, now);
  if (!changes || !isSectionChanged(changes, section)) return null;

  const edit = updateStudent(records, changes, now);
  const changedSections = FORM_SECTIONS.filter((name) => isSectionChanged(changes, name));
  return (
    <EffectsBanner
      studentId={records.student.id}
      edit={edit}
      maxMonthCount={2}
      prefix={changedSections.length > 1 ? 'All your changes together: ' : ''}
      extraSentences={formatBillFromEffects(
        records,
        previewEdits(records, [edit]),
        now.date,
        formatters,
      )}
    />
  );
}

function isSectionChanged(changes: StudentChanges, section: FormSection): boolean {
  const { profile, rate, billFrom, slots = [], removedSlotIds = [] } = changes;
  switch (section) {
    case 'profile':
      return Boolean(rate ?? profile?.startDate);
    case 'slots':
      return slots.length + removedSlotIds.length > 0;
    case 'billFrom':
      return billFrom !== undefined;
  }
}
