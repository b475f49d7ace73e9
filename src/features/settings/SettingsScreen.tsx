import type { ReactElement } from 'react';
import { updateSettings } from '../../../domain/edits/settingsCommands';
import { Avatar, IconBadge, ListCard, ListRow, SectionTitle } from '../../components/ui';
import { useSaveEdits } from '../../components/useSaveEdits';
import type { ScreenProps } from '../../navigation/types';
import { useTeacher } from '../../store/studioHooks';
import { useCsvExport } from '../export/useCsvExport';
import { usePlanSummary } from '../subscription/usePlanSummary';
import { CHIME_OPTIONS } from '../timer/chimeOptions';
import { ProfileCard } from './ProfileCard';
import { ReminderSettings } from './ReminderSettings';
import { SegmentedRow } from './SegmentedRow';
import { SettingsLayout } from './SettingsLayout';
import { getCityName } from './studio/timeZones';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const teacher = useTeacher();
  const plan = usePlanSummary();
  const saveEdits = useSaveEdits();
  const { exportStudents } = useCsvExport();

  return (
    <SettingsLayout>
      <ProfileCard
        name={teacher.studioName}
        avatar={<Avatar name={teacher.studioName} size={56} tone="blue" />}
        onPress={() => navigation.navigate('StudioSettings')}
      />
      <ListCard>
        <ListRow
          title={plan.status === 'paid' ? 'Pro plan' : 'Free plan'}
          subtitle={plan.description}
          leading={
            <IconBadge
              icon="workspace-premium"
              tone={plan.status === 'expired' ? 'amber' : 'blue'}
            />
          }
          onPress={() => navigation.navigate('Subscription')}
        />
      </ListCard>

      <SectionTitle variant="group" title="Reminders" />
      <ReminderSettings />

      <SectionTitle variant="group" title="Timer" />
      <ListCard>
        <SegmentedRow
          title="Warning chime"
          subtitle="Before the lesson ends"
          icon="timer"
          options={CHIME_OPTIONS}
          value={teacher.chimeMin}
          onChange={(chimeMin) =>
            saveEdits((studio) => updateSettings(studio.teacher, { chimeMin }))
          }
        />
      </ListCard>

      <SectionTitle variant="group" title="Studio" />
      <ListCard>
        <ListRow
          title="Currency and time zone"
          subtitle={`${teacher.currency} · ${getCityName(teacher.timeZone)}`}
          leading={<IconBadge icon="public" />}
          onPress={() => navigation.navigate('StudioSettings')}
        />
        <ListRow
          title="Invoice settings"
          subtitle="Due date and how to pay"
          leading={<IconBadge icon="receipt-long" />}
          onPress={() => navigation.navigate('InvoiceSettings')}
        />
        <ListRow
          title="Import students"
          subtitle="From a spreadsheet"
          leading={<IconBadge icon="upload-file" />}
          onPress={() => navigation.navigate('ImportStudents')}
        />
        <ListRow
          title="Export students"
          subtitle="As a CSV spreadsheet"
          leading={<IconBadge icon="ios-share" />}
          onPress={exportStudents}
        />
      </ListCard>
    </SettingsLayout>
  );
}
