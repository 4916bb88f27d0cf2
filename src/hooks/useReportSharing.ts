import { useState } from 'react';

import { createReport, type ReportRejection } from '@/src/lib/reports/createReport';
import { useToday } from '@/src/stores/clockStore';
import { showMessageDialog } from '@/src/stores/dialogStore';
import { getJournal } from '@/src/stores/persistence/storeRegistry';
import { useReportFields } from '@/src/stores/reportStore';
import type { ReportFields } from '@/src/types/report';

import { useDeferredShare } from './useDeferredShare';
import { useExclusiveTask } from './useExclusiveTask';
import { useServices } from './useServices';

type ReportErrors = Partial<Record<ReportRejection['field'], string>>;

const FAILURE_DIALOG = {
  title: 'The PDF couldn’t be made',
  message: 'Try again, or choose fewer dates.',
};

type ReportSharing = {
  isBusy: boolean;
  /** The errors of the last attempt, until the report's fields change. */
  errors: ReportErrors;
  shareReport: () => void;
};

export function useReportSharing(
  onRejected: (field: ReportRejection['field']) => void,
): ReportSharing {
  const { pdfPrinter } = useServices();
  const shareFile = useDeferredShare();
  const fields = useReportFields();
  const today = useToday();
  const [failure, setFailure] = useState<{ fields: ReportFields; errors: ReportErrors }>();

  async function printReport(signal: AbortSignal): Promise<void> {
    const result = createReport(getJournal(), today);
    if (result.status === 'rejected') {
      setFailure({ fields, errors: { [result.field]: result.message } });
      onRejected(result.field);
      return;
    }
    setFailure(undefined);
    await shareFile(await pdfPrinter.printPdf(result), signal);
  }

  const { isRunning, startTask } = useExclusiveTask(printReport, () =>
    showMessageDialog(FAILURE_DIALOG),
  );
  const errors = failure?.fields === fields ? failure.errors : {};
  return { isBusy: isRunning, errors, shareReport: startTask };
}
