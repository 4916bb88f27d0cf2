import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ReportRangeFields } from '@/src/components/reports/ReportRangeFields';
import { ReportSectionToggles } from '@/src/components/reports/ReportSectionToggles';
import { ReportTextField } from '@/src/components/reports/ReportTextField';
import { Button } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import { Section } from '@/src/components/ui/Section';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { useReportSharing } from '@/src/hooks/useReportSharing';
import { useScrollToField } from '@/src/hooks/useScrollToField';
import type { ReportRejection } from '@/src/lib/reports/createReport';

export function ReportScreen(): ReactElement {
  const { scrollRef, contentRef, registerField, scrollToField } =
    useScrollToField<ReportRejection['field']>();
  const { isBusy, errors, shareReport } = useReportSharing(scrollToField);

  return (
    <StackScreen
      title="Report for your provider"
      scrollRef={scrollRef}
      footer={
        <Button
          label={isBusy ? 'Making your PDF…' : 'Generate PDF'}
          icon="document-text"
          isBusy={isBusy}
          onPress={shareReport}
        />
      }
    >
      <View ref={contentRef} collapsable={false} className="gap-3">
        <Notice message="You choose what goes in and who gets it. What you tell a provider can go in your medical record." />
        <View ref={registerField('range')} collapsable={false}>
          <ReportRangeFields error={errors.range} />
        </View>
        <View ref={registerField('sections')} collapsable={false} className="gap-3">
          <ReportSectionToggles error={errors.sections} />
        </View>
        <Section title="In your words" description="Optional. Printed only if you write something.">
          <ReportTextField
            field="providerQuestions"
            noun="questions"
            label="Questions for your provider"
            placeholder="These go at the top of page one"
          />
          <ReportTextField
            field="providerNotes"
            noun="notes"
            label="Notes for your provider"
            placeholder="Anything else to tell them"
          />
        </Section>
      </View>
    </StackScreen>
  );
}
