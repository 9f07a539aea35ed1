import { useId, useState } from 'react';

interface Options {
  stored: string;
  /** Saves a keystroke. All of one visit's keystrokes share an undo group. */
  save(text: string, undoGroup: string): void;
  errorIn(text: string): string | undefined;
}

/** A field that saves as it is typed in. It shows the typed text until it is left, then the stored. */
export function useLiveField({ stored, save, errorIn }: Options) {
  const fieldId = useId();
  const [visits, setVisits] = useState(0);
  const [typed, setTyped] = useState<{ text: string; leftAt?: string }>();
  // Text with an error stays in view after leaving, until something else changes the value.
  const text = typed && (typed.leftAt ?? stored) === stored ? typed.text : stored;
  const error = errorIn(text);

  return {
    value: text,
    error,
    onChangeText(text: string) {
      setTyped({ text });
      save(text, `${fieldId}${visits}`);
    },
    onBlur() {
      setVisits(visits + 1);
      setTyped(error ? { text, leftAt: stored } : undefined);
    },
  };
}
