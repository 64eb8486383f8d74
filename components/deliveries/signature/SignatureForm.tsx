import { useCallback, useMemo, type ReactNode } from 'react';

import { ActionBar, Button, Row, Section, Stack, TextField } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { nameSchema } from '@/domain/common/schemas';
import { validateRefusedLines } from '@/domain/deliveries/rules';
import { MAX_SVG_PATH_LENGTH, parseSignature } from '@/domain/deliveries/signature';
import type { RouteStop } from '@/hooks/deliveries/useDeliveries';
import { useVisitCommands, type SignatureDraft } from '@/hooks/deliveries/useVisitCommands';
import { joinDetails } from '@/lib/format';
import { getProblemMessage } from '@/lib/messages';

import { getStopHref } from '../deliveryLinks';
import { CashDueRow } from '../stop/CashDueRow';
import { StopNotices } from '../stop/StopNotices';
import { PhotoRow } from './PhotoRow';
import { RefusedItemsRow } from './RefusedItemsRow';
import { SignaturePad } from './SignaturePad';

interface SignatureFormProps extends RouteStop {
  isSaving: boolean;
  onSubmit: (saveSignature: () => Promise<boolean>) => Promise<void>;
}

function getMissingInputHint(hasName: boolean, hasStroke: boolean): string | null {
  if (hasName) return hasStroke ? null : 'Ask the recipient to sign.';
  return hasStroke ? "Enter the recipient's name." : 'A name and a signature are needed.';
}

export function SignatureForm({ route, stop, isSaving, onSubmit }: SignatureFormProps): ReactNode {
  const { order } = stop;
  const { signatureDraft, saveSignature } = useVisitCommands(stop);
  const { value: draft, update: updateDraft } = signatureDraft;

  function changeDraft(changes: Partial<SignatureDraft>): void {
    updateDraft((value) => ({ ...value, ...changes }));
  }

  const appendStroke = useCallback(
    (strokePath: string) =>
      updateDraft((value) => {
        const svgPath = value.svgPath + strokePath;
        return svgPath.length > MAX_SVG_PATH_LENGTH ? value : { ...value, svgPath };
      }),
    [updateDraft],
  );

  const hasStroke = useMemo(() => parseSignature(draft.svgPath) !== null, [draft.svgPath]);
  const refusalViolation = validateRefusedLines(order.lines, draft.refusedLines);
  const hint = refusalViolation
    ? getProblemMessage(refusalViolation)
    : getMissingInputHint(draft.recipientName.trim() !== '', hasStroke);

  return (
    <ScreenLayout
      title="Signature"
      subtitle={joinDetails([`Stop ${stop.seq}`, order.number])}
      backHref={getStopHref(stop.id)}
      footer={
        <ActionBar hint={isSaving ? null : hint}>
          <Button
            label="Clear"
            variant="secondary"
            isDisabled={!draft.svgPath}
            onPress={() => changeDraft({ svgPath: '' })}
          />
          <Button
            label="Save"
            icon="check"
            isDisabled={hint !== null && !isSaving}
            isLoading={isSaving}
            onPress={() => void onSubmit(saveSignature)}
          />
        </ActionBar>
      }
    >
      <StopNotices route={route} stop={stop} />
      <CashDueRow order={order} />
      <Stack gap="xs">
        <TextField
          label="Recipient name"
          value={draft.recipientName}
          onChangeText={(recipientName) => changeDraft({ recipientName })}
          maxLength={nameSchema.maxLength ?? undefined}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Row>
          <Button
            label={`Use “${order.customerName}”`}
            icon="person"
            variant="text"
            isCompact
            onPress={() => changeDraft({ recipientName: order.customerName })}
          />
        </Row>
        <SignaturePad svgPath={draft.svgPath} onStrokeEnd={appendStroke} />
      </Stack>
      <Section>
        <RefusedItemsRow
          order={order}
          refusedLines={draft.refusedLines}
          onChange={(refusedLines) => changeDraft({ refusedLines })}
        />
        <PhotoRow photoId={draft.photoId} onChange={(photoId) => changeDraft({ photoId })} />
      </Section>
    </ScreenLayout>
  );
}
