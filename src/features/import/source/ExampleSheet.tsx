import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { createStyles, radii, spacing } from '../../../theme';

const ROWS = [
  ['Name', 'Instrument', 'Lesson', 'Rate'],
  ['Ada Okafor', 'Violin', 'Tue 4:00-4:30', '40'],
  ['Sam Reyes', 'Guitar', 'Thu 5:30-6:15', '35'],
];
const COLUMN_WEIGHTS = [8, 8, 10, 3];

/** A picture of a spreadsheet. Like any picture, it keeps its size at large text sizes. */
export function ExampleSheet(): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      accessibilityLabel="Example spreadsheet with the columns Name, Instrument, Lesson and Rate"
      style={styles.sheet}
    >
      {ROWS.map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}>
          {cells.map((cell, columnIndex) => (
            <Text
              key={columnIndex}
              variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
              tone={rowIndex === 0 ? 'blue' : 'secondary'}
              allowFontScaling={false}
              numberOfLines={1}
              style={{ flex: COLUMN_WEIGHTS[columnIndex] }}
            >
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.field,
  },
  row: { flexDirection: 'row', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  header: { backgroundColor: colors.tones.blue.fill },
  body: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
