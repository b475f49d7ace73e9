import type { ReactElement } from 'react';
import { findLatestImport } from '../../../../domain/csv/import/importCommands';
import { toLocalDateTime } from '../../../../domain/dates/timeZone';
import { formatCount } from '../../../../domain/formatters';
import { Button, IconBadge, ListCard, ListRow } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { useStudioSelector, useTeacher } from '../../../store/studioHooks';
import { useSupportedTimeZone } from '../../../store/useZonedNow';
import { useUndoImport } from '../useUndoImport';

/** Offers Undo for the latest import, for as long as it can be undone. */
export function LatestImportCard(): ReactElement | null {
  const latestImport = useStudioSelector(findLatestImport);
  const timeZone = useSupportedTimeZone(useTeacher().timeZone);
  const { formatShortDate } = useFormatters();
  const undoImport = useUndoImport();
  if (!latestImport || latestImport.blockingStudent) return null;

  const { importId, createdAt, students } = latestImport;
  const date = formatShortDate(toLocalDateTime(createdAt, timeZone).date);
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon="history" />}
        title="Last import"
        subtitle={`${formatCount(students.length, 'student')} on ${date}`}
        controls={
          <Button
            label="Undo"
            accessibilityLabel="Undo last import"
            variant="tonal"
            size="small"
            onPress={() => undoImport(importId, students.length)}
          />
        }
      />
    </ListCard>
  );
}
