import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SignOutRow } from '@/components/auth';
import { Avatar, Card, Icon, ListRow, Row, Section, Stack, Text, TileGrid } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { hasPermission } from '@/domain/auth/permissions';
import { useCompany } from '@/hooks/useCompany';
import { useLocation } from '@/hooks/useLocations';
import { useCurrentUser } from '@/hooks/useSession';
import { formatEnumLabel, joinDetails } from '@/lib/format';

import { menuSections } from './menuSections';

/** The window width at which four sections fit side by side. */
const MIN_COLUMN_LAYOUT_WIDTH = 1240;

function UserCard(): ReactNode {
  const user = useCurrentUser();
  const homeLocation = useLocation(user.homeLocationId);
  const companyName = useCompany().data?.name;
  return (
    <Card aria-label="Your account">
      <Row gap="lg">
        <Avatar name={user.name} size={56} />
        <Stack gap="xs" isFlexible>
          <Text variant="titleLarge">{user.name}</Text>
          <Text color="subtle">{joinDetails([formatEnumLabel(user.role), homeLocation?.name])}</Text>
          {companyName ? <Text color="muted">{companyName}</Text> : null}
        </Stack>
      </Row>
    </Card>
  );
}

export function MoreScreen(): ReactNode {
  const { role } = useCurrentUser();
  const sections = menuSections
    .map(({ title, entries }) => ({
      title,
      entries: entries.filter((entry) => hasPermission(role, entry.permission)),
    }))
    .filter(({ entries }) => entries.length > 0);
  const hasColumns = useWindowDimensions().width >= MIN_COLUMN_LAYOUT_WIDTH && sections.length > 1;

  return (
    <ScreenLayout title="More" width={hasColumns ? 'wide' : 'content'}>
      <UserCard />
      <TileGrid phoneColumnCount={1} columnCount={hasColumns ? sections.length : 1}>
        {sections.map((section) => (
          <Section key={section.title} title={section.title}>
            {section.entries.map(({ title, icon, href, Status }) => (
              <ListRow
                key={title}
                title={title}
                icon={icon}
                trailing={
                  <>
                    {Status && <Status />}
                    {!hasColumns && <Icon name="chevron-right" size={20} color="muted" />}
                  </>
                }
                onPress={() => router.push(href)}
              />
            ))}
          </Section>
        ))}
      </TileGrid>
      <Section>
        <SignOutRow />
      </Section>
    </ScreenLayout>
  );
}
