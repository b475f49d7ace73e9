import { useNavigation, StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount } from '../../../domain/formatters';
import type { Formatters } from '../../../domain/formatters';
import { EmptyState, StackScreen } from '../../components/ui';
import { useFormatters } from '../../store/environmentHooks';
import type { ImportResult } from './useSaveImport';
import { useUndoImport } from './useUndoImport';

interface ResultStepProps {
  result: ImportResult;
  onUndone(): void;
}

export function ResultStep({ result, onUndone }: ResultStepProps): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const undoImport = useUndoImport();
  const studentCount = result.preview.students.length;

  async function handleUndo(): Promise<void> {
    if (await undoImport(result.importId, studentCount)) onUndone();
  }

  function showStudents(): void {
    navigation.dispatch(StackActions.popTo('TeacherTabs', { screen: 'Students' }));
  }

  return (
    <StackScreen title="Import students" backIcon="close">
      <EmptyState
        icon="check"
        tone="green"
        title={`${formatCount(studentCount, 'student')} imported`}
        hint={describeResult(result, formatters)}
        action={{ label: 'See your students', onPress: showStudents }}
        secondaryAction={{ label: 'Undo import', onPress: handleUndo }}
      />
    </StackScreen>
  );
}

function describeResult({ preview, billFrom }: ImportResult, formatters: Formatters): string {
  const { students, invalidCount } = preview;
  const archivedCount = students.filter(({ status }) => status === 'archived').length;
  const hasLessons = students.some(({ status, slots }) => status === 'active' && slots.length > 0);
  const sentences = [
    hasLessons &&
      `Their lessons are on your calendar from ${formatters.formatShortDate(billFrom)}.`,
    archivedCount > 0 && `${archivedCount} came in as archived.`,
    invalidCount > 0 && `${formatCount(invalidCount, 'was', 'were')} left out.`,
  ].filter(Boolean);
  return sentences.join(' ') || 'Open a student to add their weekly lesson.';
}
