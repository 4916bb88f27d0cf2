import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { useDeferredShare } from '@/src/hooks/useDeferredShare';
import { useExclusiveTask } from '@/src/hooks/useExclusiveTask';
import { useTheme } from '@/src/hooks/useTheme';
import { validateJournal } from '@/src/lib/backup/validateJournal';
import { createCheckInsCsv } from '@/src/lib/csv/createCheckInsCsv';
import { createSessionsCsv } from '@/src/lib/csv/createSessionsCsv';
import { formatCount } from '@/src/lib/text/formatNumbers';
import { useToday } from '@/src/stores/clockStore';
import { getJournal } from '@/src/stores/persistence/storeRegistry';
import { showToast } from '@/src/stores/toastStore';
import { EMPTY_JOURNAL } from '@/src/types/journal';

const EXPORT_BY_STORE_NAME = {
  checkIns: {
    noun: 'check-in',
    icon: 'calendar',
    relatedStoreName: 'triggers',
    createCsv: createCheckInsCsv,
  },
  sessions: {
    noun: 'session',
    icon: 'reader',
    relatedStoreName: 'products',
    createCsv: createSessionsCsv,
  },
} as const;

type Props = { storeName: keyof typeof EXPORT_BY_STORE_NAME; recordCount: number };

export function CsvExportRow({ storeName, recordCount }: Props): ReactElement {
  const { noun, icon, relatedStoreName, createCsv } = EXPORT_BY_STORE_NAME[storeName];
  const { colors } = useTheme();
  const today = useToday();
  const shareFile = useDeferredShare();
  const title = `Export ${noun}s`;

  async function shareCsv(signal: AbortSignal): Promise<void> {
    const storedJournal = getJournal();
    const { journal, invalidValues } = await validateJournal({
      ...EMPTY_JOURNAL,
      [storeName]: storedJournal[storeName],
      [relatedStoreName]: storedJournal[relatedStoreName],
    });
    const contents = await createCsv(journal);
    const fileName = `evenkeel-${noun}s-${today}.csv`;
    await shareFile({ fileName, mimeType: 'text/csv', contents, encoding: 'utf8' }, signal);
    if (invalidValues.length > 0) {
      showToast(`The spreadsheet leaves out ${formatCount(invalidValues.length, 'damaged item')}.`);
    }
  }

  const { isRunning, startTask } = useExclusiveTask(shareCsv, () =>
    showToast('The spreadsheet couldn’t be made. Try again.'),
  );

  if (recordCount === 0) {
    const leading = <IconTile icon={icon} tone="neutral" />;
    return <ListRow title={title} subtitle={`No ${noun}s yet`} leading={leading} />;
  }

  return (
    <ListRow
      title={title}
      subtitle={formatCount(recordCount, noun)}
      leading={<IconTile icon={icon} />}
      trailing={
        isRunning ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="share-outline" color="foregroundMuted" />
        )
      }
      aria-busy={isRunning}
      onPress={startTask}
    />
  );
}
