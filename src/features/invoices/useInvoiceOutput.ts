import { useRef, useState } from 'react';
import type { InvoiceDocument } from '../../../domain/invoices/document';
import { createInvoiceFileName } from '../../../domain/invoices/documentText';
import { renderInvoicesHtml } from '../../../domain/invoices/html';
import { useToast } from '../../components/ui';
import { useServices } from '../../store/StoresProvider';

interface InvoiceOutput {
  printInvoices(): Promise<void>;
  shareInvoices(): Promise<void>;
  isPending: boolean;
  /** Whether a print or share dialog has opened. The system does not report what the user chose. */
  hasOpenedDialog: boolean;
}

/** Prints and shares on the device, without a connection. A failure shows a toast. */
export function useInvoiceOutput(getDocuments: () => readonly InvoiceDocument[]): InvoiceOutput {
  const { printer, mediaStore, sharing } = useServices();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  const [hasOpenedDialog, setHasOpenedDialog] = useState(false);
  const isRunning = useRef(false);

  async function runOutput(openDialog: () => Promise<void>, failureMessage: string): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    try {
      await openDialog();
      setHasOpenedDialog(true);
    } catch {
      showToast({ message: failureMessage, isError: true });
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  function printHtml(): Promise<void> {
    return printer.printDocument(renderInvoicesHtml(getDocuments()));
  }

  async function sharePdf(): Promise<void> {
    const documents = getDocuments();
    const pdf = await printer.renderPdf(renderInvoicesHtml(documents));
    const uri = await mediaStore.put(createInvoiceFileName(documents), pdf);
    await sharing.shareFile(uri, 'application/pdf');
  }

  return {
    printInvoices: () => runOutput(printHtml, 'That couldn’t be printed. Please try again.'),
    shareInvoices: () => runOutput(sharePdf, 'The PDF couldn’t be shared. Please try again.'),
    isPending,
    hasOpenedDialog,
  };
}
