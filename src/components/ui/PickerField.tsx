import type { ReactElement } from 'react';

import { FieldFrame, getFieldBoxClass, type FieldProps } from './FieldFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = FieldProps & { valueText: string; onPress: () => void };

/** A field that opens a picker, such as the one from `useDateTimePicker`. */
export function PickerField({ valueText, onPress, ...fieldProps }: Props): ReactElement {
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        role="button"
        aria-label={`${fieldProps.label}, ${valueText}`}
        onPress={() => onPress()}
        className={`justify-center px-3.5 py-3 ${getFieldBoxClass(fieldProps.error)}`}
      >
        <Text>{valueText}</Text>
      </Touchable>
    </FieldFrame>
  );
}
