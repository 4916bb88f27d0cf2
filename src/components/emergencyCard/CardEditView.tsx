import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { SubScreen } from '@/src/components/ui/SubScreen';
import { Text } from '@/src/components/ui/Text';
import type { EmergencyCardFieldName } from '@/src/types/emergencyCard';

import { EmergencyCardFields } from './EmergencyCardFields';

type Props = {
  title: string;
  description: string;
  fieldNames?: readonly EmergencyCardFieldName[];
  onClose: () => void;
};

export function CardEditView({ title, description, fieldNames, onClose }: Props): ReactElement {
  return (
    <SubScreen title={title} onExit={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Text color="foregroundSecondary" className="pb-1">
        {description}
      </Text>
      <EmergencyCardFields fieldNames={fieldNames} />
    </SubScreen>
  );
}
