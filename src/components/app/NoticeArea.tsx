import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { SupportOffer } from '@/src/components/crisis/SupportOffer';
import { ContentColumn } from '@/src/components/ui/ContentColumn';
import { Notice } from '@/src/components/ui/Notice';
import { describeQuarantine } from '@/src/lib/storage/describeQuarantine';
import { dismissQuarantineNotice, useStorageStatusStore } from '@/src/stores/storageStatusStore';
import { useSupportOfferStore } from '@/src/stores/supportOfferStore';

/** Notices that stay above every screen until they are resolved or dismissed. */
export function NoticeArea(): ReactElement | null {
  const { hasWriteFailure, quarantinedKeys } = useStorageStatusStore();
  const isSupportOffered = useSupportOfferStore((state) => state.isVisible);
  const hasQuarantinedKeys = quarantinedKeys.length > 0;
  if (!hasWriteFailure && !hasQuarantinedKeys && !isSupportOffered) return null;

  return (
    <View className="max-h-[45%] border-b border-border">
      <ScrollView tabIndex={0} persistentScrollbar>
        <ContentColumn className="gap-2 py-2">
          {isSupportOffered && <SupportOffer />}
          {hasWriteFailure && (
            <Notice
              tone="caution"
              icon="warning"
              title="Some changes aren’t saved yet"
              message="Your phone may be out of space. Free some up without closing Evenkeel, and it will try again."
            />
          )}
          {hasQuarantinedKeys && (
            <Notice
              tone="caution"
              icon="warning"
              title="Part of your journal couldn’t be read"
              message={describeQuarantine(quarantinedKeys)}
              onDismiss={dismissQuarantineNotice}
            />
          )}
        </ContentColumn>
      </ScrollView>
    </View>
  );
}
