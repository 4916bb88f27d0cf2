import type { ReactElement } from 'react';

import { EmergencyCardRow } from '@/src/components/emergencyCard/EmergencyCardRow';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { getVisibleText } from '@/src/lib/emergencyCard/getCardContent';
import { toDialableNumber } from '@/src/lib/emergencyCard/toDialableNumber';
import { useEmergencyCardField } from '@/src/stores/emergencyCardStore';

import { CallRow } from './CallRow';

type Props = { onEditContact: () => void };

function ContactRow({ onEditContact }: Props): ReactElement {
  const contactName = getVisibleText(useEmergencyCardField('contactName'));
  const phoneText = getVisibleText(useEmergencyCardField('contactPhone'));
  const displayName = contactName || 'your contact';

  if (toDialableNumber(phoneText) !== null) {
    return (
      <CallRow
        title={`Call ${displayName}`}
        subtitle={phoneText}
        phoneText={phoneText}
        leading={<IconTile icon="person" />}
      />
    );
  }

  if (phoneText !== '') {
    return (
      <ListRow
        title={`Check the number for ${displayName}`}
        subtitle={`Evenkeel can’t dial ${phoneText}`}
        leading={<IconTile icon="person" tone="caution" />}
        onPress={onEditContact}
      />
    );
  }

  return (
    <ListRow
      title={contactName ? `Add a number for ${contactName}` : 'Add someone to call'}
      subtitle="A person you trust, one tap away"
      leading={<IconTile icon="person-add" />}
      onPress={onEditContact}
    />
  );
}

export function PersonalSupportSection({ onEditContact }: Props): ReactElement {
  return (
    <Section title="Your own people">
      <RowGroup>
        <ContactRow onEditContact={onEditContact} />
        <EmergencyCardRow />
      </RowGroup>
    </Section>
  );
}
