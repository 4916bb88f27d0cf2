import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/src/components/ui/Button';
import { Dialog } from '@/src/components/ui/Dialog';
import { Layer } from '@/src/components/ui/Layer';
import { closeDialog, useDialogStore } from '@/src/stores/dialogStore';

/** Renders the dialog from `showDialog` above `children`. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const dialog = useDialogStore((state) => state.dialog);

  return (
    <>
      <Layer isCovered={dialog !== null}>{children}</Layer>
      {dialog && (
        // The key restarts the double-tap guard when one dialog replaces another.
        <Dialog
          key={dialog.title}
          title={dialog.title}
          message={dialog.message}
          onDismiss={() => closeDialog(null)}
          actions={dialog.actions.map(({ id, label, variant }) => (
            <Button key={id} label={label} variant={variant} onPress={() => closeDialog(id)} />
          ))}
        >
          {dialog.content}
        </Dialog>
      )}
    </>
  );
}
