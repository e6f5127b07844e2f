import {
  beginText,
  type Color,
  endText,
  fill,
  moveText,
  PDFContentStream,
  type PDFDocument,
  PDFName,
  rectangle,
  setFillingColor,
  setFontAndSize,
  showText,
} from '@cantoo/pdf-lib';
import { round } from 'es-toolkit/math';

import {
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  MARGIN,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type TextStyle,
  type TypefaceName,
} from './styles';
import { normalizeText, type Typeface } from './typeface';
import { wrapText } from './wrap-text';

/** The height of Inter's capitals as a fraction of the font size. */
const CAP_HEIGHT_RATIO = 0.73;

export type Typefaces = Record<TypefaceName, Typeface>;

interface TextBox {
  left: number;
  top: number;
  width: number;
  isRightAligned: boolean;
}

/** Draws on the current page. Vertical positions are measured from its top. */
export class PageWriter {
  /** Where the next block starts. */
  cursor = MARGIN;
  private content: PDFContentStream;
  private readonly pageContents: PDFContentStream[] = [];
  private readonly document: PDFDocument;
  private readonly typefaces: Typefaces;

  constructor(document: PDFDocument, typefaces: Typefaces) {
    this.document = document;
    this.typefaces = typefaces;
    this.content = this.createPage();
  }

  startPage(): void {
    this.content = this.createPage();
    this.cursor = MARGIN;
  }

  /** Makes each page the current one in turn, and calls `drawOnPage`. */
  forEachPage(
    drawOnPage: (pageNumber: number, pageCount: number) => void,
  ): void {
    this.pageContents.forEach((content, index) => {
      this.content = content;
      drawOnPage(index + 1, this.pageContents.length);
    });
  }

  hasSpaceFor(height: number): boolean {
    return this.cursor + height <= CONTENT_BOTTOM;
  }

  splitLines(
    text: string,
    { typeface, fontSize }: TextStyle,
    width: number,
  ): string[] {
    return wrapText(normalizeText(text), width, (line) =>
      this.typefaces[typeface].measureText(line, fontSize),
    );
  }

  /** Draws one line, at a smaller size if it is wider than `box`. The cursor stays. */
  drawText(text: string, style: TextStyle, box: Partial<TextBox> = {}): void {
    if (text === '') return;
    const { left = MARGIN, top = this.cursor, width = CONTENT_WIDTH } = box;
    const typeface = this.typefaces[style.typeface];
    const line = normalizeText(text);
    const lineWidth = typeface.measureText(line, style.fontSize);
    const scale = Math.min(1, width / lineWidth);
    const x = box.isRightAligned ? left + width - lineWidth * scale : left;
    const baseline =
      top + (style.lineHeight + style.fontSize * CAP_HEIGHT_RATIO) / 2;

    this.content.push(
      beginText(),
      setFillingColor(style.color),
      setFontAndSize(style.typeface, style.fontSize * scale),
      moveText(round(x, 2), round(PAGE_HEIGHT - baseline, 2)),
      showText(typeface.encodeText(line)),
      endText(),
    );
  }

  /** Draws one line across the page, and moves the cursor below it. */
  writeLine(text: string, style: TextStyle): void {
    this.drawText(text, style);
    this.cursor += style.lineHeight;
  }

  /** Fills a rectangle across the page, from the cursor down. The cursor stays. */
  fillRectangle(height: number, color: Color): void {
    const bottom = PAGE_HEIGHT - this.cursor - height;
    this.content.push(
      setFillingColor(color),
      rectangle(MARGIN, bottom, CONTENT_WIDTH, height),
      fill(),
    );
  }

  private createPage(): PDFContentStream {
    const page = this.document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    for (const [name, { font }] of Object.entries(this.typefaces))
      page.node.setFontDictionary(PDFName.of(name), font.ref);

    // Without a JIT, compressing a page takes longer than laying it out.
    const isCompressed = false;
    const { context } = this.document;
    const content = PDFContentStream.of(context.obj({}), [], isCompressed);
    page.node.addContentStream(context.register(content));
    this.pageContents.push(content);
    return content;
  }
}
