import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDateLimits } from '../../../../domain/billing/ledger';
import { archiveStudent } from '../../../../domain/edits/archiveCommands';
import { requireRecords } from '../../../../domain/edits/requireRecords';
import { sumBy } from '../../../../domain/lists';
import {
  getDefaultLastLessonDate,
  previewArchive,
} from '../../../../domain/students/archivePreview';
import type { StudentRecords } from '../../../../domain/studio/studio';
import { DateField } from '../../../components/form';
import { Banner, Button, IconBadge, ListRow, Sheet } from '../../../components/ui';
import { useSaveEdits } from '../../../components/useSaveEdits';
import { useFormatters, useNow } from '../../../store/environmentHooks';
import { spacing } from '../../../theme';

interface ArchiveSheetProps {
  records: StudentRecords;
  onClose(): void;
}

export function ArchiveSheet({ records, onClose }: ArchiveSheetProps): ReactElement {
  const { id, firstName } = records.student;
  const now = useNow();
  const { formatAmount, formatShortDate } = useFormatters();
  const saveEdits = useSaveEdits();
  const [lastLessonDate, setLastLessonDate] = useState(() =>
    getDefaultLastLessonDate(records, now),
  );
  const { closingBalance, waivedLessons, needsReissue } = previewArchive(
    records,
    lastLessonDate,
    now.date,
  );
  const settledText = closingBalance < 0 ? 'Paid ahead, to refund' : 'Nothing to pay';
  const waivedDates = waivedLessons.map(({ actualDate }) => formatShortDate(actualDate)).join(', ');
  const waivedAmount = sumBy(waivedLessons, ({ originalFee }) => originalFee);

  function confirmArchive(): void {
    onClose();
    saveEdits((studio) => archiveStudent(requireRecords(studio, id), lastLessonDate, now.date), {
      message: `${firstName} archived.`,
      canUndo: true,
    });
  }

  return (
    <Sheet
      title={`Archive ${firstName}?`}
      message="Later lessons leave the calendar and the bill. Notes and payments stay."
      onClose={onClose}
    >
      <DateField
        label="Last lesson"
        value={lastLessonDate}
        maxDate={getDateLimits(now.date).maxDate}
        onChange={setLastLessonDate}
      />
      <View style={styles.balanceRow}>
        <ListRow
          title="Closing balance"
          subtitle={closingBalance > 0 ? 'Still to pay' : settledText}
          value={formatAmount(Math.abs(closingBalance))}
          leading={
            <IconBadge
              icon={closingBalance > 0 ? 'schedule' : 'check'}
              tone={closingBalance > 0 ? 'amber' : 'green'}
            />
          }
        />
      </View>
      {waivedLessons.length > 0 && (
        <Banner
          tone="violet"
          icon="redo"
          message={`No lesson is left to use the ${formatAmount(waivedAmount)} rolled over from ${waivedDates}, so it is waived instead.`}
        />
      )}
      {needsReissue && <Banner tone="amber" message="The invoice you sent will need a reissue." />}
      <Button label="Archive" variant="destructive" onPress={confirmArchive} />
      <Button label="Keep active" variant="plain" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding, which the sheet already supplies.
  balanceRow: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
});
