import type { ReactNode } from 'react';

import { Card, Row, Stack, Text } from '@/components/core';
import type { PickList } from '@/domain/picking/schemas';
import { useCurrentUser } from '@/hooks/useSession';
import { formatCount } from '@/lib/format';

import { PickProgress } from '../PickProgress';

interface PickListCardProps {
  list: PickList;
  isSelected: boolean;
  onSelect: (id: string) => void;
}

export function PickListCard({ list, isSelected, onSelect }: PickListCardProps): ReactNode {
  const isAssignee = useCurrentUser().id === list.assigneeId;
  return (
    <Card isCompact isSelected={isSelected} onPress={() => onSelect(list.id)}>
      <Row gap="md">
        <Text variant="titleMedium">{`${list.number} · ${formatCount(list.orders.length, 'order')}`}</Text>
        <Stack isFlexible>
          <Text color={isAssignee ? 'accent' : 'muted'} weight="medium" align="right" numberOfLines={1}>
            {isAssignee ? 'Yours' : list.assigneeName}
          </Text>
        </Stack>
      </Row>
      <PickProgress list={list} />
    </Card>
  );
}
