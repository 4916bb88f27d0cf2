import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { DoubleTapGuard } from '@/src/components/ui/DoubleTapGuard';
import { ListRow } from '@/src/components/ui/ListRow';
import { Notice } from '@/src/components/ui/Notice';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { showSavedToast } from '@/src/stores/showSavedToast';
import { updateTrigger, useTriggers } from '@/src/stores/triggerStore';
import type { TriggerOption } from '@/src/types/trigger';

import { ActiveTriggerRow } from './ActiveTriggerRow';

export function TriggerLists(): ReactElement {
  const triggers = useTriggers();
  const activeTriggers = triggers.filter(({ archived }) => !archived);
  const archivedTriggers = triggers.filter(({ archived }) => archived);

  // When rows move, the second tap of a double tap would hit another trigger.
  const [layoutChangeCount, setLayoutChangeCount] = useState(0);
  const restartGuard = (): void => setLayoutChangeCount(layoutChangeCount + 1);

  function setArchived(trigger: TriggerOption, archived: boolean): void {
    restartGuard();
    updateTrigger(trigger, { archived });
    showSavedToast(`${archived ? 'Archived' : 'Restored'} “${trigger.label}”`);
  }

  return (
    <View className="gap-3">
      <Section title="In your check-in" description="Archive any that you’d rather not see.">
        {activeTriggers.length === 0 ? (
          <Notice message="Your list is empty. Add a trigger above, or restore one below." />
        ) : (
          <RowGroup>
            {activeTriggers.map((trigger) => (
              <ActiveTriggerRow
                key={trigger.id}
                trigger={trigger}
                onArchive={() => setArchived(trigger, true)}
                onFormClose={restartGuard}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      {archivedTriggers.length > 0 && (
        <Section title="Archived" description="Hidden from new check-ins. Past ones keep them.">
          <RowGroup>
            {archivedTriggers.map((trigger) => (
              <ListRow
                key={trigger.id}
                title={trigger.label}
                titleColor="foregroundSecondary"
                accessory={
                  <Button
                    label="Restore"
                    accessibilityLabel={`Restore ${trigger.label}`}
                    variant="secondary"
                    size="pill"
                    className="ml-auto"
                    onPress={() => setArchived(trigger, false)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {layoutChangeCount > 0 && <DoubleTapGuard key={layoutChangeCount} />}
    </View>
  );
}
