import { createElement } from 'react';
import type { ReactElement } from 'react';
import { toBytes } from '../../../dev/standIns/memoryMediaStore';
import type { MemoryMediaStore, StoredFile } from '../../../dev/standIns/memoryMediaStore';
import { createTextPdf } from '../../../dev/standIns/textPdf';
import type {
  FilePicker,
  HtmlDocument,
  HtmlPreviewProps,
  PickedFile,
  Printer,
  Sharing,
} from '../../../src/services/device';

export interface FakePrinter extends Printer {
  readonly printedDocuments: HtmlDocument[];
  readonly renderedDocuments: HtmlDocument[];
}

interface SharedFile extends StoredFile {
  mimeType: string;
  /** `bytes` decoded as UTF-8, with any byte order mark kept. */
  text: string;
}

export interface FakeSharing extends Sharing {
  readonly sharedFiles: SharedFile[];
  readonly sharedTexts: string[];
  readonly copiedTexts: string[];
  readonly openedUrls: string[];
}

export interface FakeFilePicker extends FilePicker {
  /** Sets the result of the next `pickFile` call. Without one, the picker is dismissed. */
  setNextFile(name: string, content: string | Uint8Array): void;
}

export function createFakePrinter(): FakePrinter {
  const printer: FakePrinter = {
    printedDocuments: [],
    renderedDocuments: [],
    async printDocument(document) {
      printer.printedDocuments.push(document);
    },
    async renderPdf(document) {
      printer.renderedDocuments.push(document);
      return createTextPdf([document.html]);
    },
  };
  return printer;
}

export function createFakeSharing(mediaStore: MemoryMediaStore): FakeSharing {
  const sharing: FakeSharing = {
    sharedFiles: [],
    sharedTexts: [],
    copiedTexts: [],
    openedUrls: [],
    async shareFile(uri, mimeType) {
      const file = mediaStore.getFileByUri(uri);
      sharing.sharedFiles.push({ ...file, mimeType, text: Buffer.from(file.bytes).toString() });
    },
    async shareText(text) {
      sharing.sharedTexts.push(text);
    },
    async copyText(text) {
      sharing.copiedTexts.push(text);
    },
    async openUrl(url) {
      sharing.openedUrls.push(url);
    },
  };
  return sharing;
}

export function createFakeFilePicker(): FakeFilePicker {
  let nextFile: PickedFile | null = null;
  return {
    setNextFile(name, content) {
      const bytes = toBytes(content);
      nextFile = { name, byteCount: bytes.length, readBytes: async () => bytes };
    },
    async pickFile() {
      const file = nextFile;
      nextFile = null;
      return file;
    },
  };
}

/** Renders a host element, so a test reads `screen.getByLabelText(label).props.html`. */
export function FakeHtmlPreview(props: HtmlPreviewProps): ReactElement {
  return createElement('HtmlPreview', props);
}
