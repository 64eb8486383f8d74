import { sum } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { ChipRow, FilterChip, QueryView, StatTile } from '@/components/core';
import { coverBandSchema, type CoverBand } from '@/domain/reports/schemas';
import { useReport } from '@/hooks/useReports';
import { formatCount, formatDate, formatNumber } from '@/lib/format';

import { ReportChart } from '../chart/ReportChart';
import { useChartColors } from '../chart/useChartColors';
import { EmptyReport } from '../EmptyReport';
import { createProductRow } from '../productRows';
import { ReportContent } from '../ReportContent';
import { ReportTable } from '../ReportTable';
import { ReportTiles } from '../ReportTiles';
import type { ReportViewProps } from './ReportViewProps';

const bandLabels: Record<CoverBand, string> = {
  out_of_stock: 'Sold out',
  under_7_days: 'Under 7 days',
  under_30_days: '7 to 29 days',
  under_90_days: '30 to 89 days',
  from_90_days: '90 days or more',
  no_sales: 'No sales',
};

function formatCover(coverDays: number | null): string {
  if (coverDays === null) return bandLabels.no_sales;
  return formatCount(coverDays < 10 ? coverDays : Math.floor(coverDays), 'day');
}

export function StockCoverView({ filters }: ReportViewProps): ReactNode {
  const [selectedBand, setSelectedBand] = useState<CoverBand>();
  const query = useReport('getStockCoverReport', { query: filters });
  const bandQuery = useReport(
    'getStockCoverReport',
    selectedBand ? { query: { ...filters, band: selectedBand } } : null,
  );
  const colors = useChartColors();
  return (
    <ReportContent query={query}>
      {({ date, totals: { medianCoverDays, countsByBand } }) => {
        const productCount = sum(Object.values(countsByBand));
        if (productCount === 0) return <EmptyReport title="No stock or sales in this period" />;
        return (
          <>
            <ReportTiles>
              <StatTile
                label="Median"
                icon="hourglass-bottom"
                tone="info"
                value={formatCover(medianCoverDays)}
                caption={`On ${formatDate(date)}`}
              />
              <StatTile
                label="Sold out"
                icon="remove-shopping-cart"
                tone="danger"
                value={countsByBand.out_of_stock}
                caption={`Of ${formatCount(productCount, 'product')}`}
              />
              <StatTile
                label="Under 7 days"
                icon="trending-down"
                tone="warning"
                value={countsByBand.under_7_days}
                caption="Running out"
              />
              <StatTile
                label="No sales"
                icon="bedtime"
                tone="neutral"
                value={countsByBand.no_sales}
                caption="Not moving"
              />
            </ReportTiles>
            <ReportChart
              title="Products by cover"
              isHorizontal
              series={[{ label: 'Products', color: colors.blue }]}
              bars={coverBandSchema.options.map((band) => ({
                label: bandLabels[band],
                values: [countsByBand[band]],
              }))}
            />
            <ChipRow>
              {coverBandSchema.options
                .filter((band) => countsByBand[band] > 0 || band === selectedBand)
                .map((band) => (
                  <FilterChip
                    key={band}
                    label={bandLabels[band]}
                    isSelected={band === selectedBand}
                    onPress={() => setSelectedBand(band === selectedBand ? undefined : band)}
                  />
                ))}
            </ChipRow>
            <QueryView query={selectedBand ? bandQuery : query} sectionTitle="By product">
              {({ products }) => (
                <ReportTable
                  title="By product"
                  headers={['Product', 'Cover', 'On hand', 'Sold', 'Per day']}
                  totalCount={selectedBand ? countsByBand[selectedBand] : productCount}
                  rows={products.map((product) =>
                    createProductRow(product, [
                      formatCover(product.coverDays),
                      product.onHand,
                      product.qtySold,
                      formatNumber(product.qtySold / product.dayCount, 2),
                    ]),
                  )}
                />
              )}
            </QueryView>
          </>
        );
      }}
    </ReportContent>
  );
}
