/** The text of a printable document, independent of its page layout. */
export interface Report {
  title: string;
  /** Whom the report is about. May be empty. */
  subject: string;
  details: string;
  keyFigures: { label: string; value: string }[];
  firstPageTables: ReportTable[];
  /** These start on the second page. */
  detailTables: ReportTable[];
  footer: string;
}

export interface ReportTable {
  title: string;
  columns: ReportColumn[];
  groups: ReportRowGroup[];
  note?: string;
}

export interface ReportColumn {
  title: string;
  /** A percentage of the table's width. */
  width: number;
  isNumeric?: boolean;
}

export interface ReportRowGroup {
  heading?: string;
  rows: ReportRow[];
}

export interface ReportRow {
  cells: string[];
  isTotal?: boolean;
}
