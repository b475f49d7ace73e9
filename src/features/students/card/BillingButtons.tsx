import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Columns } from '../../../components/ui';
import { spacing } from '../../../theme';

/** Below this window width, an icon would crowd the longer label. */
const MIN_ICON_WINDOW_WIDTH = 375;

export function BillingButtons({ studentId }: { studentId: string }): ReactElement {
  const { navigate } = useNavigation();
  const hasIcons = useWindowDimensions().width >= MIN_ICON_WINDOW_WIDTH;
  return (
    <Columns>
      <Button
        label="Record payment"
        icon={hasIcons ? 'add' : undefined}
        size="small"
        onPress={() => navigate('PaymentForm', { studentId })}
        style={styles.button}
      />
      <Button
        label="Invoices"
        icon={hasIcons ? 'receipt-long' : undefined}
        variant="tonal"
        size="small"
        onPress={() => navigate('Invoices', { studentId })}
        style={styles.button}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  // The narrow padding keeps the longer label on one line.
  button: { paddingHorizontal: spacing.xs },
});
