import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Columns } from '../../../components/ui';
import { spacing } from '../../../theme';

export function BillingButtons({ studentId }: { studentId: string }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Columns>
      <Button
        label="Record payment"
        icon="add"
        size="small"
        onPress={() => navigate('PaymentForm', { studentId })}
        style={styles.button}
      />
      <Button
        label="Invoices"
        icon="receipt-long"
        variant="tonal"
        size="small"
        onPress={() => navigate('Invoices', { studentId })}
        style={styles.button}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  // The narrow padding keeps the longer label on one line at 360 points.
  button: { paddingHorizontal: spacing.xs },
});
