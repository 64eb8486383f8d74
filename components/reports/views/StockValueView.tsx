import Big from 'big.js';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { Banner, StatTile } from '@/components/core';
import { countDays } from '@/domain/reports/periods';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useReport } from '@/hooks/useReports';
import { formatCount, formatDate } from '@/lib/format';

import { ReportChart } from '../chart/ReportChart';
import { useChartColors } from '../chart/useChartColors';
import { EmptyReport } from '../EmptyReport';
import { NO_VALUE } from '../formatting';
import { ReportContent } from '../ReportContent';
import { createProductRow } from '../productRows';
import { ReportTable } from '../ReportTable';
import { ReportTiles } from '../ReportTiles';
import type { ReportViewProps } from './ReportViewProps';

export function StockValueView({ filters }: ReportViewProps): ReactNode {
  const query = useReport('getStockValueReport', { query: filters });
  const colors = useChartColors();
  const formatAmount = useMoneyFormatter();
  const labelFormat = countDays(filters) > 366 ? 'D MMM ’YY' : 'D MMM';
  return (
    <ReportContent query={query}>
      {({ date, totals, trend, products }) => {
        const change = Big(totals.value).minus(totals.openingValue);
        if (products.length === 0 && change.eq(0))
          return <EmptyReport title={`No stock on ${formatDate(date)}`} />;
        return (
          <>
            <ReportTiles longestValue={formatAmount(totals.value)}>
              <StatTile
                label="Value"
                icon="account-balance-wallet"
                tone="success"
                value={formatAmount(totals.value)}
                caption={`On ${formatDate(date)}`}
              />
              <StatTile
                label="Change"
                icon={change.lt(0) ? 'trending-down' : 'trending-up'}
                tone="warning"
                value={`${change.gt(0) ? '+' : ''}${formatAmount(change.toFixed(2))}`}
                caption={`Since ${formatDate(filters.from)}`}
              />
              <StatTile
                label="Units"
                icon="inventory-2"
                tone="info"
                value={totals.onHand}
                caption={formatCount(totals.productCount, 'product')}
              />
              <StatTile
                label="In transit"
                icon="swap-horiz"
                tone="transit"
                value={formatAmount(totals.inTransitValue)}
                caption={formatCount(totals.inTransit, 'more unit')}
              />
            </ReportTiles>
            {totals.uncostedProductCount > 0 && (
              <Banner
                tone="warning"
                message={`The value leaves out ${formatCount(totals.uncostedProductCount, 'product')} with no cost, listed last.`}
              />
            )}
            {totals.negativeProductCount > 0 && (
              <Banner
                tone="warning"
                message={`Stock below zero lowers the value, for ${formatCount(totals.negativeProductCount, 'product')}.`}
              />
            )}
            <ReportChart
              title="Value over time"
              series={[{ label: 'Value', color: colors.blue }]}
              bars={trend.map((point) => ({
                label: dayjs(point.date).format(labelFormat),
                values: [Number(point.value)],
              }))}
              formatValue={(value) => formatAmount(value.toFixed(2))}
            />
            <ReportTable
              title="By product"
              headers={['Product', 'Value', 'On hand', 'Unit cost', 'In transit']}
              totalCount={totals.productCount}
              rows={products.map((product) =>
                createProductRow(product, [
                  product.value === null ? 'No cost' : formatAmount(product.value),
                  product.onHand,
                  product.unitCost === null ? NO_VALUE : formatAmount(product.unitCost),
                  product.inTransit,
                ]),
              )}
            />
          </>
        );
      }}
    </ReportContent>
  );
}
