import type { Font } from 'fontkit';
import { sumBy } from '../../../../domain/lists';
import { splitIntoRuns } from './fonts';
import type { FontWeight, TextRun } from './fonts';

declare global {
  // pdfkit accepts an open fontkit font, which avoids parsing it per document. Its types omit this.
  namespace PDFKit.Mixins {
    interface PDFFont {
      font(source: Font): this;
    }
  }
}

export interface TextStyle {
  size: number;
  weight: FontWeight;
  color: string;
  letterSpacing?: number;
  hasTabularFigures?: boolean;
}

/** A horizontal extent in points. */
export interface Column {
  left: number;
  width: number;
  align?: 'right';
}

const LINE_HEIGHT_RATIO = 1.4;
const BASELINE_RATIO = 1.06;

const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

export function getLineHeight({ size }: TextStyle): number {
  return size * LINE_HEIGHT_RATIO;
}

/** Measures, wraps and draws text that mixes fonts. pdfkit's own layout has no font fallback. */
export class Typesetter {
  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly locale: string,
  ) {}

  measureWidth(line: string, style: TextStyle): number {
    return sumBy(splitIntoRuns(line, style.weight, this.locale), (run) =>
      this.measureRun(run, style),
    );
  }

  measureHeight(text: string, style: TextStyle, column: Column): number {
    return this.wrapText(text, style, column).length * getLineHeight(style);
  }

  /** Breaks `text` at line breaks and spaces, and inside a word that is wider than `column`. */
  wrapText(text: string, style: TextStyle, { width }: Column): string[] {
    const isTooWide = (line: string): boolean => this.measureWidth(line.trimEnd(), style) > width;
    return text.split(/\r\n?|\n/).flatMap((paragraph) => {
      if (!isTooWide(paragraph)) return [paragraph];
      const segments = paragraph
        .split(/(?<= )/)
        .flatMap((word) => (isTooWide(word) ? splitGraphemes(word) : [word]));
      const lines: string[] = [];
      let line = '';
      for (const segment of segments) {
        if (line && isTooWide(line + segment)) {
          lines.push(line.trimEnd());
          line = '';
        }
        line += segment;
      }
      return [...lines, line];
    });
  }

  /** Draws `text` wrapped to `column` from `top`, and returns the bottom of its last line. */
  drawText(text: string, style: TextStyle, column: Column, top: number): number {
    let lineTop = top;
    for (const line of this.wrapText(text, style, column)) {
      const indent = column.align === 'right' ? column.width - this.measureWidth(line, style) : 0;
      this.drawLine(line, style, column.left + indent, lineTop + style.size * BASELINE_RATIO);
      lineTop += getLineHeight(style);
    }
    return lineTop;
  }

  private drawLine(line: string, style: TextStyle, left: number, baseline: number): void {
    let runLeft = left;
    for (const run of splitIntoRuns(line, style.weight, this.locale)) {
      this.pdf
        .font(run.font)
        .fontSize(style.size)
        .fillColor(style.color)
        .text(run.text, runLeft, baseline, getTextOptions(style));
      runLeft += this.measureRun(run, style);
    }
  }

  private measureRun({ text, font }: TextRun, style: TextStyle): number {
    return this.pdf.font(font).fontSize(style.size).widthOfString(text, getTextOptions(style));
  }
}

function getTextOptions(style: TextStyle): PDFKit.Mixins.TextOptions {
  return {
    lineBreak: false,
    baseline: 'alphabetic',
    characterSpacing: style.letterSpacing,
    features: style.hasTabularFigures ? ['tnum'] : undefined,
  };
}

function splitGraphemes(word: string): string[] {
  return [...graphemeSegmenter.segment(word)].map(({ segment }) => segment);
}
