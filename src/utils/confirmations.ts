import type { Confirmation } from '@/services/types';

export const DISCARD_CHANGES: Confirmation = {
  title: 'Discard your changes?',
  body: "What you changed here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

export const DISCARD_DRAFT: Confirmation = {
  title: 'Discard this meow?',
  body: "It hasn't been saved, and can't be brought back.",
  confirmLabel: 'Discard',
};
