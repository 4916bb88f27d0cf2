import type { ReactElement } from 'react';
import { View } from 'react-native';

import appConfig from '@/app.json';
import { Card } from '@/src/components/ui/Card';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { IconTile } from '@/src/components/ui/IconTile';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { Text } from '@/src/components/ui/Text';
import { EMERGENCY_NUMBER } from '@/src/constants/crisisChannels';
import { DISCLAIMER, UNMONITORED_NOTE } from '@/src/constants/labels';

const TOPICS = [
  {
    title: 'Not medical care',
    icon: 'information-circle',
    tone: 'info',
    paragraphs: [
      DISCLAIMER,
      `${UNMONITORED_NOTE} To reach a person, use the bar at the top of the screen. In immediate danger, call ${EMERGENCY_NUMBER}.`,
    ],
  },
  {
    title: 'Your privacy',
    icon: 'lock-closed',
    tone: 'primary',
    paragraphs: [
      'Your journal is stored only on this phone. There is no account, no server, no advertising and no tracking. Labels are read on the phone, and Evenkeel doesn’t keep the photo.',
      'Entries leave the phone only when you share a report, card, export or backup. Only the crisis chat page and a tip use the internet.',
      'The journal isn’t part of your phone’s cloud backup. If the phone is lost or the app is removed, only a backup that you made can bring it back.',
    ],
  },
  {
    title: 'What the research says',
    icon: 'library',
    tone: 'caution',
    paragraphs: [
      'Some people report short-term relief from cannabis. Research has not shown that it treats PTSD, and the 2023 VA/DoD guideline recommends against using it for PTSD. Effective treatments exist, and a provider can go over them with you.',
      'The scores and patterns here come from your own ratings. They are not a clinical test, and they can’t show what caused a change.',
    ],
  },
] as const;

export function AboutScreen(): ReactElement {
  return (
    <StackScreen title="About">
      <EmptyState title={appConfig.expo.name} message={`Version ${appConfig.expo.version}`} />
      {TOPICS.map(({ title, icon, tone, paragraphs }) => (
        <Card key={title}>
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} tone={tone} />
            <Text role="heading" variant="section" className="flex-1">
              {title}
            </Text>
          </View>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="foregroundSecondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </StackScreen>
  );
}
