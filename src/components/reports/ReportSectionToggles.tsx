import type { ReactElement } from 'react';

import { FieldError } from '@/src/components/ui/FieldError';
import { Notice } from '@/src/components/ui/Notice';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { toggleItem } from '@/src/lib/collections/toggleItem';
import { CANNABIS_SECTION_IDS } from '@/src/lib/reports/reportData';
import { updateReportFields, useReportFields } from '@/src/stores/reportStore';
import { REPORT_SECTION_IDS, type ReportSectionId } from '@/src/types/report';

const SECTION_LABELS: Record<ReportSectionId, { title: string; subtitle: string }> = {
  symptoms: { title: 'Symptoms', subtitle: 'Severity trend and the four clusters' },
  sleep: { title: 'Sleep and mood', subtitle: 'Hours, quality and nightmares' },
  triggers: { title: 'Triggers', subtitle: 'The five you noted most' },
  coping: { title: 'Coping tools', subtitle: 'What you used and how it went' },
  dailyTable: { title: 'Day-by-day table', subtitle: 'A row a day. Adds pages.' },
  use: { title: 'Use', subtitle: 'Days a week, methods and potency' },
  outcomes: { title: 'What helped', subtitle: 'By condition, with side effects' },
  breaks: { title: 'Tolerance breaks', subtitle: 'Dates, with before and during' },
};

const GENERAL_SECTION_IDS = REPORT_SECTION_IDS.filter((id) => !CANNABIS_SECTION_IDS.includes(id));

export function ReportSectionToggles({ error }: { error?: string }): ReactElement {
  const { sectionIds } = useReportFields();
  const isCannabisIncluded = CANNABIS_SECTION_IDS.some((id) => sectionIds.includes(id));

  const renderToggle = (sectionId: ReportSectionId): ReactElement => (
    <SwitchRow
      key={sectionId}
      {...SECTION_LABELS[sectionId]}
      isOn={sectionIds.includes(sectionId)}
      onChange={() => updateReportFields({ sectionIds: toggleItem(sectionIds, sectionId) })}
    />
  );

  return (
    <>
      <Section
        title="What to include"
        description={
          isCannabisIncluded
            ? 'Cannabis is included too. Its switches are below.'
            : 'The cannabis topics are off.'
        }
      >
        <FieldError message={error} />
        <RowGroup>{GENERAL_SECTION_IDS.map(renderToggle)}</RowGroup>
      </Section>
      <Section title="Cannabis" description="Turn all three off to leave cannabis out entirely.">
        <RowGroup>{CANNABIS_SECTION_IDS.map(renderToggle)}</RowGroup>
        {!isCannabisIncluded && (
          <Notice
            tone="primary"
            icon="eye-off"
            message="The PDF won’t mention cannabis. Your own words still print as you wrote them: notes, questions and the names of triggers you added."
          />
        )}
      </Section>
    </>
  );
}
