import type { Journal } from '@/src/types/journal';
import { DEFAULT_REPORT_FIELDS, type ReportFields } from '@/src/types/report';
import { DEFAULT_SETTINGS, type Settings } from '@/src/types/settings';

import { mergeEmergencyCard, mergeReportFields, replaceDefaults } from './mergeFields';
import { mergeBreaks, mergeById, mergeCheckIns, mergeSessionDrafts } from './mergeRecords';

/** Onboarding, the lock and the reminder depend on this device's permissions, so none is listed. */
const SETTING_PREFERENCE_NAMES: (keyof Settings)[] = [
  'theme',
  'unitsPct',
  'hapticsEnabled',
  'spokenGuidanceEnabled',
];
const REPORT_PREFERENCE_NAMES: (keyof ReportFields)[] = ['rangePreset', 'sectionIds'];

/**
 * Returns `local` plus what it lacks from `incoming`. The merge is idempotent and deletes nothing,
 * and an unchanged store keeps its identity. A journal without check-ins or sessions also takes
 * the preferences that it has not set itself.
 */
export function mergeJournal(local: Journal, incoming: Journal): Journal {
  const merged: Journal = {
    settings: local.settings,
    triggers: mergeById(local.triggers, incoming.triggers),
    checkIns: mergeCheckIns(local.checkIns, incoming.checkIns),
    products: mergeById(local.products, incoming.products),
    sessions: mergeById(local.sessions, incoming.sessions),
    sessionDrafts: mergeSessionDrafts(local, incoming.sessionDrafts),
    copingRuns: mergeById(local.copingRuns, incoming.copingRuns),
    breaks: mergeBreaks(local.breaks, incoming.breaks),
    emergencyCard: mergeEmergencyCard(local.emergencyCard, incoming.emergencyCard),
    report: mergeReportFields(local.report, incoming.report),
  };
  const isFreshInstall = local.checkIns.length === 0 && local.sessions.length === 0;
  return isFreshInstall ? mergePreferences(merged, incoming) : merged;
}

function mergePreferences(local: Journal, { settings, report }: Journal): Journal {
  return {
    ...local,
    settings: replaceDefaults(local.settings, settings, DEFAULT_SETTINGS, SETTING_PREFERENCE_NAMES),
    report: replaceDefaults(local.report, report, DEFAULT_REPORT_FIELDS, REPORT_PREFERENCE_NAMES),
  };
}
