import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IssuedJoinCode } from '../../../../domain/api/families';
import { toLocalDateTime } from '../../../../domain/dates/timeZone';
import { formatJoinCode } from '../../../../domain/families/joinCode';
import { formatInvitation } from '../../../../domain/students/invitationText';
import { Button, Text, useToast } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { useServices } from '../../../store/StoresProvider';
import { useTeacher } from '../../../store/studioHooks';
import { useSupportedTimeZone } from '../../../store/useZonedNow';
import { spacing } from '../../../theme';

interface JoinCodeRowProps {
  joinCode: IssuedJoinCode;
  firstName: string;
}

export function JoinCodeRow({ joinCode, firstName }: JoinCodeRowProps): ReactElement {
  const { sharing } = useServices();
  const { studioName, timeZone: studioTimeZone } = useTeacher();
  const timeZone = useSupportedTimeZone(studioTimeZone);
  const showToast = useToast();
  const { code, expiresAt } = joinCode;
  const expiryText = useFormatters().formatShortDate(toLocalDateTime(expiresAt, timeZone).date);

  function shareCode(): void {
    sharing
      .shareText(formatInvitation({ studioName, firstName, code, expiryText }))
      .catch(() =>
        showToast({ message: 'The code couldn’t be shared. Please try again.', isError: true }),
      );
  }

  return (
    <View style={styles.row}>
      <View>
        <Text variant="title" selectable style={styles.code}>
          {formatJoinCode(code)}
        </Text>
        <Text variant="caption" tone="secondary">
          Works once · until {expiryText}
        </Text>
      </View>
      <Button label="Share" icon="ios-share" variant="tonal" onPress={shareCode} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  code: { letterSpacing: 1.5 },
});
