import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InvoiceDocument } from '../../../../domain/invoices/document';
import { formatInvoiceDocument } from '../../../../domain/invoices/documentText';
import type { LabelledText } from '../../../../domain/invoices/documentText';
import { Card, Divider, Text } from '../../../components/ui';
import type { TextTone } from '../../../components/ui';
import { spacing, useIsLargeText } from '../../../theme';
import type { TextVariant } from '../../../theme';

interface InvoiceLinesCardProps {
  document: InvoiceDocument;
  onPreview(): void;
}

export function InvoiceLinesCard({ document, onPreview }: InvoiceLinesCardProps): ReactElement {
  const { rows, total, balanceRows, amountDue } = formatInvoiceDocument(document);
  return (
    <Card title="On this invoice" action={{ label: 'Preview', onPress: onPreview }}>
      {rows.map(({ date, description, amount, isCredit }, index) => (
        <AmountLine
          key={index}
          label={date ? `${date} · ${description}` : description}
          value={amount}
          tone={isCredit ? 'green' : 'default'}
        />
      ))}
      <Divider />
      <AmountLine {...total} variant="bodyStrong" />
      {balanceRows.map((row) => (
        <AmountLine key={row.label} {...row} tone="secondary" />
      ))}
      {balanceRows.length > 0 && <AmountLine {...amountDue} variant="bodyStrong" tone="blue" />}
    </Card>
  );
}

interface AmountLineProps extends LabelledText {
  variant?: TextVariant;
  tone?: TextTone;
}

function AmountLine({ label, value, variant = 'small', tone }: AmountLineProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View accessible accessibilityLabel={`${label}, ${value}`} style={!isLargeText && styles.line}>
      <Text variant={variant} tone={tone} style={!isLargeText && styles.label}>
        {label}
      </Text>
      <Text variant={variant} tone={tone} isTabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
