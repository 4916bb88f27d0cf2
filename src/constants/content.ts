import conditions from './conditions.json';
import effects from './effects.json';

export type Condition = { id: string; name: string; effectIds: string[] };
export type Effect = { id: string; label: string; kind: string };

export const CONDITIONS: Condition[] = conditions;
export const EFFECTS: Effect[] = effects;
export const SIDE_EFFECTS = EFFECTS.filter((effect) => effect.kind === 'side');

/** Side effects that are always listed when they occur, however rarely. */
export const PRIORITY_SIDE_EFFECT_IDS = ['panic', 'anger', 'felt-unsafe'];

/** Side effects after which the app offers support and the report lists dates. */
export const DISTRESS_SIDE_EFFECT_IDS = ['panic', 'felt-unsafe'];
