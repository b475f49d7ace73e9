import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CalendarDate } from '../../../domain/dates/calendar';
import { formatRelativeDay } from '../../../domain/dates/dayText';
import { toLocalDateTime } from '../../../domain/dates/timeZone';
import type { Message } from '../../../domain/records/message';
import { Chip, Text } from '../../components/ui';
import { useFormatters } from '../../store/environmentHooks';
import { createStyles, radii, spacing } from '../../theme';

interface MessageRowProps {
  message: Message;
  /** The `sentAt` of the message above, if one is loaded. */
  previousSentAt: number | undefined;
  isOwn: boolean;
  /** Names the other side for screen readers. */
  partnerName: string;
  showsTime: boolean;
  showsReadState: boolean;
  timeZone: string;
  today: CalendarDate;
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { message, previousSentAt, isOwn, partnerName, timeZone, today } = props;
  const styles = useStyles();
  const formatters = useFormatters();
  const { date, time } = toLocalDateTime(message.sentAt, timeZone);
  const isFirstOfDay =
    previousSentAt === undefined || toLocalDateTime(previousSentAt, timeZone).date !== date;
  const readState = message.readAt === null ? 'Sent' : 'Read';
  const timeText = formatters.formatTime(time);
  const caption = props.showsReadState ? `${timeText} · ${readState}` : timeText;

  return (
    <View>
      {isFirstOfDay && (
        <View style={styles.separator}>
          <Chip tone="neutral" label={formatRelativeDay(date, today, formatters)} />
        </View>
      )}
      <View
        accessible
        accessibilityLabel={`${isOwn ? 'You' : partnerName}: ${message.body}, ${caption}`}
        style={[styles.message, isOwn && styles.ownMessage]}
      >
        <View style={[styles.bubble, isOwn && styles.ownBubble]}>
          <Text selectable tone={isOwn ? 'onPrimary' : 'default'}>
            {message.body}
          </Text>
        </View>
        {props.showsTime && (
          <Text variant="caption" tone="secondary" style={styles.caption}>
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  separator: { alignItems: 'center', paddingTop: spacing.xs, paddingBottom: spacing.md },
  message: { alignItems: 'flex-start', gap: spacing.xs, paddingBottom: spacing.xs },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  ownBubble: { borderColor: colors.primary, backgroundColor: colors.primary },
  caption: { paddingBottom: spacing.sm },
}));
