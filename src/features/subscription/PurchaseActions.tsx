import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPlanPaid } from '../../../domain/studio/plan';
import { Banner, Button, useToast } from '../../components/ui';
import { useServerAction } from '../../components/useServerAction';
import { ServiceError } from '../../services/serviceError';
import { useIsOnline } from '../../store/environmentHooks';
import { useServices } from '../../store/StoresProvider';
import { spacing } from '../../theme';

type StoreRequest = 'purchase' | 'restore';

const OUTCOME_MESSAGES: Record<StoreRequest, { paid: string; unpaid: string }> = {
  purchase: { paid: 'Welcome to Pro.', unpaid: 'The purchase wasn’t completed.' },
  restore: { paid: 'Pro is restored.', unpaid: 'There is no active purchase to restore.' },
};

/** The server writes the plan, which then reaches the screens through the teacher record. */
export function PurchaseActions({ purchaseLabel }: { purchaseLabel: string }): ReactElement {
  const { billing, clock } = useServices();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { runAction, isPending, errorMessage } = useServerAction();
  const [lastRequest, setLastRequest] = useState<StoreRequest | null>(null);

  if (billing.priceLabel === null) {
    return (
      <Banner
        tone="neutral"
        message="Store purchases aren’t available in this version of Ledgerline, so Pro can’t be bought here."
      />
    );
  }

  function submitRequest(request: StoreRequest): Promise<boolean> {
    return runAction(async () => {
      setLastRequest(request);
      const messages = OUTCOME_MESSAGES[request];
      if (!isPlanPaid(await billing[request](), clock.getTimestamp())) {
        throw new ServiceError('refused', { message: messages.unpaid });
      }
      showToast({ message: messages.paid });
    });
  }

  return (
    <View style={styles.actions}>
      {isOnline ? (
        <Banner tone="red" message={errorMessage} />
      ) : (
        <Banner tone="neutral" icon="cloud-off" message="You’re offline. Connect to get Pro." />
      )}
      <Button
        label={purchaseLabel}
        isLoading={isPending && lastRequest === 'purchase'}
        isDisabled={!isOnline}
        onPress={() => submitRequest('purchase')}
      />
      <Button
        label="Restore purchase"
        variant="plain"
        size="small"
        isLoading={isPending && lastRequest === 'restore'}
        isDisabled={!isOnline}
        onPress={() => submitRequest('restore')}
        style={styles.restoreButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
  restoreButton: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
