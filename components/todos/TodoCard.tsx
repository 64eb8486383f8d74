import type { ReactNode } from 'react';

import { Button, Card, LastUpdated, SkeletonBlock, Stack, Text } from '@/components/core';
import { useDisplayedTodos, useTodoActions, useTodoQuery, type DisplayedTodo } from '@/hooks/useTodos';
import { showToast } from '@/lib/toast';

import { NewTodoField } from './NewTodoField';
import { TodoRow } from './TodoRow';

export function TodoCard(): ReactNode {
  const { data: savedTodos, dataUpdatedAt, isPending, refetch } = useTodoQuery();
  const todos = useDisplayedTodos(savedTodos);
  const { addTodo, toggleTodo, deleteTodo } = useTodoActions();
  const doneTodos = todos.filter((todo) => todo.done);

  async function handleDelete(todo: DisplayedTodo): Promise<void> {
    if (!(await deleteTodo(todo)) || todo.done) return;
    showToast({
      type: 'info',
      title: 'To-do deleted',
      action: { label: 'Undo', onPress: () => void addTodo(todo.text) },
    });
  }

  const placeholder = isPending ? (
    <SkeletonBlock width="60%" height={20} />
  ) : (
    <Text color="muted">
      {savedTodos
        ? 'No to-dos. Only you can see the ones you add.'
        : "Your to-dos couldn't be loaded. You can still add one."}
    </Text>
  );

  return (
    <Card
      title="To-dos"
      trailing={
        todos.length > 0 && (
          <Text
            variant="labelMedium"
            color={doneTodos.length === todos.length ? 'success' : 'muted'}
            isTabular
          >
            {doneTodos.length} of {todos.length} done
          </Text>
        )
      }
    >
      <NewTodoField onAdd={addTodo} />
      {todos.length === 0 ? (
        placeholder
      ) : (
        <Stack gap="none">
          {todos.map((todo) => (
            <TodoRow
              key={todo.id}
              todo={todo}
              onToggle={() => toggleTodo(todo)}
              onDelete={() => void handleDelete(todo)}
            />
          ))}
        </Stack>
      )}
      {!savedTodos && !isPending && (
        <Button
          variant="secondary"
          isCompact
          icon="refresh"
          label="Load to-dos"
          onPress={() => void refetch()}
        />
      )}
      {doneTodos.length > 1 && (
        <Button
          variant="secondary"
          isCompact
          label="Delete ticked to-dos"
          onPress={() => void Promise.all(doneTodos.map(deleteTodo))}
        />
      )}
      {savedTodos && <LastUpdated at={dataUpdatedAt} />}
    </Card>
  );
}
