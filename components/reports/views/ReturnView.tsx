import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { StatTile } from '@/components/core';
import { useReport } from '@/hooks/useReports';
import { formatCount, formatNumber } from '@/lib/format';

import { ReportChart } from '../chart/ReportChart';
import { useChartColors } from '../chart/useChartColors';
import { EmptyReport } from '../EmptyReport';
import { formatShare } from '../formatting';
import { createProductRow } from '../productRows';
import { ReportContent } from '../ReportContent';
import { ReportTable } from '../ReportTable';
import { ReportTiles } from '../ReportTiles';
import type { ReportViewProps } from './ReportViewProps';

function rankReasons(qtyByReason: Record<string, number>): [reason: string, qty: number][] {
  const entries = Object.entries(qtyByReason).filter(([, qty]) => qty > 0);
  return sortBy(entries, [([, qty]): number => -qty]);
}

export function ReturnView({ filters }: ReportViewProps): ReactNode {
  const query = useReport('getReturnReport', { query: filters });
  const colors = useChartColors();
  return (
    <ReportContent query={query}>
      {({ totals, products }) => {
        if (totals.returnCount === 0) return <EmptyReport title="No returns in this period" />;
        const reasons = rankReasons(totals.qtyByReason);
        return (
          <>
            <ReportTiles>
              <StatTile label="Returns" icon="assignment-return" tone="info" value={totals.returnCount} />
              <StatTile
                label="Units"
                icon="inventory-2"
                tone="neutral"
                value={totals.qtyReturned}
                caption={formatCount(totals.productCount, 'product')}
              />
              <StatTile
                label="Rate"
                icon="percent"
                tone="warning"
                value={formatShare(totals.qtyReturned, totals.qtySold)}
                caption={`Of ${formatNumber(totals.qtySold)} sold`}
              />
              <StatTile
                label="Damaged"
                icon="broken-image"
                tone="danger"
                value={totals.qtyDamaged}
                caption={`${formatShare(totals.qtyDamaged, totals.qtyReturned)} of units`}
              />
            </ReportTiles>
            <ReportChart
              title="Units by reason"
              isHorizontal
              series={[{ label: 'Units', color: colors.blue }]}
              bars={reasons.map(([reason, qty]) => ({ label: reason, values: [qty] }))}
            />
            <ReportTable
              title="By product"
              headers={['Product', 'Returned', 'Damaged', 'Sold', 'Rate']}
              totalCount={totals.productCount}
              rows={products.map(({ qtyReturned, qtyDamaged, qtySold, qtyByReason, ...product }) => ({
                ...createProductRow(product, [
                  qtyReturned,
                  qtyDamaged,
                  qtySold,
                  formatShare(qtyReturned, qtySold),
                ]),
                subtitle: [
                  product.sku,
                  ...rankReasons(qtyByReason).map(([reason, qty]) => `${reason} ${formatNumber(qty)}`),
                ].join(' · '),
              }))}
            />
            <ReportTable
              title="By reason"
              headers={['Reason', 'Units', 'Share']}
              rows={reasons.map(([reason, qty]) => ({
                key: reason,
                title: reason,
                cells: [qty, formatShare(qty, totals.qtyReturned)],
              }))}
            />
          </>
        );
      }}
    </ReportContent>
  );
}
