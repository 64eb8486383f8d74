import type { ReactNode } from 'react';

import { Button, Card, Icon, Row, Stack, Text } from '@/components/core';
import { ProductImage } from '@/components/inventory/ProductImage';
import type { PickLine } from '@/domain/picking/schemas';
import { formatNumber } from '@/lib/format';
import { getQtyToPick } from '@/lib/picking/pickScans';

const MAX_DISPLAY_BIN_LENGTH = 8;
const MAX_LISTED_TOTE_COUNT = 4;

function describeTotes({ items }: PickLine): string {
  const toteNumbers = items.filter((item) => item.qtyToPick > 0).map((item) => item.toteNumber);
  if (toteNumbers.length > MAX_LISTED_TOTE_COUNT) return `for ${toteNumbers.length} totes`;
  return `for ${toteNumbers.length > 1 ? 'totes' : 'tote'} ${toteNumbers.join(', ')}`;
}

/** The totes are in small type, because the card moves on while the scanned unit is still in the picker's hand. */
export function CurrentPickCard({ line, onSkip }: { line: PickLine; onSkip?: () => void }): ReactNode {
  const { product, binCode } = line;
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
      <Row align="baseline" canWrap>
        <Text variant="headlineSmall" isTabular>{`Pick ${formatNumber(getQtyToPick(line))}`}</Text>
        <Text color="subtle">{describeTotes(line)}</Text>
      </Row>
      <Row gap="md">
        <ProductImage imageUrl={product.imageUrl} size={72} />
        <Stack gap="none" isFlexible>
          <Text variant="titleLarge">{product.name}</Text>
          <Text color="subtle">{product.sku}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
