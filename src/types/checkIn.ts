import * as z from 'zod/mini';

import {
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  recordFields,
  type RecordFields,
} from './common';

export const CLUSTER_IDS = ['intrusion', 'avoidance', 'moodThinking', 'alertness'] as const;
/** `CheckIn.step` is an index of this list. */
export const CHECK_IN_STEP_IDS = [...CLUSTER_IDS, 'mood', 'sleep', 'triggers', 'review'] as const;
export const REVIEW_STEP_INDEX = CHECK_IN_STEP_IDS.length - 1;
export const MAX_CLUSTER_RATING = 4;
export const MIN_MOOD = 1;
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
    step: createIntegerSchema(0, REVIEW_STEP_INDEX),
    intrusion: clusterRatingSchema,
    avoidance: clusterRatingSchema,
    moodThinking: clusterRatingSchema,
    alertness: clusterRatingSchema,
    mood: z.nullable(createIntegerSchema(MIN_MOOD, 5)),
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
export type CheckInStepId = (typeof CHECK_IN_STEP_IDS)[number];
export type CheckInAnswers = Omit<CheckIn, keyof RecordFields | 'date' | 'status' | 'step'>;

export const EMPTY_ANSWERS: CheckInAnswers = {
  intrusion: null,
  avoidance: null,
  moodThinking: null,
  alertness: null,
  mood: null,
  sleepHours: null,
  sleepQuality: null,
  hadNightmares: false,
  triggerIds: [],
  triggerNote: '',
};
