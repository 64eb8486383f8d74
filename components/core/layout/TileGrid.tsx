import { chunk } from 'es-toolkit';
import { Children, isValidElement, type ReactNode } from 'react';

import { useBreakpoints } from '@/hooks/useBreakpoints';

import { Row, Stack } from './Stack';

interface TileGridProps {
  children: ReactNode;
  phoneColumnCount?: number;
  columnCount?: number;
}

/** Equal-height cells. A shorter last row stretches to the full width; large text gets one column. */
export function TileGrid({ children, phoneColumnCount = 2, columnCount = 3 }: TileGridProps): ReactNode {
  const { isPhone, hasLargeText } = useBreakpoints();
  const cells = Children.toArray(children).filter(isValidElement);
  const rowLength = isPhone ? phoneColumnCount : columnCount;
  return (
    <Stack>
      {chunk(cells, hasLargeText ? 1 : rowLength).map((rowCells, rowIndex) => (
        <Row key={rowIndex} gap="md" align="stretch">
          {rowCells.map((cell) => (
            <Stack key={cell.key} isFlexible>
              {cell}
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
