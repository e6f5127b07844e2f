import type {
  ReportColumn,
  ReportRow,
  ReportRowGroup,
  ReportTable,
} from '@ebbwise/core';

import type { PageWriter } from './page-writer';
import {
  COLORS,
  CONTENT_WIDTH,
  MARGIN,
  TEXT_STYLES,
  type TextStyle,
} from './styles';

const CELL_PADDING_X = 4;
const CELL_PADDING_Y = 1.75;
const ROW_HEIGHT = TEXT_STYLES.body.lineHeight + 2 * CELL_PADDING_Y;
const GROUP_GAP = 8;
const TABLE_GAP = 14;

/** A heading starts a new page unless the first rows fit under it. */
const MIN_GROUP_HEIGHT = 4 * ROW_HEIGHT;
const MIN_TABLE_HEIGHT = MIN_GROUP_HEIGHT + 3 * ROW_HEIGHT;

function getCellStyle(
  { isNumeric }: ReportColumn,
  { isTotal }: ReportRow,
): TextStyle {
  if (isNumeric) return isTotal ? TEXT_STYLES.numberStrong : TEXT_STYLES.number;
  return isTotal ? TEXT_STYLES.bodyStrong : TEXT_STYLES.body;
}

function layOutRow(
  writer: PageWriter,
  columns: readonly ReportColumn[],
  texts: readonly string[],
  getStyle: (column: ReportColumn) => TextStyle,
) {
  let columnLeft = MARGIN;
  const cells = columns.map((column, index) => {
    const text = texts[index] ?? '';
    const style = getStyle(column);
    const columnWidth = (CONTENT_WIDTH * column.width) / 100;
    const left = columnLeft + CELL_PADDING_X;
    const width = columnWidth - 2 * CELL_PADDING_X;
    columnLeft += columnWidth;
    // A number shrinks to fit instead of wrapping.
    const lines = column.isNumeric
      ? [text]
      : writer.splitLines(text, style, width);
    return { lines, style, left, width, isRightAligned: column.isNumeric };
  });
  const textHeights = cells.map(
    ({ lines, style }) => lines.length * style.lineHeight,
  );
  return { cells, height: Math.max(...textHeights) + 2 * CELL_PADDING_Y };
}

function drawRow(
  writer: PageWriter,
  { cells, height }: ReturnType<typeof layOutRow>,
): void {
  for (const { lines, style, left, width, isRightAligned } of cells) {
    lines.forEach((line, index) => {
      const top = writer.cursor + CELL_PADDING_Y + index * style.lineHeight;
      writer.drawText(line, style, { left, top, width, isRightAligned });
    });
  }
  writer.cursor += height;
}

function drawTableHeader(
  writer: PageWriter,
  title: string,
  columns: readonly ReportColumn[],
): void {
  writer.writeLine(title, TEXT_STYLES.heading);
  if (columns.length === 0) return;
  const titles = columns.map((column) => column.title);
  drawRow(
    writer,
    layOutRow(writer, columns, titles, () => TEXT_STYLES.columnTitle),
  );
  writer.fillRectangle(0.75, COLORS.accent);
  writer.cursor += 0.75;
}

function drawGroupHeading(writer: PageWriter, heading: string): void {
  const columns = [{ title: '', width: 100 }];
  drawRow(
    writer,
    layOutRow(writer, columns, [heading], () => TEXT_STYLES.bodyStrong),
  );
  writer.fillRectangle(0.5, COLORS.rule);
}

function* drawGroup(
  writer: PageWriter,
  { title, columns }: ReportTable,
  { heading, rows }: ReportRowGroup,
): Generator<ReportRow> {
  if (heading) drawGroupHeading(writer, heading);
  for (const [index, row] of rows.entries()) {
    const layout = layOutRow(writer, columns, row.cells, (column) =>
      getCellStyle(column, row),
    );
    // A total stays on the same page as the row above it.
    const reservedHeight = rows[index + 1]?.isTotal ? ROW_HEIGHT : 0;
    if (!writer.hasSpaceFor(layout.height + reservedHeight)) {
      writer.startPage();
      drawTableHeader(writer, `${title} (continued)`, columns);
      if (heading) drawGroupHeading(writer, `${heading} (continued)`);
    }
    if (row.isTotal) writer.fillRectangle(layout.height, COLORS.tint);
    drawRow(writer, layout);
    if (!row.isTotal) writer.fillRectangle(0.5, COLORS.rule);
    yield row;
  }
}

/** Draws `table`, repeating its headers on each new page. Yields each row once it is drawn. */
export function* drawTable(
  writer: PageWriter,
  table: ReportTable,
): Generator<ReportRow> {
  const { title, columns, groups, note } = table;
  if (!writer.hasSpaceFor(MIN_TABLE_HEIGHT)) writer.startPage();
  drawTableHeader(writer, title, columns);

  for (const [index, group] of groups.entries()) {
    if (index > 0) writer.cursor += GROUP_GAP;
    if (group.heading && !writer.hasSpaceFor(MIN_GROUP_HEIGHT)) {
      writer.startPage();
      drawTableHeader(writer, `${title} (continued)`, columns);
    }
    yield* drawGroup(writer, table, group);
  }
  if (note) writer.writeLine(note, TEXT_STYLES.caption);
  writer.cursor += TABLE_GAP;
}
