import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner, StatTile } from '@/components/core';
import { useReport } from '@/hooks/useReports';
import { formatCount, formatDate, formatNumber, formatPartOfWhole, formatPercent } from '@/lib/format';

import { ReportChart } from '../chart/ReportChart';
import { useChartColors } from '../chart/useChartColors';
import { EmptyReport } from '../EmptyReport';
import { formatShare } from '../formatting';
import { ReportContent } from '../ReportContent';
import { ReportTable } from '../ReportTable';
import { ReportTiles } from '../ReportTiles';
import type { ReportViewProps } from './ReportViewProps';

const CHARTED_SUPPLIER_COUNT = 8;

export function SupplierFillView({ filters }: ReportViewProps): ReactNode {
  const query = useReport('getSupplierFillReport', { query: filters });
  const colors = useChartColors();
  return (
    <ReportContent query={query}>
      {({ totals, suppliers, shortOrders }) => {
        const exclusions = compact([
          totals.notDueCount > 0 && `${formatCount(totals.notDueCount, 'order')} not yet due`,
          totals.cancelledCount > 0 &&
            `${formatCount(totals.cancelledCount, 'order')} closed early with nothing received`,
        ]);
        const exclusionBanner = exclusions.length > 0 && (
          <Banner tone="info" message={`Left out: ${exclusions.join(', and ')}.`} />
        );
        if (totals.orderCount === 0) {
          return (
            <>
              {exclusionBanner}
              <EmptyReport title="No purchase orders due in this period" />
            </>
          );
        }
        return (
          <>
            <ReportTiles>
              <StatTile
                label="Fill rate"
                icon="inventory"
                tone="info"
                value={formatShare(totals.qtyFilled, totals.qtyOrdered)}
                caption={`${formatPartOfWhole(totals.qtyFilled, totals.qtyOrdered)} units`}
              />
              <StatTile
                label="On time"
                icon="schedule"
                tone="warning"
                value={formatShare(totals.qtyOnTime, totals.qtyOrdered)}
                caption={formatCount(totals.qtyOnTime, 'unit')}
              />
              <StatTile
                label="On time in full"
                icon="check-circle"
                tone="success"
                value={formatShare(totals.onTimeInFullCount, totals.orderCount)}
                caption={`${formatNumber(totals.onTimeInFullCount)} of ${formatCount(totals.orderCount, 'order')}`}
              />
              <StatTile
                label="Units short"
                icon="error"
                tone="danger"
                value={totals.qtyOrdered - totals.qtyFilled}
                caption={`On ${formatCount(totals.shortOrderCount, 'order')}`}
              />
            </ReportTiles>
            {exclusionBanner}
            <ReportChart
              title={
                suppliers.length > CHARTED_SUPPLIER_COUNT
                  ? 'Fill rate of the largest suppliers'
                  : 'Fill rate by supplier'
              }
              isHorizontal
              series={[
                { label: 'On time', color: colors.green },
                { label: 'Late', color: colors.gold },
              ]}
              bars={suppliers
                .slice(0, CHARTED_SUPPLIER_COUNT)
                .map(({ supplier, qtyOrdered, qtyFilled, qtyOnTime }) => ({
                  label: supplier,
                  values: [qtyOnTime / qtyOrdered, qtyFilled / qtyOrdered - qtyOnTime / qtyOrdered],
                }))}
              formatValue={formatPercent}
              formatTick={formatPercent}
            />
            <ReportTable
              title="By supplier"
              headers={['Supplier', 'Fill rate', 'On time', 'Orders', 'Units']}
              totalCount={totals.supplierCount}
              rows={suppliers.map(({ supplier, orderCount, qtyOrdered, qtyFilled, qtyOnTime }) => ({
                key: supplier,
                title: supplier,
                cells: [
                  formatShare(qtyFilled, qtyOrdered),
                  formatShare(qtyOnTime, qtyOrdered),
                  orderCount,
                  qtyOrdered,
                ],
                onPress: () => router.push({ pathname: '/purchasing', params: { search: supplier } }),
              }))}
            />
            <ReportTable
              title="Short orders"
              headers={['Purchase order', 'Short', 'Ordered', 'Expected']}
              totalCount={totals.shortOrderCount}
              truncationHint="Choose fewer days to see the others."
              rows={shortOrders.map((order) => ({
                key: order.id,
                title: order.number,
                subtitle: order.supplier,
                cells: [order.qtyOrdered - order.qtyFilled, order.qtyOrdered, formatDate(order.expectedDate)],
                onPress: () => router.push(`/purchase-order/${order.id}`),
              }))}
            />
          </>
        );
      }}
    </ReportContent>
  );
}
