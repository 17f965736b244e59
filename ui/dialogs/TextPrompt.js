import { useState } from 'react';

import Button from '../Button.js';
import TextField from '../TextField.js';
import DialogCard from './DialogCard.js';

/** `validate` returns an error message or null. Other props go to the TextField. */
export default function TextPrompt({
  title,
  message,
  initialValue = '',
  confirmLabel = 'Save',
  validate,
  onClose,
  ...fieldProps
}) {
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState(null);

  function handleChangeText(nextText) {
    setText(nextText);
    setError(null);
  }

  function handleSubmit() {
    const validationError = validate?.(text.trim());
    if (validationError) setError(validationError);
    else onClose(text.trim());
  }

  return (
    <DialogCard
      title={title}
      message={message}
      actions={
        <>
          <Button label={confirmLabel} onPress={handleSubmit} />
          <Button label="Cancel" variant="link" onPress={() => onClose(null)} />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        value={text}
        error={error}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        {...fieldProps}
      />
    </DialogCard>
  );
}
