import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Row,
  SplitView,
  StatusChip,
  Text,
} from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { useConnections } from '@/hooks/useConnections';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { formatElapsedTime } from '@/lib/format';

import { getConnectionHref, getConnectionStatus, typeAppearances } from './connectionAppearance';
import { ConnectionScreen } from './ConnectionScreen';

function openNewConnection(): void {
  router.push('/connection/new');
}

export function ConnectionsScreen(): ReactNode {
  const query = useConnections();
  const { selectedId, selectItem } = useSplitSelection(getConnectionHref);
  const list = (
    <ScreenLayout
      title="Connections"
      backHref="/more"
      isScrollable={false}
      actions={<IconButton icon="add" shortcut="create" label="New connection" onPress={openNewConnection} />}
    >
      <PagedList
        query={query}
        getItemKey={(connection) => connection.id}
        renderItem={(connection) => (
          <ListRow
            isCard
            icon={typeAppearances[connection.type].icon}
            title={connection.name}
            subtitle={typeAppearances[connection.type].label}
            isSelected={connection.id === selectedId}
            onPress={() => selectItem(connection.id)}
          >
            <Row gap="sm" justify="between">
              <StatusChip {...getConnectionStatus(connection)} />
              {connection.lastRunAt ? (
                <Text variant="bodySmall" color="muted">
                  {formatElapsedTime(connection.lastRunAt)}
                </Text>
              ) : null}
            </Row>
          </ListRow>
        )}
        empty={
          <EmptyState
            icon="cable"
            title="No connections yet"
            message="Bring in orders from WooCommerce, an order feed or marketplace exports."
            action={{ label: 'Add a connection', icon: 'add', onPress: openNewConnection }}
          />
        }
      />
    </ScreenLayout>
  );
  return (
    <SplitView
      list={list}
      detail={selectedId && <ConnectionScreen key={selectedId} id={selectedId} isPane />}
      placeholder={{
        icon: 'cable',
        title: 'No connection selected',
        message: "A connection's last import and settings appear here.",
      }}
    />
  );
}
