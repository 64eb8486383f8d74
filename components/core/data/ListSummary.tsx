import type { ReactNode } from 'react';

import { LastUpdated } from '../display/LastUpdated';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';

interface ListSummaryProps {
  text: string;
  updatedAt: number;
  /** Shows `updatedAt`. */
  isOutdated: boolean;
}

export function ListSummary({ text, updatedAt, isOutdated }: ListSummaryProps): ReactNode {
  return (
    <Row justify="between" canWrap>
      <Text variant="labelSmall" color="muted" isTabular>
        {text}
      </Text>
      {isOutdated && <LastUpdated at={updatedAt} />}
    </Row>
  );
}
