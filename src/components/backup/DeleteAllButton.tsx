import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import type { DeleteAllForm } from '@/src/hooks/useDeleteAllForm';

/** Never disabled: on a small screen the field is out of view, and a press scrolls to it. */
export function DeleteAllButton({ form }: { form: DeleteAllForm }): ReactElement {
  return (
    <Button
      label="Delete everything"
      variant="danger"
      isBusy={form.isBusy}
      onPress={form.submitForm}
    />
  );
}
