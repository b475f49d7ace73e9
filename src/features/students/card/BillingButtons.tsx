import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui';
import { spacing } from '../../../theme';

export function BillingButtons({ studentId }: { studentId: string }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <View style={styles.row}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
