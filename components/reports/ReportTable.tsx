import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Row, Section, Stack, Text, Touchable } from '@/components/core';
import { sizes, spacing } from '@/constants';
import { formatNumber, formatPartOfWhole } from '@/lib/format';

import { useIsCompact } from './useIsCompact';

const INITIAL_ROW_COUNT = 10;
const ROW_COUNT_INCREMENT = 50;
const CHEVRON_SIZE = 20;

export interface ReportRow {
  key: string;
  title: string;
  subtitle?: string;
  /** One per figure header. A phone emphasises the first. */
  cells: (string | number)[];
  onPress?: () => void;
}

interface ReportTableProps {
  title: string;
  /** The header of the row titles, then one per figure. */
  headers: string[];
  rows: ReportRow[];
  /** The number of rows that exist, when `rows` can be truncated. */
  totalCount?: number;
  /** Says where to find the rows beyond `rows`. */
  truncationHint?: string;
}

function TableRow({
  row,
  headers,
  isStacked,
}: {
  row: ReportRow;
  headers: string[];
  isStacked: boolean;
}): ReactNode {
  const texts = row.cells.map((cell) => (typeof cell === 'number' ? formatNumber(cell) : cell));
  const figureTexts = headers.map((header, index) => `${header} ${texts[index]}`);
  const label = compact([row.title, row.subtitle, ...figureTexts]).join(', ');
  const content = (
    <Stack gap="xs" justify="center" style={styles.row}>
      <Row>
        <Row canWrap={isStacked} justify="end" isFlexible>
          <Stack gap="none" hasMinWidth={isStacked} style={styles.titleCell}>
            <Text variant="titleSmall">{row.title}</Text>
            {row.subtitle ? (
              <Text variant="bodySmall" color="muted">
                {row.subtitle}
              </Text>
            ) : null}
          </Stack>
          {texts.slice(0, isStacked ? 1 : undefined).map((text, index) => (
            <Text
              key={headers[index]}
              aria-label={row.onPress && figureTexts[index]}
              align="right"
              isTabular
              weight={index === 0 ? 'bold' : undefined}
              style={!isStacked && styles.cell}
            >
              {text}
            </Text>
          ))}
        </Row>
        <View style={styles.chevron}>
          {row.onPress && <Icon name="chevron-right" size={CHEVRON_SIZE} color="muted" />}
        </View>
      </Row>
      {isStacked && texts.length > 1 && (
        <Row canWrap style={styles.details}>
          {headers.slice(1).map((header, index) => (
            <Text key={header} variant="bodySmall" color="muted">
              {`${header} `}
              <Text variant="labelMedium" isTabular>
                {texts[index + 1]}
              </Text>
            </Text>
          ))}
        </Row>
      )}
    </Stack>
  );
  return row.onPress ? (
    <Touchable onPress={row.onPress}>{content}</Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}

export function ReportTable({
  title,
  headers: [titleHeader, ...headers],
  rows,
  totalCount = 0,
  truncationHint = 'The CSV file has them all.',
}: ReportTableProps): ReactNode {
  const isStacked = useIsCompact();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;

  const hasHiddenRows = visibleCount < rows.length;
  const isTruncated = !hasHiddenRows && totalCount > rows.length;
  return (
    <Section
      title={title}
      caption={
        isTruncated ? `The first ${formatPartOfWhole(rows.length, totalCount)}. ${truncationHint}` : undefined
      }
    >
      <Row aria-hidden style={styles.header}>
        <Text variant="labelMedium" color="muted" style={styles.titleCell}>
          {titleHeader}
        </Text>
        {headers.slice(0, isStacked ? 1 : undefined).map((header) => (
          <Text
            key={header}
            variant="labelMedium"
            color="muted"
            align="right"
            style={!isStacked && styles.cell}
          >
            {header}
          </Text>
        ))}
        <View style={styles.chevron} />
      </Row>
      {rows.slice(0, visibleCount).map((row) => (
        <TableRow key={row.key} row={row} headers={headers} isStacked={isStacked} />
      ))}
      {hasHiddenRows && (
        <Button
          variant="text"
          isCompact
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  titleCell: { flex: 2.5 },
  cell: { flex: 1 },
  chevron: { width: CHEVRON_SIZE },
  details: { columnGap: spacing.md, rowGap: 2 },
});
