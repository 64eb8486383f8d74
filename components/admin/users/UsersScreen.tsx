import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import {
  ActionBar,
  Avatar,
  Button,
  getRecordKey,
  ListRow,
  NoMatchesState,
  PagedList,
  SearchBar,
  SplitView,
} from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import type { User } from '@/domain/users/schemas';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { useUsers } from '@/hooks/useUsers';
import { formatEnumLabel } from '@/lib/format';
import { setSearchParam } from '@/lib/navigation';

import { UserScreen } from './UserScreen';
import { UserSheet } from './UserSheet';

function getUserHref(id: string): string {
  return `/admin/user/${id}`;
}

export function UsersScreen(): ReactNode {
  const { search = '' } = useLocalSearchParams<{ search?: string }>();
  const { selectedId, selectItem } = useSplitSelection(getUserHref);
  const query = useUsers(search);
  const [isCreating, setIsCreating] = useState(false);
  const renderUser = useCallback(
    ({ id, name, username, role, active }: User) => (
      <ListRow
        isCard
        leading={<Avatar name={name} tone={active ? undefined : 'neutral'} />}
        title={name}
        subtitle={`${active ? formatEnumLabel(role) : 'Deactivated'} · ${username}`}
        isSelected={id === selectedId}
        onPress={() => selectItem(id)}
      />
    ),
    [selectedId, selectItem],
  );

  return (
    <SplitView
      list={
        <ScreenLayout
          title="Staff"
          backHref="/admin"
          isScrollable={false}
          toolbar={
            <SearchBar
              label="Search staff"
              placeholder="Name or username"
              value={search}
              onChange={setSearchParam}
            />
          }
          footer={
            <ActionBar>
              <Button
                label="Add a person"
                icon="person-add"
                shortcut="create"
                onPress={() => setIsCreating(true)}
              />
            </ActionBar>
          }
        >
          <PagedList
            query={query}
            getItemKey={getRecordKey}
            renderItem={renderUser}
            empty={
              <NoMatchesState
                title="Nobody matches"
                message="Try part of the name or username."
                onClearSearch={() => setSearchParam('')}
              />
            }
          />
          {isCreating && <UserSheet onClose={() => setIsCreating(false)} />}
        </ScreenLayout>
      }
      detail={selectedId ? <UserScreen key={selectedId} id={selectedId} isPane /> : null}
      placeholder={{
        icon: 'badge',
        title: 'No person selected',
        message: "A person's role, login and devices appear here.",
      }}
    />
  );
}
