import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Lesson } from '../../../../domain/schedule/lessons';
import { IconBadge, ListCard, ListRow } from '../../../components/ui';

export function StudentLink({ lesson }: { lesson: Lesson }): ReactElement | null {
  const { navigate } = useNavigation();
  const { studentId, trialId, firstName } = lesson;
  if (studentId === null) return null;
  const isConvertedTrial = trialId !== null;
  return (
    <ListCard>
      <ListRow
        title={isConvertedTrial ? `${firstName} is now a student` : `${firstName}’s profile`}
        subtitle="Balance, notes and contact"
        leading={
          isConvertedTrial ? (
            <IconBadge icon="how-to-reg" tone="green" />
          ) : (
            <IconBadge icon="person" />
          )
        }
        onPress={() => navigate('StudentCard', { studentId })}
      />
    </ListCard>
  );
}
