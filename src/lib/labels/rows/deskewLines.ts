import { getCenterY, type Frame, type FramedLine } from '@/src/lib/labels/ocrLine';

const SLOPE_STEP = 0.005;
/** 40 steps are about 11 degrees. */
const MAX_STEP_COUNT = 40;
/** Two coordinates are aligned within this share of the median line height. */
const ALIGNMENT_TOLERANCE = 0.3;
/** Subtracted from the score per unit of slope, so that weak evidence leaves a label level. */
const SLOPE_PENALTY = 8;
const MIN_HEIGHT_RATIO = 0.3;

export function getMedianHeight(frames: Frame[]): number {
  const heights = frames.map((frame) => frame.height).sort((first, second) => first - second);
  return heights[Math.floor(heights.length / 2)] ?? 0;
}

/** Rotates `frame` back by `slope`, and removes the height that the rotation added to it. */
function rotateFrame(frame: Frame, slope: number): Frame {
  const centerY = getCenterY(frame) - slope * (frame.x + frame.width / 2);
  const height = Math.max(
    frame.height - Math.abs(slope) * frame.width,
    frame.height * MIN_HEIGHT_RATIO,
  );
  const x = frame.x + slope * getCenterY(frame);
  return { x, y: centerY - height / 2, width: frame.width, height };
}

function scoreAlignment(coordinates: number[], tolerance: number): number {
  const sorted = [...coordinates].sort((first, second) => first - second);
  const gaps = sorted.map((value, index) => value - (sorted[index - 1] ?? -Infinity));
  return gaps.reduce((sum, gap) => sum + Math.max(0, 1 - gap / tolerance), 0);
}

/** Returns the slope at which the most baselines and left edges coincide. */
function estimateSlope(frames: Frame[]): number {
  const tolerance = getMedianHeight(frames) * ALIGNMENT_TOLERANCE;
  // A line at slope s is at least s × width high.
  const maxSlope = frames.reduce((slope, frame) => Math.min(slope, frame.height / frame.width), 1);
  let best = { slope: 0, score: -Infinity };

  for (let stepIndex = -MAX_STEP_COUNT; stepIndex <= MAX_STEP_COUNT; stepIndex += 1) {
    const slope = stepIndex * SLOPE_STEP;
    if (Math.abs(slope) > maxSlope) continue;
    const rotatedFrames = frames.map((frame) => rotateFrame(frame, slope));
    const leftEdges = rotatedFrames.map((frame) => frame.x);
    const score =
      scoreAlignment(rotatedFrames.map(getCenterY), tolerance) +
      scoreAlignment(leftEdges, tolerance) -
      Math.abs(slope) * SLOPE_PENALTY;
    if (score > best.score) best = { slope, score };
  }
  return best.slope;
}

/** Returns `lines` with the frames that they would have in a level photo. */
export function deskewLines(lines: FramedLine[]): FramedLine[] {
  const slope = estimateSlope(lines.map((line) => line.frame));
  return lines.map(({ text, frame }) => ({ text, frame: rotateFrame(frame, slope) }));
}
