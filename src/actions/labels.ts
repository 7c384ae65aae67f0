import { normalizeText } from '@/domain/text';
import type { Meaning } from '@/domain/types';
import { validateLabelName } from '@/domain/validation';
import type { AppThunk } from '@/store/createAppStore';

import { assertInput, assertValid } from './assertions';
import { createQueuedThunk } from './createQueuedThunk';

export function addLabel(name: string): AppThunk<Meaning> {
  return createQueuedThunk(async ({ storage, createId }) => {
    const { meanings } = storage.getDiary();
    assertValid(validateLabelName(name, meanings));
    const label: Meaning = {
      id: createId(),
      kind: 'custom',
      key: null,
      name: normalizeText(name),
      createdAt: new Date().toISOString(),
      archived: false,
    };
    await storage.updateRoot({ meanings: [...meanings, label] });
    return label;
  });
}

export function renameLabel(labelId: string, name: string): AppThunk {
  return createQueuedThunk(async ({ storage }) => {
    const { meanings } = storage.getDiary();
    const label = meanings.find((meaning) => meaning.id === labelId);
    assertInput(label?.kind === 'custom', 'Only your own labels can be renamed.');
    const otherMeanings = meanings.filter((meaning) => meaning !== label);
    assertValid(validateLabelName(name, otherMeanings));

    const renamedLabel = { ...label, name: normalizeText(name) };
    await storage.updateRoot({
      meanings: meanings.map((meaning) => (meaning === label ? renamedLabel : meaning)),
    });
  });
}

/** Moves the label's entries to `replacementId`, which can be null when there are none. */
export function deleteLabel(labelId: string, replacementId: string | null): AppThunk {
  return createQueuedThunk(async ({ storage }) => {
    const { meanings, entries } = storage.getDiary();
    const label = meanings.find((meaning) => meaning.id === labelId);
    if (!label) return;
    assertInput(label.kind === 'custom', 'Only your own labels can be deleted.');

    const otherMeanings = meanings.filter((meaning) => meaning !== label);
    const labelEntries = entries.filter((entry) => entry.meaningId === labelId);
    if (labelEntries.length > 0) {
      const replacement = otherMeanings.find((meaning) => meaning.id === replacementId);
      assertInput(replacement, 'Choose another meaning for its entries.');
      await storage.putEntries(
        labelEntries.map((entry) => ({ ...entry, meaningId: replacement.id })),
      );
    }
    await storage.updateRoot({ meanings: otherMeanings });
  });
}
