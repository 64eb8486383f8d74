import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import {
  EmptyState,
  ListRow,
  NoMatchesState,
  PagedList,
  SearchBar,
  SegmentedControl,
  Text,
} from '@/components/core';
import { getOrderHref } from '@/components/orders/orderLinks';
import { ScreenLayout } from '@/components/shell';
import { sourceOutcomeSchema, type SourceOrderRecord } from '@/domain/imports/connections';
import { useConnection, useSourceOrders } from '@/hooks/useConnections';
import { createEnumOptions, formatDateTime, joinDetails } from '@/lib/format';
import { getProblemMessage } from '@/lib/messages';
import { setSearchParam } from '@/lib/navigation';

import { formatSkipReason } from '../summaryText';
import { getConnectionHref } from './connectionAppearance';

const outcomeOptions = createEnumOptions(sourceOutcomeSchema.options);

function renderSourceOrder({
  sourceNumber,
  orderId,
  skipReason,
  problem,
  writeBackProblem,
  updatedAt,
}: SourceOrderRecord): ReactElement {
  const failure = problem
    ? getProblemMessage(problem)
    : writeBackProblem && `Not sent back yet. ${getProblemMessage(writeBackProblem)}`;
  return (
    <ListRow
      isCard
      title={sourceNumber}
      subtitle={joinDetails([skipReason && formatSkipReason(skipReason), formatDateTime(updatedAt)])}
      onPress={orderId ? () => router.push(getOrderHref(orderId)) : undefined}
    >
      {failure ? <Text color="danger">{failure}</Text> : null}
    </ListRow>
  );
}

export function SourceOrdersScreen({ id }: { id: string }): ReactNode {
  const { search = '', ...params } = useLocalSearchParams<{ outcome?: string; search?: string }>();
  const outcome = sourceOutcomeSchema.catch('imported').parse(params.outcome);
  const connection = useConnection(id).data;
  const query = useSourceOrders(id, { outcome, search });
  return (
    <ScreenLayout
      title="Order log"
      subtitle={connection?.name}
      backHref={getConnectionHref(id)}
      isScrollable={false}
      toolbar={
        <>
          <SegmentedControl
            label="Outcome"
            options={outcomeOptions}
            value={outcome}
            onChange={(value) => router.setParams({ outcome: value })}
          />
          <SearchBar
            label="Search the log"
            placeholder="The shop's order number"
            value={search}
            onChange={setSearchParam}
          />
        </>
      }
    >
      <PagedList
        isFocusable
        query={query}
        getItemKey={(order) => order.sourceId}
        renderItem={renderSourceOrder}
        empty={
          search ? (
            <NoMatchesState
              title="No matching orders"
              message="Check the number, or look under the other two tabs."
              onClearSearch={() => setSearchParam('')}
            />
          ) : (
            <EmptyState
              icon="fact-check"
              title={`No ${outcome} orders`}
              message="Orders are listed here after each import."
            />
          )
        }
      />
    </ScreenLayout>
  );
}
