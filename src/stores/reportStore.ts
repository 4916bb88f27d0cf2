import { useStore } from 'zustand';

import { DEFAULT_REPORT_FIELDS, type ReportFields } from '@/src/types/report';

import { createValueStore } from './persistence/createValueStore';

export const reportStore = createValueStore('report', DEFAULT_REPORT_FIELDS);

export function useReportFields(): ReportFields {
  return useStore(reportStore.state);
}

export function updateReportFields(changes: Partial<ReportFields>): void {
  reportStore.state.setState(changes);
}
