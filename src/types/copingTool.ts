import * as z from 'zod/mini';

import { createNumberSchema } from './common';

const senseSchema = z.enum(['see', 'feel', 'hear', 'smell', 'taste']);
const bodyAreaSchema = z.enum([
  'hands',
  'arms',
  'shoulders',
  'face',
  'chest',
  'stomach',
  'thighs',
  'calves',
  'feet',
  'body',
]);
const sceneSchema = z.enum(['room', 'lake', 'snow', 'rain']);
const positiveIntegerSchema = z.int().check(z.positive());

const guidanceStepSchema = z.strictObject({
  type: z.literal('guidance'),
  title: z.string(),
  /** What the animation highlights. */
  focus: z.optional(z.union([senseSchema, bodyAreaSchema])),
  cues: z.array(
    z.strictObject({
      text: z.string(),
      seconds: positiveIntegerSchema,
      /** The intensity that the animation reaches during this cue. Defaults to the previous one. */
      level: z.optional(createNumberSchema(0, 1)),
      showsDate: z.optional(z.boolean()),
      /** Displayed, but neither spoken nor announced. */
      isSilent: z.optional(z.boolean()),
    }),
  ),
});

const breathingStepSchema = z.strictObject({
  type: z.literal('breathing'),
  pattern: z.enum(['slow', 'box']),
  cycleCount: positiveIntegerSchema,
  text: z.string(),
});

const scriptSchema = z.strictObject({
  id: z.string(),
  name: z.string(),
  description: z.optional(z.string()),
  scene: z.optional(sceneSchema),
  /** A step is the unit that Skip jumps over. */
  steps: z.array(z.discriminatedUnion('type', [guidanceStepSchema, breathingStepSchema])),
});

export const copingToolSchema = z.strictObject({
  id: z.string(),
  name: z.string(),
  summary: z.string(),
  section: z.enum(['now', 'sleep', 'cravings']),
  animation: z.enum(['breath', 'senses', 'body', 'night', 'wave']),
  icon: z.enum([
    'radio-button-on',
    'square-outline',
    'footsteps',
    'moon',
    'body',
    'image',
    'pulse',
  ]),
  tone: z.enum(['primary', 'caution', 'info']),
  /** The duration of each of `scripts`. */
  durationMinutes: positiveIntegerSchema,
  /** The tool that is offered after the outcome "worse". */
  alternativeToolId: z.string(),
  /** Introduce the choice between `scripts`, if there are several. */
  choiceTitle: z.optional(z.string()),
  choiceText: z.optional(z.string()),
  closingText: z.string(),
  scripts: z.array(scriptSchema),
});

export type Sense = z.infer<typeof senseSchema>;
export type BodyArea = z.infer<typeof bodyAreaSchema>;
export type Scene = z.infer<typeof sceneSchema>;
export type GuidanceStep = z.infer<typeof guidanceStepSchema>;
export type BreathingStep = z.infer<typeof breathingStepSchema>;
export type CopingScript = z.infer<typeof scriptSchema>;
export type CopingTool = z.infer<typeof copingToolSchema>;
