import { useState, type ReactElement } from 'react';

import { CallExpectationsSection } from '@/src/components/crisisHelp/CallExpectationsSection';
import { CrisisLineSection } from '@/src/components/crisisHelp/CrisisLineSection';
import { ImmediateDangerBanner } from '@/src/components/crisisHelp/ImmediateDangerBanner';
import { OtherChannelsSections } from '@/src/components/crisisHelp/OtherChannelsSections';
import { PersonalSupportSection } from '@/src/components/crisisHelp/PersonalSupportSection';
import { CardEditView } from '@/src/components/emergencyCard/CardEditView';
import { SubScreen } from '@/src/components/ui/SubScreen';

const CONTACT_FIELD_NAMES = ['contactName', 'contactPhone'] as const;

export function CrisisHelpScreen(): ReactElement {
  const [isEditingContact, setIsEditingContact] = useState(false);

  if (isEditingContact) {
    return (
      <CardEditView
        title="Your contact"
        description="Saved as you type. This person also appears on your emergency card."
        fieldNames={CONTACT_FIELD_NAMES}
        onClose={() => setIsEditingContact(false)}
      />
    );
  }

  return (
    <SubScreen title="Crisis help">
      <CrisisLineSection />
      <ImmediateDangerBanner />
      <PersonalSupportSection onEditContact={() => setIsEditingContact(true)} />
      <CallExpectationsSection />
      <OtherChannelsSections />
    </SubScreen>
  );
}
