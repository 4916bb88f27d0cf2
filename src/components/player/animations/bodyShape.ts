import { curveCatmullRomClosed, line } from 'd3-shape';

import type { BodyArea } from '@/src/types/copingTool';

type Point = [x: number, y: number];
type Ellipse = { cx: number; cy: number; rx: number; ry: number };

/** The figure is symmetric about x = 0. */
export const BODY_VIEW_BOX = '-100 0 200 200';

/** The half of the outline with x > 0, clockwise from the top of the head. */
// prettier-ignore
const HALF_OUTLINE: Point[] = [
  [7, 12], [11, 19], [10.5, 28], [6, 36], [6.5, 42], [15, 46], [23, 50], [28, 61], [32, 77],
  [38, 93], [42, 103], [46, 110], [45, 118], [40, 118], [36, 111], [34.5, 104], [28, 91],
  [23, 78], [19.5, 67], [17.5, 76], [16.5, 89], [19, 103], [19.5, 120], [17, 141], [17, 157],
  [14, 176], [18, 184], [17, 189], [8, 189], [5.5, 184], [6.5, 175], [5, 158], [5, 141],
  [3, 124], [1.2, 113],
];

const MIRRORED_HALF_OUTLINE = HALF_OUTLINE.map(([x, y]): Point => [-x, y]).reverse();

export const BODY_PATH =
  line().curve(curveCatmullRomClosed)([...HALF_OUTLINE, ...MIRRORED_HALF_OUTLINE]) ?? '';

function mirrorEllipse(ellipse: Ellipse): Ellipse[] {
  return [ellipse, { ...ellipse, cx: -ellipse.cx }];
}

/** The regions to highlight, which are clipped to `BODY_PATH`. */
export const REGIONS_BY_AREA: Record<BodyArea, Ellipse[]> = {
  hands: mirrorEllipse({ cx: 41, cy: 111, rx: 15, ry: 17 }),
  arms: mirrorEllipse({ cx: 31, cy: 80, rx: 15, ry: 34 }),
  shoulders: [{ cx: 0, cy: 50, rx: 42, ry: 13 }],
  face: [{ cx: 0, cy: 23, rx: 20, ry: 20 }],
  chest: [{ cx: 0, cy: 64, rx: 23, ry: 19 }],
  stomach: [{ cx: 0, cy: 87, rx: 23, ry: 16 }],
  thighs: mirrorEllipse({ cx: 13, cy: 131, rx: 13, ry: 18 }),
  calves: mirrorEllipse({ cx: 11, cy: 161, rx: 13, ry: 20 }),
  feet: [{ cx: 0, cy: 186, rx: 34, ry: 14 }],
  body: [{ cx: 0, cy: 100, rx: 90, ry: 150 }],
};
