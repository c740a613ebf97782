import type { Client, Edit } from "@sheaf/client";
import { ClientError } from "@sheaf/client/api";

const RETRY_DELAY_MS = 2_000;

interface EditWriterOptions {
  client: Client;
  /** The edit with this `sequence`, and all before it, are committed. */
  onStored(sequence: number): void;
  /** Called with the error when a write fails, and with null once none is failing. */
  onSaveError(error: unknown): void;
}

/** Writes one session's edits to the device, and retries each until it is stored. */
export class EditWriter {
  /** In ascending order, as the editor sends them. */
  private readonly unstoredSequences = new Set<number>();
  private readonly failedSequences = new Set<number>();
  private lastSequence = -1;

  constructor(private readonly options: EditWriterOptions) {}

  /** Calls the client before it yields, so that a closing tab finds the edit pending. */
  async writeEdit(sequence: number, edit: Edit): Promise<void> {
    const isResent = sequence <= this.lastSequence;
    if (!isResent) {
      this.lastSequence = sequence;
      this.unstoredSequences.add(sequence);
      if (!(await this.applyWithRetries(sequence, edit))) return;
      this.unstoredSequences.delete(sequence);
      if (this.failedSequences.delete(sequence) && this.failedSequences.size === 0) {
        this.options.onSaveError(null);
      }
    }
    const [firstUnstored = this.lastSequence + 1] = this.unstoredSequences;
    if (firstUnstored > sequence) this.options.onStored(firstUnstored - 1);
  }

  /** Resolves with false if the client was closed first. */
  private async applyWithRetries(sequence: number, edit: Edit): Promise<boolean> {
    for (;;) {
      try {
        await this.options.client.content.applyEdit(edit);
        return true;
      } catch (error) {
        if (error instanceof ClientError && error.code === "closed") return false;
        this.failedSequences.add(sequence);
        this.options.onSaveError(error);
        await new Promise<void>((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
  }
}
