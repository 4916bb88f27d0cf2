import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { ThemeScope } from '@/src/components/ui/ThemeScope';
import { Waves } from '@/src/components/ui/Waves';
import type { CardContent } from '@/src/lib/emergencyCard/getCardContent';

type Props = {
  content: CardContent;
  /** The card without its rounded corners, which would be transparent in an image. */
  captureTargetRef: Ref<View>;
};

/** Light in both themes, since other people read it. */
export function CardPreview({ content, captureTargetRef }: Props): ReactElement {
  const { overline, title, sections, crisisLine } = content;

  return (
    <View className="overflow-hidden rounded-card border border-border">
      <ThemeScope scheme="light">
        <View ref={captureTargetRef} collapsable={false} className="bg-surface">
          <View className="gap-0.5 bg-primary px-5 pb-7 pt-5">
            <View className="absolute bottom-0 left-0 right-0 h-6">
              <Waves color="onPrimary" opacity={0.14} height="100%" />
            </View>
            {overline !== null && (
              <Text variant="overline" color="onPrimary">
                {overline}
              </Text>
            )}
            <Text role="heading" variant="heading" color="onPrimary">
              {title}
            </Text>
          </View>
          {sections.length > 0 && (
            <View className="gap-4 p-5">
              {sections.map(({ heading, text }) => (
                <View key={heading} className="gap-1">
                  <Text role="heading" variant="overline" color="foregroundMuted">
                    {heading}
                  </Text>
                  <Text variant="bodyMedium">{text}</Text>
                </View>
              ))}
            </View>
          )}
          <View className="gap-0.5 bg-danger-container px-5 py-4">
            <Text role="heading" variant="bodyStrong" color="danger">
              {crisisLine.heading}
            </Text>
            <Text aria-label={crisisLine.spokenText} color="danger">
              {crisisLine.text}
            </Text>
          </View>
        </View>
      </ThemeScope>
    </View>
  );
}
