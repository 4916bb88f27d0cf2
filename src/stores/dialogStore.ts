import type { ReactNode } from 'react';
import { create } from 'zustand';

type DialogAction<ActionId extends string = string> = {
  id: ActionId;
  label: string;
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
};

export type DialogRequest<ActionId extends string = string> = {
  title: string;
  message?: string;
  content?: ReactNode;
  actions: DialogAction<ActionId>[];
};

type OpenDialog = DialogRequest & { resolve: (actionId: string | null) => void };

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves to the id of the chosen action, or to null if the dialog is dismissed or replaced. */
export function showDialog<ActionId extends string>(
  request: DialogRequest<ActionId>,
): Promise<ActionId | null> {
  closeDialog(null);
  return new Promise((resolve) => {
    useDialogStore.setState({
      dialog: { ...request, resolve: (actionId) => resolve(actionId as ActionId | null) },
    });
  });
}

export function closeDialog(actionId: string | null): void {
  useDialogStore.getState().dialog?.resolve(actionId);
  useDialogStore.setState({ dialog: null });
}

export function showMessageDialog(content: { title: string; message: string }): void {
  void showDialog({ ...content, actions: [{ id: 'close', label: 'OK' }] });
}

type Confirmation = { title: string; message: string; confirmLabel: string; cancelLabel?: string };

/** Asks before a destructive action. `message` names what will be lost. */
export async function confirmDestructiveAction({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
}: Confirmation): Promise<boolean> {
  const actionId = await showDialog({
    title,
    message,
    actions: [
      { id: 'confirm', label: confirmLabel, variant: 'danger' },
      { id: 'cancel', label: cancelLabel, variant: 'plain' },
    ],
  });
  return actionId === 'confirm';
}
