import type { TextRun } from './fonts';

export const POINTS_PER_INCH = 72;

/** One dot of a 203 dpi thermal printer, the lowest resolution at which a barcode must decode. */
export const BASE_DOT_SIZE = POINTS_PER_INCH / 203;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

/** The drawing operations that PDF and ZPL share. Lengths are in points, from the page's top left corner. */
export interface Canvas {
  /** Barcode modules are multiples of this, so that equal bars print equally wide. */
  dotSize: number;
  addPage: (size: Size) => void;
  /** Returns the same object until the next `addPage`. */
  getPage: () => Size;
  measureRun: (run: TextRun, fontSize: number) => number;
  /** `origin` is the left end of the baseline. */
  drawRun: (run: TextRun, fontSize: number, origin: Point, color: string) => void;
  /** The border is centred on the edge of `area`. */
  drawBox: (area: Rectangle, options: { lineWidth: number; isFilled: boolean }) => void;
  /** Fills `bars`, whose unit and origin are the size and position of `firstModule`. */
  fillModules: (bars: readonly Rectangle[], firstModule: Rectangle) => void;
}
