import { useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { isTimeZone, toLocalDateTime } from '../../../../domain/dates/timeZone';
import { Chip, ListRow, SearchField, Text } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { useServices } from '../../../store/StoresProvider';
import { spacing } from '../../../theme';
import { searchTimeZones } from './timeZones';
import type { TimeZoneEntry } from './timeZones';

interface TimeZoneSearchProps {
  selectedTimeZone: string;
  onSelect(timeZone: string): void;
}

export function TimeZoneSearch({ selectedTimeZone, onSelect }: TimeZoneSearchProps): ReactElement {
  const { clock } = useServices();
  const { formatTime } = useFormatters();
  const [query, setQuery] = useState('');

  // Building a zone's formatter is slow on Hermes, so only rendered rows check for support.
  function renderRow({ timeZone, city, area }: TimeZoneEntry): ReactElement | null {
    if (!isTimeZone(timeZone)) return null;
    const isSelected = timeZone === selectedTimeZone;
    return (
      <ListRow
        title={city}
        titleTone={isSelected ? 'blue' : undefined}
        subtitle={area}
        trailing={isSelected && <Chip label="Selected" icon="check" tone="blue" />}
        detail={
          isSelected ? undefined : formatTime(toLocalDateTime(clock.getTimestamp(), timeZone).time)
        }
        hasChevron={false}
        accessibilityLabel={isSelected ? `${city}, ${area}, selected` : undefined}
        onPress={() => onSelect(timeZone)}
      />
    );
  }

  return (
    <>
      <SearchField
        accessibilityLabel="Search time zones"
        placeholder="City or country"
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={searchTimeZones(query)}
        keyExtractor={({ timeZone }) => timeZone}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={
          <Text tone="secondary" align="center" style={styles.emptyText}>
            No time zone matches. Try your country or a large city near you.
          </Text>
        }
        initialNumToRender={8}
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the results change.
  list: { height: 440, marginHorizontal: -spacing.lg },
  emptyText: { padding: spacing.xl },
});
