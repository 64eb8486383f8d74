import { useState, type ReactNode } from 'react';

import { IconButton, TextField } from '@/components/core';
import { createTodoSchema } from '@/domain/todos/schemas';
import { getValidationMessage } from '@/lib/validation/issueMessages';

export function NewTodoField({ onAdd }: { onAdd: (text: string) => Promise<boolean> }): ReactNode {
  const [input, setInput] = useState('');
  const text = input.trim();
  const errorMessage = getValidationMessage(createTodoSchema.shape.text, text);

  async function handleSubmit(): Promise<void> {
    if (errorMessage) return;
    setInput('');
    if (!(await onAdd(text))) setInput(text);
  }

  return (
    <TextField
      label="New to-do"
      isLabelHidden
      placeholder="Add a to-do"
      value={input}
      errorMessage={text && errorMessage ? errorMessage : undefined}
      returnKeyType="done"
      blurOnSubmit={false}
      onChangeText={setInput}
      onSubmitEditing={() => void handleSubmit()}
      trailing={
        <IconButton
          icon="add"
          label="Add to-do"
          isDisabled={Boolean(errorMessage)}
          onPress={() => void handleSubmit()}
        />
      }
    />
  );
}
