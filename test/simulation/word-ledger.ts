export const WORD_PATTERN = /w\d+x/g;

export function findWords(text) {
  return text.match(WORD_PATTERN) ?? [];
}

/** Issues unique words, and records what has to become of each. */
export class WordLedger {
  #entries = new Map();

  /** A word that `userId` is about to type into `documentId`. */
  createWord(userId, documentId) {
    const word = `w${this.#entries.size}x`;
    this.#entries.set(word, {
      word,
      userId,
      documentId,
      isDeleted: false,
      wasSentBeforePurge: false,
    });
    return word;
  }

  markDeleted(text) {
    for (const word of findWords(text)) this.#entries.get(word).isDeleted = true;
  }

  /** `text` may be binary, so it can hold sequences that only look like words. */
  markSentBeforePurge(text, documentId) {
    for (const word of findWords(text)) {
      const entry = this.#entries.get(word);
      if (entry?.documentId === documentId) entry.wasSentBeforePurge = true;
    }
  }

  /**
   * A restore from a backup has to keep the words in `resendableText`. They may end up in the
   * Recovered page of anyone who had them.
   */
  recordRestore(resendableText) {
    const resendableWords = new Set(findWords(resendableText));
    for (const entry of this.#entries.values()) {
      entry.predatesRestore = true;
      if (!resendableWords.has(entry.word)) entry.isDeleted = true;
    }
  }

  /** A purge deletes the words that the server may have had, but never unsent ones. */
  listSurvivingWords(purgedIds) {
    return [...this.#entries.values()].filter(
      ({ isDeleted, wasSentBeforePurge, documentId }) =>
        !isDeleted && !(wasSentBeforePurge && purgedIds.has(documentId)),
    );
  }
}
