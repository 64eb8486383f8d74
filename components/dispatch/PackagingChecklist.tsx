import { memo, useMemo, type ReactNode } from 'react';

import { ListRow, ProgressBar, Row, Section, Stack, Text } from '@/components/core';
import { summarizeContents } from '@/components/packing/BoxContents';
import type { IconName } from '@/constants';
import type { DispatchOrder } from '@/domain/dispatch/schemas';
import { getBoxContents } from '@/domain/orders/boxContents';
import { usePackagingScans, type ScanTask } from '@/hooks/dispatch/usePackagingScans';
import { formatBoxCount } from '@/lib/format';

interface ChecklistRowProps {
  title: string;
  code: string;
  contents?: string;
  icon: IconName;
  isScanned: boolean;
}

const ChecklistRow = memo(function ChecklistRow({
  title,
  code,
  contents,
  icon,
  isScanned,
}: ChecklistRowProps): ReactNode {
  return (
    <ListRow
      role="group"
      aria-label={title}
      title={title}
      subtitle={code}
      icon={isScanned ? 'check' : icon}
      tone={isScanned ? 'success' : 'neutral'}
      trailing={
        <Text variant="labelLarge" color={isScanned ? 'success' : 'muted'}>
          {isScanned ? 'Scanned' : 'To scan'}
        </Text>
      }
    >
      {contents ? (
        <Text variant="bodySmall" color="muted">
          {contents}
        </Text>
      ) : null}
    </ListRow>
  );
});

export function PackagingChecklist({ task, order }: { task: ScanTask; order: DispatchOrder }): ReactNode {
  const scanned = usePackagingScans(task, order);
  const { boxMarks } = order;
  const trackingNo = task === 'dispatch' ? order.trackingNo : null;
  const summaries = useMemo(() => getBoxContents(order).map(summarizeContents), [order]);
  const rows: ChecklistRowProps[] = boxMarks.map((code, boxIndex) => ({
    title: `Box ${boxIndex + 1}`,
    code,
    contents: summaries[boxIndex],
    icon: 'inventory-2',
    isScanned: scanned.boxMarks.includes(code),
  }));
  const isLabelScanned = scanned.trackingNo !== null;
  if (trackingNo)
    rows.push({ title: 'Shipping label', code: trackingNo, icon: 'label', isScanned: isLabelScanned });

  return (
    <>
      <Stack gap="sm">
        <Row align="baseline" justify="between" canWrap>
          <Text
            variant="headlineSmall"
            color={scanned.boxMarks.length === boxMarks.length ? 'success' : 'accent'}
            isTabular
          >
            {`${scanned.boxMarks.length} of ${formatBoxCount(boxMarks.length)}`}
          </Text>
          {trackingNo ? (
            <Text variant="labelLarge" color={isLabelScanned ? 'success' : 'muted'}>
              {isLabelScanned ? 'Label matches' : 'Label to scan'}
            </Text>
          ) : null}
        </Row>
        <ProgressBar
          label="Scanning progress"
          value={rows.filter((row) => row.isScanned).length}
          max={rows.length}
        />
      </Stack>
      <Section>
        {rows.map((row) => (
          <ChecklistRow key={row.code} {...row} />
        ))}
      </Section>
    </>
  );
}
