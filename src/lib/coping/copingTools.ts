import { COPING_TOOLS } from '@/src/constants/copingTools';
import type { CopingTool } from '@/src/types/copingTool';

export const BREATHING_TOOL_ID = 'slow-breathing';
export const GROUNDING_TOOL_ID = 'five-senses';
export const URGE_SURFING_TOOL_ID = 'urge-surfing';

const TOOL_BY_ID = new Map(COPING_TOOLS.map((tool) => [tool.id, tool]));

/** A restored run can refer to a `toolId` that this version does not bundle. */
export function findCopingTool(toolId: string): CopingTool | undefined {
  return TOOL_BY_ID.get(toolId);
}

export function getCopingTool(toolId: string): CopingTool {
  const tool = findCopingTool(toolId);
  if (!tool) throw new Error(`Unknown toolId "${toolId}"`);
  return tool;
}

export function getCopingToolName(toolId: string): string {
  return findCopingTool(toolId)?.name ?? 'Coping tool';
}

export function listCopingTools(section: CopingTool['section']): CopingTool[] {
  return COPING_TOOLS.filter((tool) => tool.section === section);
}

/** A sleep tool is dark in both themes, and ends dim and silent. */
export function isSleepTool(tool: CopingTool): boolean {
  return tool.section === 'sleep';
}

/** `2 min` */
export function formatToolDuration(tool: CopingTool): string {
  return `${tool.durationMinutes} min`;
}
