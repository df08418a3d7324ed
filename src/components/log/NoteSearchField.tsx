import { useEffect, useEffectEvent, useState } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { TextField } from '@/components/controls/TextField';

const DEBOUNCE_MS = 200;

interface NoteSearchFieldProps {
  search: string | undefined;
  /** Called after a pause in typing. */
  onChange: (search: string | undefined) => void;
}

/** Holds the typed text itself, so that a keystroke neither queries nor renders the list. */
export const NoteSearchField = ({ search, onChange }: NoteSearchFieldProps) => {
  const [text, setText] = useState(search ?? '');
  const typedSearch = text.trim() || undefined;
  const applySearch = useEffectEvent(() => {
    if (typedSearch !== search) onChange(typedSearch);
  });

  useEffect(() => {
    const timer = setTimeout(() => applySearch(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <TextField
      label="Search notes"
      isLabelVisible={false}
      placeholder="Search notes"
      icon="magnify"
      value={text}
      onChangeText={setText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondary"
            onPress={() => setText('')}
          />
        )
      }
    />
  );
};
