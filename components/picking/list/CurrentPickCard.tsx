import type { ReactNode } from 'react';

import { Button, Card, Divider, Icon, Row, Stack, Text } from '@/components/core';
import { ProductImage } from '@/components/inventory/ProductImage';
import type { PickLine } from '@/domain/picking/schemas';
import { formatCount, formatNumber } from '@/lib/format';
import { getQtyToPick } from '@/lib/picking/pickScans';

const MAX_DISPLAY_BIN_LENGTH = 8;

export function CurrentPickCard({ line, onSkip }: { line: PickLine; onSkip?: () => void }): ReactNode {
  const { product, binCode } = line;
  const [item, ...laterItems] = line.items.filter(({ qtyToPick }) => qtyToPick > 0);
  const binText = binCode ?? 'No bin';
  return (
    <Card isCompact isSelected aria-label="Current pick">
      <Row>
        <Icon name="place" size={28} color={binCode ? 'accent' : 'muted'} />
        <Stack isFlexible>
          <Text
            variant={binText.length > MAX_DISPLAY_BIN_LENGTH ? 'headlineSmall' : 'displaySmall'}
            color={binCode ? 'accent' : 'muted'}
          >
            {binText}
          </Text>
        </Stack>
        {onSkip && <Button variant="secondary" isCompact label="Skip" onPress={onSkip} />}
      </Row>
      <Row gap="md">
        <ProductImage imageUrl={product.imageUrl} size={72} />
        <Stack gap="none" isFlexible>
          <Text variant="titleLarge">{product.name}</Text>
          <Text color="subtle">{product.sku}</Text>
        </Stack>
      </Row>
      <Divider />
      {item && (
        <Stack gap="none">
          <Row gap="lg" canWrap>
            <Text variant="headlineMedium" isTabular>{`Pick ${formatNumber(item.qtyToPick)}`}</Text>
            <Icon name="arrow-forward" color="muted" />
            <Text variant="headlineMedium" isTabular>{`Tote ${item.toteNumber}`}</Text>
          </Row>
          {laterItems.length > 0 && (
            <Text color="subtle">
              {`${formatNumber(getQtyToPick(line))} in all, for ${formatCount(laterItems.length + 1, 'tote')}`}
            </Text>
          )}
        </Stack>
      )}
    </Card>
  );
}
