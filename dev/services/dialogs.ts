import type { Dialogs, Message } from '@/services/types';

type AlertButton = { label: string; isDestructive?: boolean };

function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  properties: Partial<HTMLElementTagNameMap[TagName]>,
): HTMLElementTagNameMap[TagName] {
  return Object.assign(document.createElement(tagName), properties);
}

/** Resolves to the label of the pressed button, or to an empty string when dismissed. */
export function showAlert({ title, body }: Message, buttons: AlertButton[]): Promise<string> {
  const form = createElement('form', { method: 'dialog' });
  for (const { label, isDestructive } of buttons) {
    const className = isDestructive ? 'destructive' : '';
    form.append(createElement('button', { textContent: label, value: label, className }));
  }

  const dialog = createElement('dialog', {
    className: 'alert',
    role: 'alertdialog',
    ariaLabel: title,
  });
  dialog.append(
    createElement('h2', { textContent: title }),
    createElement('p', { textContent: body }),
    form,
  );
  document.body.append(dialog);
  dialog.showModal();
  // showModal focuses the first button, whose focus ring a phone's alert does not have.
  dialog.focus();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}

export const dialogs: Dialogs = {
  async confirm({ confirmLabel, cancelLabel = 'Cancel', ...message }) {
    const buttons = [{ label: cancelLabel }, { label: confirmLabel, isDestructive: true }];
    return (await showAlert(message, buttons)) === confirmLabel;
  },
  showMessage(message) {
    void showAlert(message, [{ label: 'OK' }]);
  },
};
