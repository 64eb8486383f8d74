import type { ReactNode } from 'react';

import { EmptyState } from '@/components/core';
import type { Permission } from '@/domain/auth/permissions';
import { useOpenTab } from '@/hooks/useOpenTab';
import { usePermission } from '@/hooks/useSession';

import { ScreenLayout } from './ScreenLayout';

interface RequirePermissionProps {
  permission: Permission;
  children: ReactNode;
}

function NoAccessScreen(): ReactNode {
  const openTab = useOpenTab();
  return (
    <ScreenLayout title="No access">
      <EmptyState
        icon="lock"
        title="Your role can't open this"
        message="Ask a manager if you need it for your work."
        action={{ label: 'Go to Dashboard', onPress: () => openTab('/') }}
      />
    </ScreenLayout>
  );
}

/** Wraps a route's screen, so that neither it nor its queries mount for a role without `permission`. */
export function RequirePermission({ permission, children }: RequirePermissionProps): ReactNode {
  return usePermission(permission) ? children : <NoAccessScreen />;
}
