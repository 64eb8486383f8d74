import type { ReactNode } from 'react';

import { ListRow, Row, StatusChip, Text } from '@/components/core';
import type { ReturnLine } from '@/domain/returns/schemas';
import { formatNumber } from '@/lib/format';

import { conditionAppearances } from '../returnAppearance';

export function ReturnLineRow({ line }: { line: ReturnLine }): ReactNode {
  return (
    <ListRow isCard title={line.name} value={`× ${formatNumber(line.qty)}`}>
      <Row justify="between" canWrap>
        <Text color="muted" isTabular>
          {line.sku}
        </Text>
        <StatusChip {...conditionAppearances[line.condition]} />
      </Row>
    </ListRow>
  );
}
