const TOOL_NAME_BY_ID = new Map([
  ['slow-breathing', 'Slow breathing'],
  ['five-senses', 'Five senses'],
  ['box-breathing', 'Box breathing'],
  ['after-nightmare', 'After a nightmare'],
  ['muscle-relaxation', 'Muscle relaxation'],
  ['sleep-visualization', 'Sleep visualization'],
  ['urge-surfing', 'Urge surfing'],
]);

/** A restored run can refer to a `toolId` that this version does not bundle. */
export function getCopingToolName(toolId: string): string {
  return TOOL_NAME_BY_ID.get(toolId) ?? 'Coping tool';
}
