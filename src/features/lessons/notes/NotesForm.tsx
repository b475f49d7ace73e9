import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Attendance } from '../../../../domain/edits/lessonCommands';
import { MAX_LENGTH } from '../../../../domain/records/fields';
import type { Lesson } from '../../../../domain/schedule/lessons';
import {
  Banner,
  Button,
  Card,
  FormScreen,
  NoteBox,
  SegmentedControl,
  TextField,
  useGoBack,
} from '../../../components/ui';
import type { Option } from '../../../components/ui';
import { useStudentRecords } from '../../../store/studioHooks';
import { spacing } from '../../../theme';
import { LessonSummaryCard } from '../LessonSummaryCard';
import { usePreviousHomework } from '../usePreviousHomework';
import { useNotesEditor } from './useNotesEditor';

const ATTENDANCE_OPTIONS: Option<Attendance>[] = [
  { value: 'attended', label: 'Attended' },
  { value: 'absent', label: 'Absent' },
  { value: 'scheduled', label: 'Not marked' },
];

interface NotesFormProps {
  lesson: Lesson;
  /** Attendance would bill a lesson that has left the schedule, so the form then omits it. */
  isOnSchedule: boolean;
  presetStatus: Attendance | undefined;
}

export function NotesForm({ lesson, isOnSchedule, presetStatus }: NotesFormProps): ReactElement {
  const goBack = useGoBack();
  const editor = useNotesEditor(lesson, presetStatus);
  const previousHomework = usePreviousHomework(lesson);
  const hasFamily = Boolean(useStudentRecords(lesson.studentId)?.student.familyId);
  const [isSaving, setIsSaving] = useState(false);
  const extendedHomework = [editor.homework, previousHomework?.text].filter(Boolean).join('\n');
  const canReuseHomework =
    previousHomework !== null &&
    !editor.homework.includes(previousHomework.text) &&
    extendedHomework.length <= MAX_LENGTH.lessonNotes;

  async function submitNotes(): Promise<void> {
    setIsSaving(true);
    if (await editor.saveNotes()) goBack();
    else setIsSaving(false);
  }

  return (
    <FormScreen title="Lesson notes" cancelLabel="Close" onSave={submitNotes} isSaving={isSaving}>
      <LessonSummaryCard lesson={lesson}>
        {isOnSchedule && editor.attendance ? (
          <SegmentedControl
            accessibilityLabel="Attendance"
            options={ATTENDANCE_OPTIONS}
            value={editor.attendance}
            onChange={editor.changeAttendance}
          />
        ) : (
          <Banner
            tone="neutral"
            message={`This lesson is ${isOnSchedule ? 'cancelled' : 'off the schedule'}. You can still keep notes.`}
          />
        )}
      </LessonSummaryCard>
      <Card>
        <TextField
          multiline
          label="Covered"
          placeholder="What you worked on"
          maxLength={MAX_LENGTH.lessonNotes}
          value={editor.covered}
          onChangeText={(covered) => editor.changeText({ covered })}
        />
        <TextField
          multiline
          label="Homework"
          hint={hasFamily ? `${lesson.firstName}’s family can read both notes.` : undefined}
          placeholder="What to practice next"
          maxLength={MAX_LENGTH.lessonNotes}
          value={editor.homework}
          onChangeText={(homework) => editor.changeText({ homework })}
        />
        {previousHomework && <NoteBox notes={[previousHomework]} />}
        {canReuseHomework && (
          <Button
            label="Set this homework again"
            icon="replay"
            variant="plain"
            size="small"
            onPress={() => editor.changeText({ homework: extendedHomework })}
            style={styles.reuseButton}
          />
        )}
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  reuseButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
