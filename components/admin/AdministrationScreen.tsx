import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { EndSessionsSheet } from '@/components/account/PasswordSheets';
import { DetailRow, ListRow, QueryView, Section } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { useCompany } from '@/hooks/useCompany';
import { formatEnumLabel } from '@/lib/format';

import { CodeRequirementRow } from './CodeRequirementRow';
import { CompanySheet } from './CompanySheet';

const links = [
  { title: 'Staff', subtitle: 'Logins, roles and passwords', icon: 'badge', href: '/admin/users' },
  { title: 'Locations', subtitle: 'Warehouses and stores', icon: 'warehouse', href: '/admin/locations' },
  { title: 'Carriers', subtitle: 'Who takes your parcels', icon: 'local-shipping', href: '/admin/carriers' },
] as const;

export function AdministrationScreen(): ReactNode {
  const companyQuery = useCompany();
  const [isEditing, setIsEditing] = useState(false);
  const [isEndingSessions, setIsEndingSessions] = useState(false);
  return (
    <ScreenLayout title="Administration" backHref="/more">
      <Section>
        {links.map(({ href, ...rowProps }) => (
          <ListRow key={href} {...rowProps} onPress={() => router.push(href)} />
        ))}
      </Section>
      <QueryView query={companyQuery} sectionTitle="Company and security">
        {(company) => (
          <>
            <Section
              title="Company"
              action={{
                label: 'Edit',
                'aria-label': 'Edit company details',
                onPress: () => setIsEditing(true),
              }}
            >
              <DetailRow label="Name" value={company.name} />
              <DetailRow label="Time zone" value={formatEnumLabel(company.timeZone)} />
              <DetailRow label="Currency" value={company.currency} />
              <DetailRow label="Units" value={formatEnumLabel(company.unitSystem)} />
            </Section>
            <Section title="Security">
              <CodeRequirementRow isCodeRequired={company.isCodeRequired} />
              <ListRow
                title="Audit log"
                subtitle="Sign-ins, and who changed what"
                icon="history"
                onPress={() => router.push('/admin/audit-log')}
              />
              <ListRow
                title="Sign everyone out"
                subtitle="On every device but this one"
                icon="logout"
                onPress={() => setIsEndingSessions(true)}
              />
            </Section>
            {isEditing && <CompanySheet company={company} onClose={() => setIsEditing(false)} />}
          </>
        )}
      </QueryView>
      {isEndingSessions && <EndSessionsSheet scope="company" onClose={() => setIsEndingSessions(false)} />}
    </ScreenLayout>
  );
}
