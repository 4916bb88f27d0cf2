import type { CopingTool } from '@/src/types/copingTool';

import afterNightmare from './afterNightmare.json';
import boxBreathing from './boxBreathing.json';
import fiveSenses from './fiveSenses.json';
import muscleRelaxation from './muscleRelaxation.json';
import sleepVisualization from './sleepVisualization.json';
import slowBreathing from './slowBreathing.json';
import urgeSurfing from './urgeSurfing.json';

/** In display order. A test validates each against `copingToolSchema`, so startup does not. */
export const COPING_TOOLS = [
  slowBreathing,
  fiveSenses,
  boxBreathing,
  afterNightmare,
  muscleRelaxation,
  sleepVisualization,
  urgeSurfing,
] as CopingTool[];
