import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Lesson } from '../../../domain/schedule/lessons';
import { Chip, IconButton, ListRow, Text } from '../../components/ui';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { useIsLargeText } from '../../theme';
import { useStartTimer } from '../timer/useStartTimer';
import { getLessonAppearance, hasLongName, LESSON_APPEARANCES } from './lessonAppearance';

const TIME_COLUMN_WIDTH = 50;
/** Below this width, the name has no room beside both the Start button and the default chip. */
const MIN_WINDOW_WIDTH = 375;

/** A lesson in a day's list. It has a Start button while it is scheduled for today. */
export const LessonRow = memo(function LessonRow({ lesson }: { lesson: Lesson }): ReactElement {
  const { navigate } = useNavigation();
  const { formatCompactTime, formatTime } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const startTimer = useStartTimer();
  const { fullName, instrument, startTime, lengthMin, status } = lesson;
  const appearance = getLessonAppearance(lesson);
  const subtitle = lesson.trialId && status !== 'scheduled' ? `${instrument} trial` : instrument;
  const canStart = status === 'scheduled' && lesson.actualDate === today;
  const isNarrow = width < MIN_WINDOW_WIDTH || hasLongName(lesson);
  const isChipHidden = canStart && isNarrow && appearance === LESSON_APPEARANCES.scheduled;

  return (
    <ListRow
      title={fullName}
      subtitle={
        isLargeText ? `${formatTime(startTime)} · ${lengthMin} min · ${subtitle}` : subtitle
      }
      isStruckThrough={status === 'cancelled'}
      accessibilityLabel={[fullName, formatTime(startTime), subtitle, appearance.label].join(', ')}
      leading={
        <View style={[styles.time, { minWidth: TIME_COLUMN_WIDTH * fontScale }]}>
          <Text variant="bodyStrong" isTabular>
            {formatCompactTime(startTime)}
          </Text>
          <Text variant="caption" tone="secondary">
            {lengthMin} min
          </Text>
        </View>
      }
      trailing={!isChipHidden && <Chip {...appearance} />}
      controls={
        canStart && (
          <IconButton
            variant="tonal"
            icon="play-arrow"
            accessibilityLabel={`Start ${fullName}’s lesson`}
            onPress={() => startTimer(lesson)}
          />
        )
      }
      hasChevron={false}
      onPress={() => navigate('LessonDetail', { occurrenceId: lesson.id })}
    />
  );
});

const styles = StyleSheet.create({
  time: { gap: 2 },
});
