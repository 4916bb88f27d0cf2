/** In pixels, with the origin at the top left of the photo. */
export type Frame = { x: number; y: number; width: number; height: number };

export type OcrLine = { text: string; frame?: Frame };

export type FramedLine = Required<OcrLine>;

/** The lines on one baseline, from left to right. */
export type Row = OcrLine[];

export function getCenterY(frame: Frame): number {
  return frame.y + frame.height / 2;
}

/** Returns the shared width of two frames. A negative result is the gap between them. */
export function getHorizontalOverlap(first: Frame, second: Frame): number {
  return Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
}

/** True if one line is above the other, or if a missing frame leaves that open. */
export function isInSameColumn(first: OcrLine, second: OcrLine): boolean {
  return !first.frame || !second.frame || getHorizontalOverlap(first.frame, second.frame) > 0;
}
