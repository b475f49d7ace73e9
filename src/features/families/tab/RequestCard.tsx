import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Banner,
  Button,
  Card,
  Columns,
  Text,
  useConfirm,
  useToast,
} from '../../../components/ui';
import { useServerAction } from '../../../components/useServerAction';
import { useIsOnline } from '../../../store/environmentHooks';
import { useIsPlanPaid } from '../../../store/studioHooks';
import { spacing } from '../../../theme';

interface RequestCardProps {
  studentName: string;
  /** The lines below the name. */
  details: readonly string[];
  warning?: string | null;
  /** Null if the request can only be rejected. */
  onApprove: (() => void) | null;
  isApproving?: boolean;
  approvalErrorMessage?: string | null;
  /** What the confirmation says that rejecting does. */
  rejectionMessage: string;
  sendRejection(): Promise<unknown>;
}

/** A join or enrollment request. Rejecting works on any plan. */
export function RequestCard(props: RequestCardProps): ReactElement {
  const { studentName, details, warning, onApprove, isApproving, approvalErrorMessage } = props;
  const isPlanPaid = useIsPlanPaid();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showToast = useToast();
  const rejection = useServerAction();

  function approveRequest(): void {
    rejection.clearError();
    onApprove?.();
  }

  async function rejectRequest(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Reject this request?',
      message: props.rejectionMessage,
      confirmLabel: 'Reject request',
      isDestructive: true,
    });
    if (isConfirmed && (await rejection.runAction(props.sendRejection))) {
      showToast({ message: 'Request rejected.' });
    }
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
      <Banner tone="red" message={rejection.errorMessage ?? approvalErrorMessage} />
      <Columns>
        <Button
          label="Reject"
          accessibilityLabel={`Reject ${studentName}`}
          variant="tonal"
          size="small"
          isLoading={rejection.isPending}
          isDisabled={!isOnline || isApproving}
          onPress={rejectRequest}
        />
        <Button
          label="Approve"
          accessibilityLabel={`Approve ${studentName}`}
          size="small"
          isLoading={isApproving}
          isDisabled={!isOnline || !isPlanPaid || !onApprove || rejection.isPending}
          onPress={approveRequest}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1 },
});
