import type { ColorRole } from '@/src/constants/theme';
import type { Scene } from '@/src/types/copingTool';

export type SceneShape = { path: string; color: ColorRole; opacity?: number };

type SceneDrawing = {
  /** Behind the precipitation, back to front, in a 100 × 100 view box. */
  background: SceneShape[];
  precipitation?: { path: string; periodMs: number };
  foreground: SceneShape[];
};

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** A three-tiered conifer whose base is centered on (`x`, `y`). */
function createPinePath(x: number, y: number, height: number): string {
  return [0, 1, 2]
    .map((tierIndex) => {
      const halfWidth = height * (0.26 - 0.06 * tierIndex);
      const baseY = y - height * 0.26 * tierIndex;
      return `M${x - halfWidth} ${baseY}L${x} ${baseY - height * 0.48}L${x + halfWidth} ${baseY}Z`;
    })
    .join('');
}

/** Spreads `count` particles over the view box. The quadratic term keeps them from forming lines. */
function scatterParticles(count: number, createPath: (x: number, y: number) => string): string {
  return Array.from({ length: count }, (_, index) =>
    createPath((index * 100) / count, 3 + ((7 * index ** 2 + 37 * index) % 89)),
  ).join('');
}

function createMoonShapes(x: number, y: number): SceneShape[] {
  return [
    { path: createCirclePath(x, y, 14), color: 'info', opacity: 0.06 },
    { path: createCirclePath(x, y, 10), color: 'info', opacity: 0.1 },
    { path: createCirclePath(x, y, 6.5), color: 'info', opacity: 0.8 },
  ];
}

export const STARS_PATH = scatterParticles(34, (x, y) => createCirclePath(x, y * 0.52, 0.4));

const FAR_HILLS: SceneShape = {
  path: 'M0 52Q16 40 34 50T68 52T100 46V100H0Z',
  color: 'info',
  opacity: 0.12,
};

export const SCENE_DRAWINGS: Record<Scene, SceneDrawing> = {
  room: {
    background: [...createMoonShapes(62, 31), FAR_HILLS],
    foreground: [
      { path: 'M0 0H100V100H0ZM28 17V61H74V17Z', color: 'surface' },
      { path: 'M50.2 17h1.6V61h-1.6ZM28 42H74v1.6H28Z', color: 'surface' },
      { path: 'M25 61H77v2.5H25Z', color: 'border' },
      { path: createCirclePath(25, 64, 19), color: 'caution', opacity: 0.06 },
      { path: createCirclePath(25, 64, 12), color: 'caution', opacity: 0.08 },
      { path: 'M24.3 68h1.4v9h-1.4ZM21 76h8v2h-8Z', color: 'outline' },
      { path: 'M21.5 58h7l3.5 11H18Z', color: 'caution', opacity: 0.8 },
      { path: 'M12 78H37V100H12Z', color: 'border' },
      { path: 'M44 79v-4q0-4 5-4h13q5 0 5 4v4Z', color: 'info', opacity: 0.4 },
      { path: 'M41 100V82q0-4 5-4H66q14-5 34-1V100Z', color: 'infoContainer' },
    ],
  },
  lake: {
    background: [...createMoonShapes(60, 27), FAR_HILLS],
    foreground: [
      { path: 'M0 60H100V100H0Z', color: 'infoContainer' },
      {
        path: [8, 15, 23, 30, 80, 87, 94].map((x) => createPinePath(x, 60, 9 + (x % 5))).join(''),
        color: 'background',
        opacity: 0.7,
      },
      {
        path: 'M56 63h8v.8h-8ZM53 67h13v.8H53ZM56 71h11v.8H56ZM51 75h15v.8H51ZM57 79h8v.8h-8Z',
        color: 'info',
        opacity: 0.45,
      },
      { path: 'M0 76Q24 76 44 87T100 90V100H0Z', color: 'surface' },
      { path: createPinePath(17, 80, 32) + createPinePath(30, 84, 21), color: 'background' },
    ],
  },
  snow: {
    background: [
      ...createMoonShapes(33, 27),
      FAR_HILLS,
      { path: 'M0 72Q30 62 58 70T100 68V100H0Z', color: 'info', opacity: 0.2 },
      { path: createPinePath(20, 73, 26) + createPinePath(83, 73, 22), color: 'background' },
      { path: 'M42 76V61L56 50L70 61V76Z', color: 'background' },
      { path: 'M38 62L56 47L74 62L72 64L56 52L40 64Z', color: 'info', opacity: 0.65 },
      { path: 'M47 63h8v7h-8Z', color: 'caution', opacity: 0.8 },
      { path: 'M60 64h5.5v12H60Z', color: 'border' },
      { path: 'M0 80Q28 72 56 76T100 76V100H0Z', color: 'info', opacity: 0.16 },
    ],
    precipitation: {
      path: scatterParticles(40, (x, y) => createCirclePath(x, y, 0.7)),
      periodMs: 32_000,
    },
    foreground: [],
  },
  rain: {
    background: [
      FAR_HILLS,
      { path: 'M0 68Q40 60 100 67V100H0Z', color: 'primaryContainer' },
      { path: 'M60.5 50h3v17h-3Z', color: 'background' },
      {
        path:
          createCirclePath(62, 42, 11) + createCirclePath(53, 49, 7) + createCirclePath(71, 48, 8),
        color: 'primaryContainer',
      },
    ],
    precipitation: {
      path: scatterParticles(44, (x, y) => `M${x} ${y}h.35v4h-.35Z`),
      periodMs: 9_000,
    },
    foreground: [
      { path: 'M0 0H100V17H0ZM14 17h4V88h-4ZM82 17h4V88h-4ZM0 86H100V100H0Z', color: 'surface' },
      { path: 'M0 70H100v2.5H0Z', color: 'border' },
      {
        path: [26, 34, 42, 50, 58, 66, 74].map((x) => `M${x - 0.8} 72h1.6V86h-1.6Z`).join(''),
        color: 'border',
      },
      { path: createCirclePath(31, 29, 11), color: 'caution', opacity: 0.08 },
      { path: 'M30.7 17h.6v7h-.6ZM28 25.5l3-2.5l3 2.5Z', color: 'outline' },
      { path: 'M28.3 25.5h5.4l-.7 7h-4Z', color: 'caution', opacity: 0.8 },
    ],
  },
};
