import { COLUMN_TITLES } from '../../../../domain/invoices/documentText';
import type {
  InvoiceText,
  InvoiceTextRow,
  LabelledText,
} from '../../../../domain/invoices/documentText';
import { PAGE_MARGIN, PAPER_COLORS as COLORS } from '../../../../domain/paper';
import { TEXT_STYLES as STYLES } from './textStyles';
import { getLineHeight } from './typesetter';
import type { Column, TextStyle, Typesetter } from './typesetter';

const COLUMN_GAP = 16;
const SECTION_GAP = 24;
const CELL_PADDING = 5;
const TITLE_WIDTH = 140;
const DATE_WIDTH = 90;
const AMOUNT_WIDTH = 120;
const SUMMARY_WIDTH = 250;
const SUMMARY_ROW_HEIGHT = 22;
const DUE_BOX_PADDING = 14;

/** Draws one invoice from the top of the current page, adding pages as needed. */
export class InvoiceLayout {
  private readonly content: Column;
  private readonly tableColumns: Record<keyof typeof COLUMN_TITLES, Column>;
  /** The vertical position of the next element, in points. */
  private top = PAGE_MARGIN;

  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly typesetter: Typesetter,
    private readonly text: InvoiceText,
  ) {
    const width = pdf.page.width - 2 * PAGE_MARGIN;
    this.content = { left: PAGE_MARGIN, width };
    this.tableColumns = {
      date: { left: PAGE_MARGIN, width: DATE_WIDTH },
      description: { left: PAGE_MARGIN + DATE_WIDTH, width: width - DATE_WIDTH - AMOUNT_WIDTH },
      amount: { ...this.content, align: 'right' },
    };
  }

  drawInvoice(): void {
    this.drawHeader();
    this.drawFacts(this.text.parties);
    this.drawFacts(this.text.dates);
    this.drawTable();
    this.drawSummary();
    if (this.text.instructions) this.drawInstructions(this.text.instructions);
    this.drawFooters();
  }

  private drawHeader(): void {
    const { typesetter, text, content } = this;
    const studioColumn = { ...content, width: content.width - TITLE_WIDTH };
    const titleColumn: Column = { ...content, align: 'right' };
    let bottom = typesetter.drawText(text.studioName, STYLES.heading, studioColumn, this.top) + 2;
    for (const line of text.contactLines) {
      bottom = typesetter.drawText(line, STYLES.secondary, studioColumn, bottom);
    }
    const titleStyle = { ...STYLES.heading, color: COLORS.accent };
    const referenceTop = typesetter.drawText(text.title, titleStyle, titleColumn, this.top) + 2;
    const referenceBottom = typesetter.drawText(
      text.reference,
      STYLES.secondary,
      titleColumn,
      referenceTop,
    );
    this.top = Math.max(bottom, referenceBottom) + 18;
    this.drawRule(COLORS.accent, 1.5);
    this.top += 8;
  }

  private drawFacts(facts: readonly LabelledText[]): void {
    const width = (this.content.width - 2 * COLUMN_GAP) / 3;
    const bottoms = facts.map(({ label, value }, index) => {
      const column = { left: PAGE_MARGIN + index * (width + COLUMN_GAP), width };
      const valueTop = this.drawLabel(label, column, this.top + 12) + 2;
      return this.typesetter.drawText(value, STYLES.fact, column, valueTop);
    });
    this.top = Math.max(this.top, ...bottoms);
  }

  private drawTable(): void {
    this.top += SECTION_GAP;
    this.drawTableHeader();
    for (const row of this.text.rows) {
      const { description } = this.tableColumns;
      const height =
        this.typesetter.measureHeight(row.description, STYLES.body, description) + 2 * CELL_PADDING;
      if (this.addPageIfNeeded(height)) this.drawTableHeader();
      this.drawTableRow(row);
      this.top += height;
      this.drawRule(COLORS.divider, 0.75);
    }
  }

  private drawTableHeader(): void {
    for (const name of ['date', 'description', 'amount'] as const) {
      this.drawLabel(COLUMN_TITLES[name], this.tableColumns[name], this.top + CELL_PADDING);
    }
    this.top += getLineHeight(STYLES.label) + 2 * CELL_PADDING;
    this.drawRule(COLORS.divider, 0.75);
  }

  private drawTableRow({ date, description, amount, isCredit }: InvoiceTextRow): void {
    const { typesetter, tableColumns } = this;
    const style = isCredit ? { ...STYLES.body, color: COLORS.success } : STYLES.body;
    const top = this.top + CELL_PADDING;
    typesetter.drawText(date, STYLES.secondary, tableColumns.date, top);
    typesetter.drawText(description, style, tableColumns.description, top);
    typesetter.drawText(amount, { ...style, hasTabularFigures: true }, tableColumns.amount, top);
  }

  private drawSummary(): void {
    const { total, balanceRows, amountDue, dueNote, isSettled } = this.text;
    const color = isSettled ? COLORS.success : COLORS.accent;
    const dueLabelStyle = { ...STYLES.total, color };
    const dueAmountStyle = { ...STYLES.heading, color };
    // A long amount widens the summary, so that it never touches its label.
    const dueWidth =
      this.typesetter.measureWidth(amountDue.label, dueLabelStyle) +
      this.typesetter.measureWidth(amountDue.value, dueAmountStyle);
    const width = Math.max(SUMMARY_WIDTH, dueWidth + COLUMN_GAP + 2 * DUE_BOX_PADDING);
    const column = { left: PAGE_MARGIN + this.content.width - width, width };
    const boxColumn = { left: column.left + DUE_BOX_PADDING, width: width - 2 * DUE_BOX_PADDING };
    const noteStyle = { ...STYLES.body, color };
    const noteHeight = dueNote ? this.typesetter.measureHeight(dueNote, noteStyle, boxColumn) : 0;
    const boxHeight = getLineHeight(dueAmountStyle) + noteHeight + 22;

    this.top += 14;
    this.addPageIfNeeded((balanceRows.length + 1) * SUMMARY_ROW_HEIGHT + 4 + boxHeight);
    this.drawSummaryRow(total, STYLES.total, column);
    for (const row of balanceRows) this.drawSummaryRow(row, STYLES.secondary, column);

    const boxTop = this.top + 4;
    this.pdf
      .roundedRect(column.left, boxTop, width, boxHeight, 8)
      .fill(isSettled ? COLORS.successFill : COLORS.accentFill);
    // The two offsets put the label and the larger amount on one baseline.
    this.typesetter.drawText(amountDue.label, dueLabelStyle, boxColumn, boxTop + 17.5);
    const noteTop = this.typesetter.drawText(
      amountDue.value,
      dueAmountStyle,
      { ...boxColumn, align: 'right' },
      boxTop + 10,
    );
    this.typesetter.drawText(dueNote, noteStyle, boxColumn, noteTop);
    this.top = boxTop + boxHeight;
  }

  private drawSummaryRow({ label, value }: LabelledText, style: TextStyle, column: Column): void {
    const valueStyle = { ...style, hasTabularFigures: true };
    this.typesetter.drawText(label, style, column, this.top);
    this.typesetter.drawText(value, valueStyle, { ...column, align: 'right' }, this.top);
    this.top += SUMMARY_ROW_HEIGHT;
  }

  private drawInstructions({ label, value }: LabelledText): void {
    const lines = this.typesetter.wrapText(value, STYLES.body, this.content);
    const lineHeight = getLineHeight(STYLES.body);
    this.top += SECTION_GAP;
    this.addPageIfNeeded(getLineHeight(STYLES.label) + 4 + lines.length * lineHeight);
    this.top = this.drawLabel(label, this.content, this.top) + 4;
    for (const line of lines) {
      this.addPageIfNeeded(lineHeight);
      this.top = this.typesetter.drawText(line, STYLES.body, this.content, this.top);
    }
  }

  private drawFooters(): void {
    const { count: pageCount } = this.pdf.bufferedPageRange();
    if (pageCount === 1) return;
    const top = this.pdf.page.height - PAGE_MARGIN + 12;
    const footerColumn = { ...this.content, width: this.content.width - AMOUNT_WIDTH };
    const [footer = ''] = this.typesetter.wrapText(this.text.footer, STYLES.footer, footerColumn);
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      this.pdf.switchToPage(pageIndex);
      const pageText = `Page ${pageIndex + 1} of ${pageCount}`;
      this.typesetter.drawText(footer, STYLES.footer, footerColumn, top);
      this.typesetter.drawText(pageText, STYLES.footer, { ...this.content, align: 'right' }, top);
    }
  }

  private drawLabel(label: string, column: Column, top: number): number {
    return this.typesetter.drawText(label.toUpperCase(), STYLES.label, column, top);
  }

  private drawRule(color: string, thickness: number): void {
    this.pdf.rect(PAGE_MARGIN, this.top, this.content.width, thickness).fill(color);
  }

  /** Starts a new page unless `height` fits on this one. Returns whether it did. */
  private addPageIfNeeded(height: number): boolean {
    if (this.top + height <= this.pdf.page.height - PAGE_MARGIN) return false;
    this.pdf.addPage();
    this.top = PAGE_MARGIN;
    return true;
  }
}
