export type TableCell =
  | string
  /** `detail` is a smaller second line. Large text is also bold. */
  | { text: string; detail?: string | null; isBold?: boolean; isLarge?: boolean }
  | { barcode: string }
  /** A tick box. */
  | { isChecked: boolean }
  /** Stacked from top to bottom. */
  | TableCell[];

export interface TableColumn {
  header: string;
  /** The column's share of the page width, relative to the other columns. */
  weight: number;
  align?: 'left' | 'center' | 'right';
}

export interface TableBlock {
  type: 'table';
  heading?: string;
  columns: TableColumn[];
  rows: TableCell[][];
  totalRow?: string[];
}

export interface FactsBlock {
  type: 'facts';
  heading?: string;
  /** A fact without a value is left out. */
  facts: { label: string; value: string | null | undefined }[];
  /** Defaults to 3. */
  columnCount?: number;
}

export interface ParagraphBlock {
  type: 'paragraph';
  heading?: string;
  text: string;
}

export interface SignatureBlock {
  type: 'signature';
  heading?: string;
  caption: string;
  /** The path, in a pad of `width` × `height`. Without it the box is left empty, to be signed on paper. */
  drawing?: { svgPath: string; width: number; height: number };
}

/** Blank lines to fill in by hand, in one column per party. */
export interface SignOffBlock {
  type: 'signOff';
  parties: { heading: string; captions: string[] }[];
}

export interface ImageBlock {
  type: 'image';
  heading?: string;
  /** JPEG or PNG. */
  bytes: Uint8Array;
}

export type DocumentBlock =
  TableBlock | FactsBlock | ParagraphBlock | SignatureBlock | SignOffBlock | ImageBlock;

export interface BusinessDocument {
  /** The kind of document, such as "Purchase order". */
  title: string;
  /** The record's number or name. */
  reference: string;
  companyName: string;
  /** Printed as Code 128 in the header. */
  barcode?: string;
  /** Printed on every page, beside the page number. */
  footerNote?: string;
  blocks: DocumentBlock[];
}
