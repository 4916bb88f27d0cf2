import * as z from 'zod/mini';

import {
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  recordFields,
} from './common';

export const CLUSTER_IDS = ['intrusion', 'avoidance', 'moodThinking', 'alertness'] as const;
export const MAX_CLUSTER_RATING = 4;
export const MAX_SEVERITY = CLUSTER_IDS.length * MAX_CLUSTER_RATING;
export const MAX_SLEEP_HOURS = 16;
export const SLEEP_HOURS_INCREMENT = 0.5;
export const MAX_TRIGGER_NOTE_LENGTH = 280;

const clusterRatingSchema = z.nullable(createIntegerSchema(0, MAX_CLUSTER_RATING));

/** An unanswered question is null. A complete check-in has all four cluster ratings. */
export const checkInSchema = z
  .object({
    ...recordFields,
    date: dateSchema,
    status: z.enum(['draft', 'complete']),
    step: createIntegerSchema(0, 7),
    intrusion: clusterRatingSchema,
    avoidance: clusterRatingSchema,
    moodThinking: clusterRatingSchema,
    alertness: clusterRatingSchema,
    mood: z.nullable(createIntegerSchema(1, 5)),
    sleepHours: z.nullable(
      createNumberSchema(0, MAX_SLEEP_HOURS).check(z.multipleOf(SLEEP_HOURS_INCREMENT)),
    ),
    sleepQuality: z.nullable(createIntegerSchema(1, 5)),
    hadNightmares: z.boolean(),
    triggerIds: z.array(idSchema),
    triggerNote: createTextSchema(MAX_TRIGGER_NOTE_LENGTH),
  })
  .check(
    z.refine(
      (checkIn) =>
        checkIn.status === 'draft' || CLUSTER_IDS.every((clusterId) => checkIn[clusterId] !== null),
      'A check-in with status "complete" requires all four cluster ratings',
    ),
  );

export type CheckIn = z.infer<typeof checkInSchema>;
export type ClusterId = (typeof CLUSTER_IDS)[number];
