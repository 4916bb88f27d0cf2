import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import type { DeleteAllForm } from '@/src/hooks/useDeleteAllForm';

export function DeleteAllButton({ form }: { form: DeleteAllForm }): ReactElement {
  return (
    <Button
      label="Delete everything"
      variant="danger"
      isDisabled={!form.isConfirmed}
      isBusy={form.isBusy}
      onPress={form.submitForm}
    />
  );
}
