import type { CheckInStepId, ClusterId } from '@/src/types/checkIn';

import { CLUSTER_LABELS } from './labels';

type StepText = {
  label: string;
  question: string;
  description: string;
  /** Replaces `description` in a check-in for an earlier day. */
  pastDescription?: string;
};

export const STEP_TEXTS: Record<CheckInStepId, StepText> = {
  intrusion: {
    label: CLUSTER_LABELS.intrusion,
    question: 'How much did unwanted memories get to you?',
    description: 'Flashbacks, nightmares or thoughts that pushed in over the past day.',
    pastDescription: 'Flashbacks, nightmares or thoughts that pushed in that day.',
  },
  avoidance: {
    label: CLUSTER_LABELS.avoidance,
    question: 'How much did you steer clear of reminders?',
    description: 'People, places, thoughts or feelings you kept away from over the past day.',
    pastDescription: 'People, places, thoughts or feelings you kept away from that day.',
  },
  moodThinking: {
    label: CLUSTER_LABELS.moodThinking,
    question: 'How much did hard thoughts weigh on you?',
    description: 'Guilt, blame, numbness or feeling cut off from people over the past day.',
    pastDescription: 'Guilt, blame, numbness or feeling cut off from people that day.',
  },
  alertness: {
    label: CLUSTER_LABELS.alertness,
    question: 'How much were you on edge or on guard?',
    description: 'Being jumpy, watchful, irritable or unable to focus over the past day.',
    pastDescription: 'Being jumpy, watchful, irritable or unable to focus that day.',
  },
  mood: {
    label: 'Mood',
    question: 'How was your mood overall?',
    description: 'Pick what comes closest for the past day.',
    pastDescription: 'Pick what comes closest for that day.',
  },
  sleep: {
    label: 'Sleep',
    question: 'How did you sleep?',
    description: 'Think of last night. A rough guess is fine.',
    pastDescription: 'Think of the night before that day. A rough guess is fine.',
  },
  triggers: {
    label: 'Triggers',
    question: 'Did anything set things off?',
    description: 'Pick any that apply, or none.',
  },
  review: {
    label: 'Review',
    question: 'Does this look right?',
    description: 'Tap an answer to change it.',
  },
};

/** Indexed by rating. */
export const CLUSTER_RATING_LABELS = [
  'Not at all',
  'A little',
  'Moderately',
  'Quite a bit',
  'Extremely',
];

/** Each list is indexed by rating. */
export const CLUSTER_RATING_DESCRIPTIONS: Record<ClusterId, string[]> = {
  intrusion: [
    'They didn’t come up',
    'They came and passed',
    'Hard to shake at times',
    'They got in the way of my day',
    'They took over',
  ],
  avoidance: [
    'I didn’t avoid anything',
    'Once or twice',
    'I changed some plans',
    'It shaped much of my day',
    'I avoided almost everything',
  ],
  moodThinking: [
    'They didn’t weigh on me',
    'Now and then',
    'For a good part of the day',
    'For most of the day',
    'They never let up',
  ],
  alertness: [
    'I felt at ease',
    'A few tense moments',
    'Hard to settle at times',
    'Keyed up most of the day',
    'I couldn’t let my guard down',
  ],
};
