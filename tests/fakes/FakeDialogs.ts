import type { Confirmation, Dialogs, Message } from '@/services/types';

export class FakeDialogs implements Dialogs {
  /** The messages that were shown, in order. */
  readonly messages: Message[] = [];
  private pending: { confirmation: Confirmation; resolve: (isConfirmed: boolean) => void }[] = [];

  /** The oldest confirmation that has no answer. */
  get pendingConfirmation(): Confirmation | undefined {
    return this.pending[0]?.confirmation;
  }

  confirm(confirmation: Confirmation): Promise<boolean> {
    return new Promise((resolve) => this.pending.push({ confirmation, resolve }));
  }

  showMessage(message: Message): void {
    this.messages.push(message);
  }

  answerConfirmation(isConfirmed: boolean): void {
    const request = this.pending.shift();
    if (!request) throw new Error('answerConfirmation was called with no pending confirmation');
    request.resolve(isConfirmed);
  }

  restartProcess(): void {
    this.pending = [];
  }
}
