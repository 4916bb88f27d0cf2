import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_CLASS } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { MethodTile } from '@/src/components/ui/MethodTile';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { Text } from '@/src/components/ui/Text';
import { HELPED_OPTIONS, METHOD_LABELS } from '@/src/constants/labels';
import { formatElapsedTime } from '@/src/lib/dates/formatDates';
import { getProductName } from '@/src/lib/products/formatProduct';
import { joinDetails } from '@/src/lib/text/joinDetails';
import { useNow } from '@/src/stores/clockStore';
import { useProduct } from '@/src/stores/productStore';
import type { Session } from '@/src/types/session';

const RATING_QUESTION = 'Did it help?';

type Props = {
  title: string;
  session: Session;
  /** The card asks for a rating only if this is given. */
  onRate?: (session: Session, helped: number) => void;
};

export function RecentSessionCard({ title, session, onRate }: Props): ReactElement {
  const navigation = useNavigation();
  const productName = getProductName(useProduct(session.productId));
  const elapsedTime = formatElapsedTime(session.startedAt, useNow());

  return (
    <View className={`${CARD_CLASS} px-4 pb-1 pt-4`}>
      <Text role="heading" variant="overline" color="foregroundMuted" className="-mb-1">
        {title}
      </Text>
      <ListRow
        title={productName}
        subtitle={joinDetails([METHOD_LABELS[session.method], session.amount, elapsedTime])}
        leading={<MethodTile method={session.method} />}
        onPress={() => navigation.navigate('SessionEditor', { sessionId: session.id })}
      />
      {onRate && (
        <View className="gap-2 pb-3">
          <Text variant="captionStrong">{RATING_QUESTION}</Text>
          <SegmentedControl
            label={RATING_QUESTION}
            options={HELPED_OPTIONS}
            value={session.helped}
            onChange={(helped) => onRate(session, helped)}
          />
        </View>
      )}
    </View>
  );
}
