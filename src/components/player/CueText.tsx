import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import type { Cue } from '@/src/lib/coping/timeline';
import { formatFullWeekdayDate } from '@/src/lib/dates/formatDates';
import { useToday } from '@/src/stores/clockStore';

import { FadeInView } from './FadeInView';

type Props = { cue: Cue; isDim: boolean; isCompact: boolean };

export function CueText({ cue, isDim, isCompact }: Props): ReactElement {
  const today = useToday();
  const titleVariant = isCompact ? 'heading' : 'title';
  const titleColor = isDim ? 'foregroundSecondary' : 'foreground';

  return (
    <View className={`w-full max-w-96 gap-2 ${isCompact ? 'min-h-26' : 'min-h-30'}`}>
      <Text
        role="heading"
        variant={cue.prompt ? 'section' : titleVariant}
        color={titleColor}
        className="text-center"
      >
        {cue.prompt ?? cue.title}
      </Text>
      <FadeInView key={cue.text}>
        <Text color={isDim ? 'foregroundMuted' : 'foregroundSecondary'} className="text-center">
          {cue.text}
        </Text>
        {/* The year is always included: it matters most after a flashback. */}
        {cue.showsDate && (
          <Text variant="section" color={titleColor} className="pt-2 text-center">
            {formatFullWeekdayDate(today)}
          </Text>
        )}
      </FadeInView>
    </View>
  );
}
