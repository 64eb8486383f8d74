import { useState, type ReactNode } from 'react';

import { SessionsSection } from '@/components/account/SessionsSection';
import { Banner, DetailRow, QueryView, Section } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { useLocation } from '@/hooks/useLocations';
import { useUser, useUserSecurity } from '@/hooks/useUsers';
import { formatEnumLabel } from '@/lib/format';

import { UserAccessSection } from './UserAccessSection';
import { UserSheet } from './UserSheet';

export function UserScreen({ id, isPane }: { id: string; isPane?: boolean }): ReactNode {
  const userQuery = useUser(id);
  const securityQuery = useUserSecurity(id);
  const homeLocation = useLocation(userQuery.data?.homeLocationId ?? null);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <ScreenLayout title={userQuery.data?.name ?? 'Person'} backHref="/admin/users" isPane={isPane}>
      <QueryView query={userQuery}>
        {(user) => (
          <>
            {!user.active && (
              <Banner
                tone="warning"
                icon="block"
                title="Deactivated"
                message="They can't sign in. Their past work keeps their name."
              />
            )}
            <Section
              title="Details"
              action={{ label: 'Edit', 'aria-label': 'Edit details', onPress: () => setIsEditing(true) }}
            >
              <DetailRow label="Username" value={user.username} />
              <DetailRow label="Role" value={formatEnumLabel(user.role)} />
              <DetailRow label="Home location" value={homeLocation?.name} />
              <DetailRow
                label="Sign-in code"
                value={securityQuery.data && (securityQuery.data.hasAuthenticator ? 'On' : 'Not set up')}
              />
            </Section>
            <QueryView query={securityQuery} sectionTitle="Access">
              {(security) => (
                <>
                  <UserAccessSection user={user} security={security} />
                  {security.sessions.length > 0 && <SessionsSection sessions={security.sessions} />}
                </>
              )}
            </QueryView>
            {isEditing && <UserSheet user={user} onClose={() => setIsEditing(false)} />}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
