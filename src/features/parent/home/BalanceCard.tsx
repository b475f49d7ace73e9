import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StudioOverview } from '../../../../domain/families/overview';
import { hasDebt, listUnpaidInvoices } from '../../../../domain/families/overviewQueries';
import { Button, Card, IconBadge, Text } from '../../../components/ui';
import { useZonedNow } from '../../../store/useZonedNow';
import { spacing } from '../../../theme';
import { useStudioFormatters } from '../overview/overviewHooks';
import { listBalanceCaptions } from './balanceText';

export function BalanceCard({ studio }: { studio: StudioOverview }): ReactElement {
  const { navigate } = useNavigation();
  const formatters = useStudioFormatters(studio);
  const { teacherId, balance, timeZone } = studio;
  const captions = listBalanceCaptions(studio, useZonedNow(timeZone).date, formatters);
  const unpaidInvoices = listUnpaidInvoices(studio);
  const onlyInvoice = unpaidInvoices.length === 1 ? unpaidInvoices[0] : undefined;
  const label = balance < 0 ? 'Paid ahead' : 'Balance due';
  const amountText = formatters.formatAmount(Math.abs(balance));

  function openInvoices(): void {
    if (onlyInvoice) navigate('ParentInvoice', { teacherId, invoiceId: onlyInvoice.id });
    else navigate('ParentTabs', { screen: 'ParentInvoices' });
  }

  return (
    <Card style={styles.card}>
      <View
        accessible
        accessibilityLabel={[label, amountText, ...captions].join(', ')}
        style={styles.figures}
      >
        <Text variant="smallStrong" tone="secondary">
          {label}
        </Text>
        <Text variant="display" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {amountText}
        </Text>
        {captions.map((caption) => (
          <Text key={caption} variant="caption" tone="secondary">
            {caption}
          </Text>
        ))}
      </View>
      {unpaidInvoices.length > 0 && (
        <Button
          label={onlyInvoice ? 'View invoice' : 'Invoices'}
          accessibilityLabel={onlyInvoice ? 'View invoice' : 'View invoices'}
          variant="tonal"
          size="small"
          onPress={openInvoices}
        />
      )}
      {unpaidInvoices.length === 0 && !hasDebt(studio) && (
        <IconBadge icon="check" tone="green" size={48} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  figures: { flexShrink: 1 },
});
