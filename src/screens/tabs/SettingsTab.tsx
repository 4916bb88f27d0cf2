import type { ReactElement } from 'react';

import { ReminderSettings } from '@/src/components/reminders/ReminderSettings';
import { DataSettings } from '@/src/components/settings/DataSettings';
import { LinkRow } from '@/src/components/settings/LinkRow';
import { PreferenceSettings } from '@/src/components/settings/PreferenceSettings';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { TabScreen } from '@/src/components/ui/TabScreen';

export function SettingsTab(): ReactElement {
  return (
    <TabScreen title="Settings">
      <Section title="Reminder" variant="overline">
        <ReminderSettings />
      </Section>
      <Section title="Your lists" variant="overline">
        <RowGroup>
          <LinkRow
            title="Triggers"
            subtitle="Add, rename or archive"
            icon="flash"
            tone="caution"
            routeName="Triggers"
          />
          <LinkRow
            title="Products"
            subtitle="Correct or archive"
            icon="pricetag"
            routeName="Products"
          />
        </RowGroup>
      </Section>
      <Section title="Privacy and data" variant="overline">
        <DataSettings />
      </Section>
      <Section title="Preferences" variant="overline">
        <PreferenceSettings />
      </Section>
      <Section title="Evenkeel" variant="overline">
        <RowGroup>
          <LinkRow
            title="Leave a tip"
            subtitle="Optional. Every feature is free."
            icon="heart"
            tone="neutral"
            routeName="Tip"
          />
          <LinkRow
            title="About"
            subtitle="Disclaimer, privacy and research"
            icon="information-circle"
            tone="neutral"
            routeName="About"
          />
        </RowGroup>
      </Section>
    </TabScreen>
  );
}
