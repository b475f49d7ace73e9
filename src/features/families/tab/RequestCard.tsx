import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Banner, Button, Card, Columns, Text } from '../../../components/ui';
import { useIsOnline } from '../../../store/environmentHooks';
import { useIsPlanPaid } from '../../../store/studioHooks';
import { spacing } from '../../../theme';

type Decision = 'approve' | 'reject';

interface RequestCardProps {
  studentName: string;
  /** The lines below the name. */
  details: readonly string[];
  warning?: string | null;
  errorMessage: string | null;
  isPending: boolean;
  /** Null if the request can only be rejected. */
  onApprove: (() => void) | null;
  onReject(): void;
}

/** A join or enrollment request. Rejecting works on any plan. */
export function RequestCard(props: RequestCardProps): ReactElement {
  const { studentName, details, warning, errorMessage, isPending, onApprove, onReject } = props;
  const isPlanPaid = useIsPlanPaid();
  const isOnline = useIsOnline();
  const [decision, setDecision] = useState<Decision | null>(null);

  function submitDecision(nextDecision: Decision): void {
    setDecision(nextDecision);
    if (nextDecision === 'approve') onApprove?.();
    else onReject();
  }

  return (
    <Card>
      <View style={styles.heading}>
        <Avatar name={studentName} />
        <View style={styles.titles}>
          <Text variant="bodyStrong">{studentName}</Text>
          {details.map((detail, index) => (
            <Text key={index} variant="small" tone="secondary">
              {detail}
            </Text>
          ))}
        </View>
      </View>
      <Banner tone="amber" message={warning} />
      <Banner tone="red" message={errorMessage} />
      <Columns>
        <Button
          label="Reject"
          accessibilityLabel={`Reject ${studentName}`}
          variant="tonal"
          size="small"
          isLoading={isPending && decision === 'reject'}
          isDisabled={!isOnline}
          onPress={() => submitDecision('reject')}
        />
        <Button
          label="Approve"
          accessibilityLabel={`Approve ${studentName}`}
          size="small"
          isLoading={isPending && decision === 'approve'}
          isDisabled={!isOnline || !isPlanPaid || !onApprove}
          onPress={() => submitDecision('approve')}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1 },
});
