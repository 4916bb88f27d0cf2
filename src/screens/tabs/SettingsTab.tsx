import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ReminderSettings } from '@/src/components/reminders/ReminderSettings';
import { DataSettings } from '@/src/components/settings/DataSettings';
import { PreferenceSettings } from '@/src/components/settings/PreferenceSettings';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { TabScreen } from '@/src/components/ui/TabScreen';

export function SettingsTab(): ReactElement {
  const navigation = useNavigation();

  return (
    <TabScreen title="Settings">
      <Section title="Reminder" variant="overline">
        <ReminderSettings />
      </Section>
      <Section title="Your lists" variant="overline">
        <RowGroup>
          <ListRow
            title="Triggers"
            subtitle="Add, rename or archive"
            leading={<IconTile icon="flash" tone="caution" />}
            onPress={() => navigation.navigate('Triggers')}
          />
          <ListRow
            title="Products"
            subtitle="Correct or archive"
            leading={<IconTile icon="pricetag" tone="caution" />}
            onPress={() => navigation.navigate('Products')}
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
          <ListRow
            title="Leave a tip"
            subtitle="Optional. Every feature is free."
            leading={<IconTile icon="heart" tone="neutral" />}
            onPress={() => navigation.navigate('Tip')}
          />
          <ListRow
            title="About"
            subtitle="Disclaimer, privacy and research"
            leading={<IconTile icon="information-circle" tone="neutral" />}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </Section>
    </TabScreen>
  );
}
