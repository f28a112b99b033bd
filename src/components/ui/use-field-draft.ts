import { useEffect, useEffectEvent, useState } from 'react';

/** Applies `text`, or returns the message that says why it cannot be applied. */
type CommitText = (text: string) => string | null;

export interface FieldDraft {
  text: string;
  error: string | null;
  change: (text: string) => void;
  commit: () => void;
}

interface Draft {
  text: string;
  error: string | null;
}

/**
 * Holds what the user types until it is committed: on submit, on blur, or when
 * the field unmounts. Refused text stays in the field beside its error, until
 * it is edited or the stored text changes.
 */
export function useFieldDraft(
  storedText: string,
  commitText: CommitText,
): FieldDraft {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [lastStoredText, setLastStoredText] = useState(storedText);
  if (storedText !== lastStoredText) {
    setLastStoredText(storedText);
    setDraft(null);
  }

  function commit(): void {
    if (draft) {
      // NFKC turns the full-width characters of CJK keyboards into ASCII.
      const error = commitText(draft.text.normalize('NFKC'));
      setDraft(error === null ? null : { text: draft.text, error });
    }
  }

  const commitOnUnmount = useEffectEvent(commit);
  useEffect(() => () => commitOnUnmount(), []);

  return {
    text: draft?.text ?? storedText,
    error: draft?.error ?? null,
    change: text => setDraft({ text, error: null }),
    commit,
  };
}
