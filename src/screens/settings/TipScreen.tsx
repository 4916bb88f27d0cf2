import type { ReactElement } from 'react';

import { TipStatusNotice } from '@/src/components/tip/TipStatusNotice';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { useTip } from '@/src/hooks/useTip';
import type { ScreenProps } from '@/src/navigation/routes';

export function TipScreen({ navigation }: ScreenProps<'Tip'>): ReactElement {
  const { offer, reloadOffer, buyTip } = useTip();

  function renderAction(): ReactElement {
    switch (offer.status) {
      case 'loading':
        return <Button label="Checking the price" isBusy onPress={reloadOffer} />;
      case 'offline':
      case 'priceFailed':
        return <Button label="Try again" onPress={reloadOffer} />;
      case 'unavailable':
      case 'purchased':
        return <Button label="Done" onPress={() => navigation.goBack()} />;
      default:
        return (
          <Button
            label={`Tip ${offer.price}`}
            isBusy={offer.status === 'purchasing'}
            onPress={() => buyTip(offer.price)}
          />
        );
    }
  }

  return (
    <StackScreen
      title="Leave a tip"
      footer={
        <>
          <TipStatusNotice status={offer.status} />
          {renderAction()}
        </>
      }
    >
      <EmptyState
        icon="heart"
        title={offer.status === 'purchased' ? 'Thank you' : 'Every feature is free'}
        message="A tip helps keep Evenkeel going without ads or tracking."
      />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="gift" />}
          title="One time, and optional"
          subtitle="No subscription. It unlocks nothing."
        />
        <ListRow
          leading={<IconTile icon="storefront" tone="info" />}
          title="Paid through your app store"
          subtitle="Nothing from your journal is sent."
        />
      </RowGroup>
    </StackScreen>
  );
}
