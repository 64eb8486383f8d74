import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import {
  ActionBar,
  Banner,
  Button,
  EmptyState,
  FormDateField,
  QueryFallback,
  Text,
  VirtualList,
} from '@/components/core';
import { LocationField } from '@/components/locations';
import { ScreenLayout, UnsavedChangesGuard } from '@/components/shell';
import {
  getDefaultExpectedDate,
  groupBySupplier,
  LEAD_TIME_DAYS,
  SALES_PERIOD_DAYS,
  type SupplierGroup,
} from '@/domain/purchasing/reorder';
import { reorderSchema } from '@/domain/purchasing/requests';
import { useReorderPlan, type PlannedLine } from '@/hooks/purchasing/useReorderPlan';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useReorderProducts, useReorderSuggestions } from '@/hooks/usePurchaseOrders';
import { useZodForm } from '@/hooks/useZodForm';
import { formatCount, formatNumber } from '@/lib/format';
import { getErrorMessage } from '@/lib/messages';
import { showToast } from '@/lib/toast';

import { SuggestionRow } from './SuggestionRow';
import { SupplierHeading } from './SupplierHeading';
import { SupplierSheet } from './SupplierSheet';

const BACK_HREF = '/purchasing';

const formSchema = reorderSchema.pick({ expectedDate: true });

type ListEntry = SupplierGroup<PlannedLine> | PlannedLine;

function getEntryKey(entry: ListEntry): string {
  return 'lines' in entry ? `supplier:${entry.supplier ?? ''}` : entry.productId;
}

function getDisabledReason(selectedLines: readonly PlannedLine[]): string | null {
  const invalidLine = selectedLines.find((line) => Number.isNaN(line.qtyOrdered));
  if (invalidLine) return `Check the quantity of ${invalidLine.name}`;
  return selectedLines.length === 0 ? 'Select the products to order' : null;
}

export function ReorderScreen(): ReactNode {
  const { defaultLocationId } = useDefaultLocation();
  const { locationId = defaultLocationId ?? '' } = useLocalSearchParams<{ locationId?: string }>();
  const { query, isExpanded, expandQuery, retryExpansion } = useReorderSuggestions(locationId);
  const { groups, selectedLines, hasChanges, updateLines } = useReorderPlan(locationId, query.data?.items);
  const entries = useMemo(() => groups.flatMap((group): ListEntry[] => [group, ...group.lines]), [groups]);
  const [linesToAssign, setLinesToAssign] = useState<PlannedLine[] | null>(null);
  const reorderProducts = useReorderProducts();
  const form = useZodForm(formSchema, { expectedDate: getDefaultExpectedDate(useBusinessClock().today) });
  const { errors, isSubmitting, isSubmitSuccessful } = form.formState;
  const orderCount = groupBySupplier(selectedLines).length;
  const disabledReason = getDisabledReason(selectedLines);

  const handleSubmit = form.handleSubmit(async ({ expectedDate }) => {
    const lines = selectedLines.map(({ productId, supplier, qtyOrdered }) => ({
      productId,
      supplier,
      qtyOrdered,
    }));
    const reply = await reorderProducts.submit(
      { body: { locationId, expectedDate, lines } },
      { onError: (error) => form.setError('root', { message: getErrorMessage(error) }) },
    );
    if (!reply) return;
    showToast({
      title: `${formatCount(reply.items.length, 'purchase order')} created`,
      message: 'Open each one to send its PDF to the supplier.',
    });
    router.dismissTo(`${BACK_HREF}?view=all`);
  });

  function renderEntry(entry: ListEntry): ReactElement {
    const handlers = { onChange: updateLines, onChooseSupplier: setLinesToAssign };
    return 'lines' in entry ? (
      <SupplierHeading {...entry} {...handlers} />
    ) : (
      <SuggestionRow line={entry} {...handlers} />
    );
  }

  function renderEmptyState(): ReactElement {
    if (!locationId)
      return (
        <EmptyState icon="place" title="Choose a location" message="Each location has its own suggestions." />
      );
    if (!query.data) return <QueryFallback query={query} />;
    return (
      <EmptyState
        icon="task-alt"
        tone="success"
        title="Nothing to reorder"
        message="Everything here is in stock or already on its way."
        action={{
          label: 'New purchase order',
          variant: 'secondary',
          onPress: () => router.push('/purchase-order/new'),
        }}
      />
    );
  }

  const hasSuggestions = entries.length > 0;
  const unlistedCount = query.data ? query.data.totalCount - query.data.items.length : 0;
  return (
    <ScreenLayout
      title="Reorder"
      backHref={BACK_HREF}
      isScrollable={false}
      footer={
        hasSuggestions && (
          <ActionBar
            hint={disabledReason}
            errorMessage={errors.root?.message ?? (errors.expectedDate && 'Check the expected date')}
          >
            <Button
              label={
                orderCount > 0
                  ? `Create ${formatCount(orderCount, 'purchase order')}`
                  : 'Create purchase orders'
              }
              isDisabled={disabledReason !== null}
              isLoading={isSubmitting}
              onPress={() => void handleSubmit()}
            />
          </ActionBar>
        )
      }
    >
      <VirtualList
        items={entries}
        getItemKey={getEntryKey}
        renderItem={renderEntry}
        onRefresh={locationId ? () => query.refetch() : undefined}
        header={
          <>
            <LocationField value={locationId} onChange={(id) => router.setParams({ locationId: id })} />
            {hasSuggestions && (
              <FormDateField control={form.control} name="expectedDate" label="Expected date" />
            )}
            {retryExpansion && (
              <Banner
                tone="warning"
                message="Couldn't load more suggestions."
                action={{ label: 'Try again', onPress: retryExpansion }}
              />
            )}
            {unlistedCount > 0 && (
              <Banner
                message={`These are the most urgent. Order them to see the other ${formatNumber(unlistedCount)}.`}
                action={isExpanded ? undefined : { label: 'Show more', onPress: expandQuery }}
              />
            )}
          </>
        }
        footer={
          hasSuggestions && (
            <Text variant="bodySmall" color="muted">
              {`Quantities cover backorders, ${LEAD_TIME_DAYS} days of sales until delivery, and ${SALES_PERIOD_DAYS} more above the reorder point, less what is already incoming.`}
            </Text>
          )
        }
        empty={renderEmptyState()}
      />
      {linesToAssign && (
        <SupplierSheet
          onChoose={(supplier) => updateLines(linesToAssign, { supplier, isSelected: true })}
          onClose={() => setLinesToAssign(null)}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={hasChanges && !isSubmitting && !isSubmitSuccessful} />
    </ScreenLayout>
  );
}
