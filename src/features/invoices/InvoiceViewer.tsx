import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { InvoiceDocument } from '../../../domain/invoices/document';
import { renderInvoicesHtml } from '../../../domain/invoices/html';
import { Button, Columns, StackScreen } from '../../components/ui';
import { BAR_FONT_SCALE, FontScaleLimit } from '../../components/ui/FontScaleLimit';
import { useServices } from '../../store/StoresProvider';
import { spacing } from '../../theme';
import { useInvoiceOutput } from './useInvoiceOutput';

interface InvoiceViewerProps {
  title: string;
  documents: readonly InvoiceDocument[];
  /** Stays above the document, so its text scales like that of the other fixed bars. */
  header?: ReactNode;
  /** Replaces the Print and Share buttons. */
  footer?: ReactNode;
}

/** A whole screen that shows the HTML that Print and Share use. It needs no studio, so parents use it too. */
export function InvoiceViewer({
  title,
  documents,
  header,
  footer,
}: InvoiceViewerProps): ReactElement {
  const { HtmlPreview } = useServices();
  const { html } = useMemo(() => renderInvoicesHtml(documents), [documents]);
  return (
    <StackScreen
      title={title}
      isScrollable={false}
      footer={footer ?? <OutputButtons documents={documents} />}
    >
      {!!header && (
        <ScrollView alwaysBounceVertical={false} style={styles.header}>
          <FontScaleLimit value={BAR_FONT_SCALE}>{header}</FontScaleLimit>
        </ScrollView>
      )}
      <HtmlPreview html={html} accessibilityLabel="Invoice preview" />
    </StackScreen>
  );
}

function OutputButtons({ documents }: Pick<InvoiceViewerProps, 'documents'>): ReactElement {
  const { printInvoices, shareInvoices, isPending } = useInvoiceOutput(() => documents);
  return (
    <Columns>
      <Button
        label="Print"
        icon="print"
        variant="tonal"
        isDisabled={isPending}
        onPress={printInvoices}
      />
      <Button label="Share PDF" icon="ios-share" isDisabled={isPending} onPress={shareInvoices} />
    </Columns>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 0, maxHeight: '35%', paddingHorizontal: spacing.md },
});
