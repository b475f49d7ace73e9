import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FormatAnswers, FormatDetection } from '../../../domain/csv/import/formats';
import { EmptyState, ListCard, ListRow, StackScreen } from '../../components/ui';
import { useFormatters } from '../../store/environmentHooks';
import { listFormatQuestions } from './formatQuestions';

interface FormatQuestionStepProps {
  detection: FormatDetection;
  answers: FormatAnswers;
  onAnswer(answers: FormatAnswers): void;
}

/** Asks the first question that `answers` leaves open. */
export function FormatQuestionStep({
  detection,
  answers,
  onAnswer,
}: FormatQuestionStepProps): ReactElement | null {
  const question = listFormatQuestions(detection, useFormatters()).find(({ key }) => !answers[key]);
  if (!question) return null;
  return (
    <StackScreen title="Import students">
      {/* The wrapper keeps the question beside its answers instead of centred on the screen. */}
      <View>
        <EmptyState
          icon={question.icon}
          title={question.title}
          hint={`It can be read two ways. Your answer applies to all the ${question.subject.toLowerCase()} in this list.`}
        />
      </View>
      <ListCard>
        {question.options.map(({ answer, reading, description }) => (
          <ListRow
            key={description}
            title={reading}
            subtitle={description}
            onPress={() => onAnswer({ ...answers, ...answer })}
          />
        ))}
      </ListCard>
    </StackScreen>
  );
}
