import { execFileSync } from 'node:child_process';

/** Extracts each page's lines with Poppler, which shares no code with the library that wrote `pdf`. */
export function extractPdfPages(pdf: Uint8Array) {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((page) =>
      page
        .split('\n')
        .map((line) => line.replace(/\s+/g, ' ').trim())
        .filter(Boolean),
    );
}

export function extractPdfLines(pdf: Uint8Array) {
  return extractPdfPages(pdf).flat();
}
