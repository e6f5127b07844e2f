import fontkit from '@cantoo/fontkit';
import { PDFDocument } from '@cantoo/pdf-lib';
import {
  type IncrementalTask,
  type Report,
  type ReportTable,
  scaleProgress,
} from '@ebbwise/core';
import { sumBy } from 'es-toolkit/math';

import type { PdfFontFiles } from '../../ports';
import { runInSlices } from '../run-in-slices';
import { drawTable } from './draw-table';
import { PageWriter, type Typefaces } from './page-writer';
import {
  COLORS,
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  MARGIN,
  TEXT_STYLES,
} from './styles';
import { embedTypeface } from './typeface';

const FIGURE_PADDING = 8;
const BLOCK_GAP = 12;
const PAGE_NUMBER_WIDTH = 80;

async function embedTypefaces(
  document: PDFDocument,
  { regular, bold }: PdfFontFiles,
): Promise<Typefaces> {
  document.registerFontkit(fontkit);
  // Tabular figures also widen hyphens and punctuation, so only numbers use them.
  const isTabular = true;
  return {
    regular: await embedTypeface(document, regular),
    bold: await embedTypeface(document, bold),
    regularTabular: await embedTypeface(document, regular, { isTabular }),
    boldTabular: await embedTypeface(document, bold, { isTabular }),
  };
}

function drawTitle(
  writer: PageWriter,
  { title, subject, details }: Report,
): void {
  writer.writeLine(title, TEXT_STYLES.title);
  if (subject) writer.writeLine(subject, TEXT_STYLES.subject);
  writer.writeLine(details, TEXT_STYLES.caption);
  writer.cursor += FIGURE_PADDING;
}

function drawKeyFigures(writer: PageWriter, { keyFigures }: Report): void {
  const { caption, keyFigure } = TEXT_STYLES;
  const height = caption.lineHeight + keyFigure.lineHeight + 2 * FIGURE_PADDING;
  const columnWidth = CONTENT_WIDTH / keyFigures.length;
  const width = columnWidth - 2 * FIGURE_PADDING;
  const top = writer.cursor + FIGURE_PADDING;

  writer.fillRectangle(height, COLORS.tint);
  keyFigures.forEach(({ label, value }, index) => {
    const left = MARGIN + index * columnWidth + FIGURE_PADDING;
    writer.drawText(label, caption, { left, width, top });
    writer.drawText(value, keyFigure, {
      left,
      width,
      top: top + caption.lineHeight,
    });
  });
  writer.cursor += height + BLOCK_GAP;
}

function* drawTables(
  writer: PageWriter,
  tables: readonly ReportTable[],
): IncrementalTask<void> {
  const rowCount = sumBy(
    tables.flatMap(({ groups }) => groups),
    ({ rows }) => rows.length,
  );
  let drawnRowCount = 0;
  for (const table of tables) {
    const rows = drawTable(writer, table);
    while (!rows.next().done) yield ++drawnRowCount / rowCount;
  }
}

function* drawBody(writer: PageWriter, report: Report): IncrementalTask<void> {
  drawTitle(writer, report);
  drawKeyFigures(writer, report);
  yield* scaleProgress(0, 0.1, drawTables(writer, report.firstPageTables));
  writer.startPage();
  // Serialization takes the remainder, and reports no progress.
  yield* scaleProgress(0.1, 0.8, drawTables(writer, report.detailTables));
}

function drawFooters(writer: PageWriter, { footer }: Report): void {
  const top = CONTENT_BOTTOM + BLOCK_GAP;
  writer.forEachPage((pageNumber, pageCount) => {
    writer.drawText(footer, TEXT_STYLES.caption, {
      top,
      width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH,
    });
    writer.drawText(`Page ${pageNumber} of ${pageCount}`, TEXT_STYLES.caption, {
      top,
      isRightAligned: true,
    });
  });
}

/** Lays out `report` on US Letter pages, and returns the PDF file. */
export async function renderReport(
  report: Report,
  fontFiles: PdfFontFiles,
  onProgress?: (fraction: number) => void,
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.setTitle(report.footer);
  document.setCreator('Ebbwise');
  document.setLanguage('en-US');

  const writer = new PageWriter(
    document,
    await embedTypefaces(document, fontFiles),
  );
  await runInSlices(drawBody(writer, report), { onProgress });
  drawFooters(writer, report);
  return document.save();
}
