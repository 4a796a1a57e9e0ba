import { useEffect, useEffectEvent, useState } from 'react';
import TextField from '../common/TextField';

const MAX_NOTE_LENGTH = 280;

/** A note that is saved when its field loses focus or closes, so no way of leaving drops it. */
export default function NoteField({ savedNote, onSave }) {
  const [text, setText] = useState(savedNote);

  function saveNote() {
    if (text.trim() !== savedNote) {
      onSave(text.trim());
    }
  }

  const handleUnmount = useEffectEvent(saveNote);
  useEffect(() => () => handleUnmount(), []);

  return (
    <TextField
      label="Note"
      placeholder="Anything different this time?"
      hint={`${text.length} of ${MAX_NOTE_LENGTH} characters`}
      multiline
      numberOfLines={3}
      maxLength={MAX_NOTE_LENGTH}
      value={text}
      onChangeText={setText}
      onBlur={saveNote}
    />
  );
}
