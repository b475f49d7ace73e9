import { toBytes } from './memoryMediaStore';

const FONT_SIZE = 10;
const LINE_HEIGHT = 14;
const MARGIN = 40;
const PAGE_WIDTH = 612;
const MIN_PAGE_HEIGHT = 792;

/**
 * Builds a valid one-page PDF of unstyled `lines`, since a browser has no API that renders HTML to
 * PDF bytes. A character outside printable ASCII becomes "?".
 */
export function createTextPdf(lines: readonly string[]): Uint8Array {
  const pageHeight = Math.max(MIN_PAGE_HEIGHT, lines.length * LINE_HEIGHT + 2 * MARGIN);
  const content = [
    `BT /F1 ${FONT_SIZE} Tf ${LINE_HEIGHT} TL ${MARGIN} ${pageHeight - MARGIN} Td`,
    ...lines.map((line) => `(${escapePdfString(line)}) '`),
    'ET',
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${PAGE_WIDTH} ${pageHeight}] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>`,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return toBytes(body + crossReferences + trailer);
}

function escapePdfString(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/[^ -~]/g, '?')
    .replace(/[\\()]/g, '\\$&');
}
