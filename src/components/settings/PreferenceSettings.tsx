import type { ReactElement } from 'react';

import { IconTile } from '@/src/components/ui/IconTile';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { updateSettings, useSetting } from '@/src/stores/settingsStore';

import { ChoiceRow } from './ChoiceRow';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const UNIT_OPTIONS = [
  { value: true, label: 'Percent' },
  { value: false, label: 'mg/g' },
];

export function PreferenceSettings(): ReactElement {
  const theme = useSetting('theme');
  const unitsPct = useSetting('unitsPct');
  const hapticsEnabled = useSetting('hapticsEnabled');

  return (
    <RowGroup>
      <ChoiceRow
        icon="contrast"
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => updateSettings({ theme: value })}
      />
      <ChoiceRow
        icon="flask"
        label="Potency unit"
        subtitle="1% is 10 mg/g"
        options={UNIT_OPTIONS}
        value={unitsPct}
        onChange={(value) => updateSettings({ unitsPct: value })}
      />
      <SwitchRow
        title="Haptics"
        subtitle="Light taps you can feel"
        leading={<IconTile icon="phone-portrait" tone="info" />}
        isOn={hapticsEnabled}
        onChange={(isOn) => updateSettings({ hapticsEnabled: isOn })}
      />
    </RowGroup>
  );
}
