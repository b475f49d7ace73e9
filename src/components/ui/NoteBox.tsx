import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';
import { Text } from './Text';

export interface Note {
  label: string;
  text: string | null | undefined;
}

interface NoteBoxProps {
  /** Notes without text are omitted. Without any, nothing renders. */
  notes: readonly Note[];
  maxLineCount?: number;
  /** Uses the card colour, for a box that lies directly on the screen's background. */
  isOnBackground?: boolean;
}

export function NoteBox({
  notes,
  maxLineCount,
  isOnBackground = false,
}: NoteBoxProps): ReactElement | null {
  const styles = useStyles();
  const visibleNotes = notes.filter((note) => note.text);
  if (visibleNotes.length === 0) return null;
  return (
    <View style={[styles.box, isOnBackground && styles.cardBox]}>
      {visibleNotes.map(({ label, text }, index) => (
        <View key={index}>
          <Text variant="captionStrong" tone="secondary">
            {label}
          </Text>
          <Text variant="small" numberOfLines={maxLineCount}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
  cardBox: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.card },
}));
