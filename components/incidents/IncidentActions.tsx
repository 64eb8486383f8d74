import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, type ButtonProps } from '@/components/core';
import { formatImportedCount } from '@/components/imports/summaryText';
import { spacing } from '@/constants';
import { hasPermission } from '@/domain/auth/permissions';
import { canApplyCommand } from '@/domain/incidents/rejectedCommands';
import type { Incident, IncidentContent } from '@/domain/incidents/schemas';
import { SHIPPED_STATUSES } from '@/domain/orders/transitions';
import { useRecordPicks, useSplitShortOrder } from '@/hooks/picking/usePickLists';
import { useImportOrders } from '@/hooks/useImports';
import { useCloseIncident } from '@/hooks/useIncidents';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useCurrentUser, usePermission } from '@/hooks/useSession';
import { useApplyRejectedCommand } from '@/hooks/useSyncProblems';
import { getProblemMessage } from '@/lib/messages';
import { createPickEntry } from '@/lib/picking/pickScans';
import { showToast } from '@/lib/toast';

import { getResolutionLinks } from './incidentLinks';
import { isWriteBackFailure } from './incidentTexts';

function ActionButton(props: ButtonProps): ReactNode {
  const { isPhone } = useBreakpoints();
  return <Button variant="outlined" isCompact style={isPhone && styles.phoneButton} {...props} />;
}

/** Closes the incident in one tap, for a cause that is settled outside the app. */
function QuickCloseButton({ id, label, note }: { id: string; label: string; note: string }): ReactNode {
  const { submit, isPending } = useCloseIncident();
  return (
    <ActionButton
      label={label}
      isLoading={isPending}
      onPress={() => void submit({ params: { id }, body: { note } })}
    />
  );
}

function FetchOrdersButton(): ReactNode {
  const { submit, isPending } = useImportOrders();

  async function fetchOrders(): Promise<void> {
    const summary = await submit({});
    if (!summary) return;
    const [problem] = summary.errors;
    showToast({
      type: problem ? 'warning' : 'success',
      title: formatImportedCount(summary),
      message: problem && getProblemMessage(problem),
    });
  }

  return <ActionButton label="Fetch again" isLoading={isPending} onPress={() => void fetchOrders()} />;
}

function ApplyButton({ id }: { id: string }): ReactNode {
  const { submit, isPending } = useApplyRejectedCommand();
  async function handlePress(): Promise<void> {
    if (await submit({ params: { id } })) showToast({ title: 'Applied and saved' });
  }
  return (
    <ActionButton variant="primary" label="Apply" isLoading={isPending} onPress={() => void handlePress()} />
  );
}

function ShortPickButtons({
  content,
}: {
  content: Extract<IncidentContent, { type: 'short_pick' }>;
}): ReactNode {
  const { pickListId: id, pickListNumber: number, orderId, orderNumber } = content;
  const canPick = usePermission('warehouse.operate');
  const recordPicks = useRecordPicks({ id, number });
  const { submit, isPending } = useSplitShortOrder();

  async function splitOrder(): Promise<void> {
    if (await submit({ params: { id, orderId } }))
      showToast({ title: `${orderNumber} split`, message: 'The missing units are on a new order.' });
  }

  async function reopenShortPicks(): Promise<void> {
    const entries = content.lines.map(({ productId }) => createPickEntry({ orderId, productId }, 0, false));
    if (await recordPicks(entries)) showToast({ title: `${orderNumber} is to be picked again on ${number}` });
  }

  return (
    <>
      {content.canSplit && (
        <ActionButton label="Ship what was found" isLoading={isPending} onPress={() => void splitOrder()} />
      )}
      {canPick && <ActionButton label="Pick again" onPress={() => void reopenShortPicks()} />}
    </>
  );
}

export function IncidentActions({
  incident: { id, content },
  onClose,
}: {
  incident: Incident;
  onClose: () => void;
}): ReactNode {
  const { role } = useCurrentUser();
  const links = getResolutionLinks(content).filter((link) => hasPermission(role, link.permission));
  return (
    <Row canWrap>
      {content.type === 'rejected_command' && canApplyCommand(content) && <ApplyButton id={id} />}
      {content.type === 'flagged_checkin' && (
        <QuickCloseButton id={id} label="Accept" note="Check-in accepted" />
      )}
      {content.type === 'source_cancelled' && !SHIPPED_STATUSES.includes(content.orderStatus) && (
        <QuickCloseButton id={id} label="Unpacked" note="Unpacked and put back" />
      )}
      {content.type === 'import_failed' && !isWriteBackFailure(content) && <FetchOrdersButton />}
      {content.type === 'short_pick' && <ShortPickButtons content={content} />}
      {links.map(({ label, path }) => (
        <ActionButton key={label} label={label} onPress={() => router.push(path)} />
      ))}
      <ActionButton variant="secondary" label="Close with a note" onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({ phoneButton: { flexGrow: 1, paddingHorizontal: spacing.lg } });
