import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  buildEnrollmentUrl,
  ENROLLMENT_FUNCTION_NAME,
  setEnrollmentLinkCallable,
} from '../../../../domain/api/enrollment';
import {
  Button,
  Columns,
  IconBadge,
  ListCard,
  SwitchRow,
  Text,
  useToast,
} from '../../../components/ui';
import { getErrorMessage, useServerAction } from '../../../components/useServerAction';
import { useServices } from '../../../store/StoresProvider';
import { useIsPlanPaid, useTeacher } from '../../../store/studioHooks';
import { spacing } from '../../../theme';

export function EnrollmentLinkCard(): ReactElement {
  const { functions } = useServices();
  const { enrollmentLink } = useTeacher();
  const isPlanPaid = useIsPlanPaid();
  const { runAction, isPending } = useServerAction({ showsErrorToast: true });
  const [isEnableRequested, setIsEnableRequested] = useState(false);
  const isEnabled = enrollmentLink?.enabled ?? false;

  function setIsEnabled(enabled: boolean): void {
    setIsEnableRequested(enabled);
    void runAction(() => functions.callFunction(setEnrollmentLinkCallable, { enabled }));
  }

  return (
    <ListCard>
      <SwitchRow
        title="Enrollment link"
        subtitle={
          isPlanPaid ? 'A form where new families ask for lessons' : 'Closed until you renew'
        }
        leading={<IconBadge icon="link" />}
        value={isPending ? isEnableRequested : isEnabled}
        isDisabled={isPending || (!isPlanPaid && !isEnabled)}
        onChange={setIsEnabled}
      />
      {isPlanPaid && enrollmentLink?.enabled && <LinkActions token={enrollmentLink.token} />}
    </ListCard>
  );
}

function LinkActions({ token }: { token: string }): ReactElement {
  const { functions, sharing } = useServices();
  const { studioName } = useTeacher();
  const showToast = useToast();
  const url = buildEnrollmentUrl(functions.getFunctionUrl(ENROLLMENT_FUNCTION_NAME), token);

  function showError(error: unknown): void {
    showToast({ message: getErrorMessage(error), isError: true });
  }

  function copyLink(): void {
    sharing.copyText(url).then(() => showToast({ message: 'Link copied.' }), showError);
  }

  function shareLink(): void {
    sharing.shareText(`Request lessons at ${studioName}: ${url}`).catch(showError);
  }

  return (
    <View style={styles.actions}>
      <Text variant="small" tone="secondary" numberOfLines={1} ellipsizeMode="middle">
        {url}
      </Text>
      <Columns>
        <Button
          label="Copy link"
          icon="content-copy"
          variant="tonal"
          size="small"
          onPress={copyLink}
        />
        <Button label="Share" icon="ios-share" variant="tonal" size="small" onPress={shareLink} />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
