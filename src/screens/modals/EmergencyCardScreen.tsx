import { useState, type ReactElement } from 'react';

import { CardEditView } from '@/src/components/emergencyCard/CardEditView';
import { CardEmptyView } from '@/src/components/emergencyCard/CardEmptyView';
import { CardShareView } from '@/src/components/emergencyCard/CardShareView';
import { getCardContent } from '@/src/lib/emergencyCard/getCardContent';
import { useEmergencyCard } from '@/src/stores/emergencyCardStore';

export function EmergencyCardScreen(): ReactElement {
  const content = getCardContent(useEmergencyCard());
  const [isEditing, setIsEditing] = useState(false);

  if (isEditing) {
    return (
      <CardEditView
        title="Edit card"
        description="Every field is optional and is saved as you type. Empty ones stay off the card."
        onClose={() => setIsEditing(false)}
      />
    );
  }

  if (content.isEmpty) return <CardEmptyView onEdit={() => setIsEditing(true)} />;
  return <CardShareView content={content} onEdit={() => setIsEditing(true)} />;
}
