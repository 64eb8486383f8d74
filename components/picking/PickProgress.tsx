import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ProgressBar, Row, Stack, StatusChip, Text } from '@/components/core';
import { sumQty } from '@/domain/common/quantities';
import type { PickList } from '@/domain/picking/schemas';
import { formatPartOfWhole } from '@/lib/format';

import { getListAppearance } from './pickingAppearance';

export function PickProgress({ list }: { list: PickList }): ReactNode {
  const qty = sumQty(list.lines);
  const qtyPicked = sumBy(list.lines, (line) => line.qtyPicked);
  return (
    <Stack gap="sm">
      <Row justify="between" canWrap>
        <Text variant="titleSmall" color="subtle" isTabular>
          {qty > 0 ? `${formatPartOfWhole(qtyPicked, qty)} picked` : 'Nothing to pick'}
        </Text>
        <StatusChip {...getListAppearance(list)} />
      </Row>
      {qty > 0 && <ProgressBar label="Units picked" value={qtyPicked} max={qty} />}
    </Stack>
  );
}
