import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ListRow, Section } from '@/components/core';
import { fixedColors, radius, spacing } from '@/constants';
import { getRefusedQty } from '@/domain/deliveries/rules';
import type { Stop, StopDetail } from '@/domain/deliveries/schemas';
import { parseSignature } from '@/domain/deliveries/signature';
import { createThemedStyles } from '@/hooks/useAppTheme';
import { useDeliveryPhotoSource, useDeliveryProofFile } from '@/hooks/deliveries/useDeliveryProof';
import { usePermission } from '@/hooks/useSession';
import { formatDateTime } from '@/lib/format';

import { formatCashDue } from '../formatting';
import { inkProps } from '../signature/SignaturePad';
import { CheckInRow } from './CheckInRow';
import { DeliveryPhoto } from './DeliveryPhoto';

export function SignatureImage({
  svgPath,
  recipientName,
}: Record<'svgPath' | 'recipientName', string>): ReactNode {
  const styles = useStyles();
  const drawing = useMemo(() => parseSignature(svgPath), [svgPath]);
  if (!drawing) return null;
  return (
    <View accessible role="img" aria-label={`Signature of ${recipientName}`} style={styles.signature}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
        <Path d={drawing.svgPath} {...inkProps} strokeWidth={2} vectorEffect="non-scaling-stroke" />
      </Svg>
    </View>
  );
}

function formatRefusedItems({ order, refusedLines }: Stop): string {
  return order.lines
    .map(({ productId, name }) => ({ name, qty: getRefusedQty(refusedLines, productId) }))
    .flatMap(({ name, qty }) => (qty > 0 ? `${qty} × ${name}` : []))
    .join('\n');
}

/** `stop` has no `signature` until the server has it. */
export function ProofSection({ stop }: { stop: Stop & Partial<StopDetail> }): ReactNode {
  const { orderId, signature, closedAt, closedByName, isClosedByManager } = stop;
  const canDownload = usePermission('orders.read') && Boolean(signature);
  const proofFile = useDeliveryProofFile();
  const photoSource = useDeliveryPhotoSource(orderId);
  const cashDue = formatCashDue(stop.order);
  const pdfAction = {
    label: 'Open PDF',
    'aria-label': 'Open PDF of the proof of delivery',
    isLoading: proofFile.isPending,
    onPress: () => proofFile.open({ params: { id: orderId } }),
  };

  return (
    <Section title="Proof of delivery" action={canDownload ? pdfAction : undefined}>
      <ListRow
        icon="draw"
        tone="success"
        title={`Signed by ${stop.recipientName}`}
        subtitle={closedAt && formatDateTime(closedAt)}
      >
        {signature && <SignatureImage {...signature} />}
      </ListRow>
      {isClosedByManager && (
        <ListRow
          icon="badge"
          title={`Completed by ${closedByName}`}
          subtitle={`A manager, in place of ${stop.driverName}`}
        />
      )}
      <CheckInRow stop={stop} />
      {cashDue !== null && <ListRow icon="payments" title="Cash on delivery" value={cashDue} />}
      {stop.refusedLines.length > 0 && (
        <ListRow
          icon="assignment-return"
          tone="warning"
          title="Refused at the door"
          subtitle={formatRefusedItems(stop)}
        />
      )}
      {stop.hasPhoto && (
        <ListRow icon="photo-camera" title="Photo taken">
          {canDownload && <DeliveryPhoto source={photoSource} />}
        </ListRow>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  signature: {
    height: 140,
    padding: spacing.md,
    borderRadius: radius.banner,
    borderWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: fixedColors.white,
  },
}));
