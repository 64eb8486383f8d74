import type { ReactNode } from 'react';

import { Avatar, ListRow, QueryView, Sheet } from '@/components/core';
import type { Picker, PickList } from '@/domain/picking/schemas';
import { useAssignPickList, usePickers } from '@/hooks/picking/usePickLists';
import { showToast } from '@/lib/toast';

export function HandOverSheet({ list, onClose }: { list: PickList; onClose: () => void }): ReactNode {
  const pickerQuery = usePickers();
  const { submit, isPending } = useAssignPickList();

  async function assignList({ id, name }: Picker): Promise<void> {
    if (!(await submit({ params: { id: list.id }, body: { assigneeId: id } }))) return;
    showToast({ title: `${list.number} handed over to ${name}` });
    onClose();
  }

  return (
    <Sheet
      isOpen
      isFullBleed
      title="Hand over to"
      subtitle="They carry on with the same totes."
      onClose={onClose}
    >
      <QueryView query={pickerQuery}>
        {({ items }) =>
          items.map((picker) => (
            <ListRow
              key={picker.id}
              leading={<Avatar name={picker.name} />}
              title={picker.name}
              subtitle={picker.id === list.assigneeId ? 'Has it now' : null}
              isDisabled={isPending || picker.id === list.assigneeId}
              onPress={() => void assignList(picker)}
            />
          ))
        }
      </QueryView>
    </Sheet>
  );
}
