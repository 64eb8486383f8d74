import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ListRow, ProgressBar, Section, Sheet, Stack, Text } from '@/components/core';
import { LocationSheet } from '@/components/locations';
import type { IconName } from '@/constants';
import type { SetupProgress } from '@/domain/company/schemas';
import { useCompany, useSetupProgress, useUpdateCompany } from '@/hooks/useCompany';
import { usePermission } from '@/hooks/useSession';

import { CompanySheet } from './CompanySheet';
import { UserSheet } from './users/UserSheet';

interface SetupStep {
  key: keyof SetupProgress;
  title: string;
  subtitle: string;
  icon: IconName;
  prerequisites?: (keyof SetupProgress)[];
  /** The ways to complete a step that has no form of its own. */
  links?: { title: string; icon: IconName; href: string }[];
}

const steps: SetupStep[] = [
  {
    key: 'hasCompanyDetails',
    title: 'Company details',
    subtitle: 'Name, time zone, currency and units',
    icon: 'business',
  },
  { key: 'hasLocation', title: 'First location', subtitle: 'Where you keep your stock', icon: 'warehouse' },
  { key: 'hasStaff', title: 'Staff', subtitle: 'A login for each person', icon: 'badge' },
  {
    key: 'hasProducts',
    title: 'Products',
    subtitle: 'From a spreadsheet, or one by one',
    icon: 'inventory-2',
    prerequisites: ['hasCompanyDetails', 'hasLocation'],
    links: [
      { title: 'Import a spreadsheet', icon: 'upload-file', href: '/import?kind=products' },
      { title: 'Enter a product', icon: 'add', href: '/product/new' },
    ],
  },
  {
    key: 'hasStock',
    title: 'Opening stock',
    subtitle: 'What is on the shelves now',
    icon: 'fact-check',
    prerequisites: ['hasLocation', 'hasProducts'],
    links: [
      { title: 'Import a spreadsheet', icon: 'upload-file', href: '/import?kind=stock' },
      { title: 'Count the shelves', icon: 'qr-code-scanner', href: '/stock/count' },
    ],
  },
  {
    key: 'hasSalesChannel',
    title: 'Sales channel',
    subtitle: 'A shop, a marketplace or the phone',
    icon: 'storefront',
    prerequisites: ['hasCompanyDetails', 'hasLocation'],
    links: [
      { title: 'Connect a shop or marketplace', icon: 'cable', href: '/connection/new' },
      { title: 'Enter an order by hand', icon: 'edit-note', href: '/order/new' },
    ],
  },
];

/** The manager's first-run steps. It renders nothing once they are complete or hidden. */
export function SetupChecklist(): ReactNode {
  const company = useCompany().data;
  const isVisible = usePermission('company.manage') && company?.isChecklistHidden === false;
  const progress = useSetupProgress(isVisible).data;
  const updateCompany = useUpdateCompany();
  const [openStep, setOpenStep] = useState<SetupStep | null>(null);
  if (!isVisible || !progress) return null;
  const doneCount = steps.filter(({ key }) => progress[key]).length;
  if (doneCount === steps.length && !openStep) return null;
  const canHide = progress.hasCompanyDetails && progress.hasLocation;

  function closeStep(): void {
    setOpenStep(null);
  }

  function openLink(href: string): void {
    closeStep();
    router.push(href);
  }

  function hideChecklist(): void {
    void updateCompany.submit({ body: { isChecklistHidden: true } });
  }

  return (
    <>
      <Section
        title="Set up your company"
        action={
          canHide ? { label: 'Hide', 'aria-label': 'Hide the checklist', onPress: hideChecklist } : undefined
        }
      >
        <Stack gap="sm" padding="lg">
          <Text color="subtle">{`${doneCount} of ${steps.length} steps done`}</Text>
          <ProgressBar label="Set-up progress" value={doneCount} max={steps.length} />
        </Stack>
        {steps.map((step) => {
          const { key, title, subtitle, icon, prerequisites } = step;
          if (progress[key])
            return (
              <ListRow
                key={key}
                title={title}
                icon="check"
                tone="success"
                trailing={<Text color="success">Done</Text>}
              />
            );
          const missingStep = steps.find(
            (other) => prerequisites?.includes(other.key) && !progress[other.key],
          );
          return (
            <ListRow
              key={key}
              title={title}
              subtitle={missingStep ? `After “${missingStep.title}”` : subtitle}
              icon={icon}
              tone={missingStep && 'neutral'}
              onPress={missingStep ? undefined : () => setOpenStep(step)}
            />
          );
        })}
      </Section>
      {openStep?.key === 'hasCompanyDetails' && <CompanySheet company={company} onClose={closeStep} />}
      {openStep?.key === 'hasLocation' && <LocationSheet onClose={closeStep} />}
      {openStep?.key === 'hasStaff' && (
        <UserSheet onCreated={() => router.push('/admin/users')} onClose={closeStep} />
      )}
      {openStep?.links && (
        <Sheet isOpen isFullBleed title={openStep.title} onClose={closeStep}>
          {openStep.links.map(({ href, ...rowProps }) => (
            <ListRow key={href} {...rowProps} onPress={() => openLink(href)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
