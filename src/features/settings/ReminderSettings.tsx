import type { ReactElement } from 'react';
import type { TimeOfDay } from '../../../domain/dates/time';
import { updateSettings } from '../../../domain/edits/settingsCommands';
import type { TeacherSettings } from '../../../domain/records/teacher';
import { usePickerState } from '../../components/form';
import { Banner, IconBadge, ListCard, ListRow, SwitchRow } from '../../components/ui';
import { useSaveEdits } from '../../components/useSaveEdits';
import { useFormatters } from '../../store/environmentHooks';
import { useServices } from '../../store/StoresProvider';
import { useTeacher } from '../../store/studioHooks';
import { useNotificationPermission } from '../reminders/useNotificationPermission';
import { SegmentedRow } from './SegmentedRow';

const PRE_ALERT_OPTIONS = [
  { value: null, label: 'Off' },
  { value: 10, label: '10 min' },
  { value: 15, label: '15 min' },
  { value: 30, label: '30 min' },
] as const;

/** A denied permission shows the reminders as off but keeps their settings for a later grant. */
export function ReminderSettings(): ReactElement {
  const { isMorningListEnabled, morningTime, preAlertMin } = useTeacher();
  const { push, pickers } = useServices();
  const { formatTime } = useFormatters();
  const { permission, requestPermission } = useNotificationPermission();
  const saveEdits = useSaveEdits();
  const timePicker = usePickerState((time: TimeOfDay) => saveSettings({ morningTime: time }));
  const isDenied = permission === 'denied';
  const isMorningListOn = isMorningListEnabled && !isDenied;

  async function saveSettings(settings: Partial<TeacherSettings>): Promise<void> {
    const isSaved = await saveEdits(({ teacher }) => updateSettings(teacher, settings));
    const isSwitchedOn = Boolean(settings.isMorningListEnabled || settings.preAlertMin);
    if (isSaved && isSwitchedOn && permission === 'undetermined') await requestPermission();
  }

  return (
    <>
      {isDenied && (
        <Banner
          tone="amber"
          icon="notifications-off"
          message="Reminders are off because notifications aren’t allowed."
          action={{ label: 'Open settings', onPress: () => push.openSystemSettings() }}
        />
      )}
      {permission === 'undetermined' && (
        <Banner
          icon="notifications-active"
          message="Allow notifications to get these reminders."
          action={{ label: 'Turn on', onPress: requestPermission }}
        />
      )}
      <ListCard>
        <SwitchRow
          title="Morning list"
          subtitle={isDenied ? 'Off' : 'On days with lessons'}
          leading={<IconBadge icon="wb-sunny" />}
          value={isMorningListOn}
          isDisabled={isDenied}
          onChange={(isEnabled) => saveSettings({ isMorningListEnabled: isEnabled })}
        />
        {isMorningListOn && (
          <ListRow
            title="Morning time"
            detail={formatTime(morningTime)}
            leading={<IconBadge icon="schedule" />}
            onPress={timePicker.open}
          />
        )}
        {isDenied ? (
          <ListRow
            title="Lesson alert"
            subtitle="Off"
            leading={<IconBadge icon="notifications" />}
          />
        ) : (
          <SegmentedRow
            title="Lesson alert"
            subtitle="Before each lesson starts"
            icon="notifications"
            options={PRE_ALERT_OPTIONS}
            value={preAlertMin}
            onChange={(minuteCount) => saveSettings({ preAlertMin: minuteCount })}
          />
        )}
        {!isDenied && push.openExactAlarmSettings && (
          <ListRow
            title="On-time alerts"
            subtitle="Allow “Alarms & reminders”, or alerts and chimes may be late"
            leading={<IconBadge icon="alarm-on" />}
            onPress={push.openExactAlarmSettings}
          />
        )}
      </ListCard>
      {timePicker.isOpen && (
        <pickers.TimePicker
          title="Morning time"
          value={morningTime}
          onConfirm={timePicker.confirm}
          onDismiss={timePicker.close}
        />
      )}
    </>
  );
}
