import breakEducation from '@/src/constants/breakEducation.json';

export type EducationCard = { label: string; title: string; body: string };

/**
 * Returns every card: the stage that contains `dayNumber`, the next stage, the general topics,
 * and then the other stages. Any `dayNumber` below 1 selects the stage before the start.
 */
export function listEducationCards(dayNumber: number): EducationCard[] {
  const { stages, topics } = breakEducation;
  const reachedStageCount = stages.filter((stage) => stage.firstDayNumber <= dayNumber).length;
  const stageIndex = Math.max(reachedStageCount - 1, 0);
  const nearestStages = stages.slice(stageIndex, stageIndex + 2);
  return [...nearestStages, ...topics, ...stages.filter((stage) => !nearestStages.includes(stage))];
}
