import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/core';
import { cleanScanText } from '@/domain/barcodes/scan';
import type { HandledScan } from '@/hooks/scanner/useScanQueue';

const TONES_BY_OUTCOME = { match: 'success', duplicate: 'warning', mismatch: 'danger' } as const;
const MAX_SHOWN_CODE_LENGTH = 100;

/** A mismatch also shows the code, so that a typing error or a neighbouring barcode is recognisable. */
function getBannerTexts({ outcome, title, message, scan }: HandledScan): { title?: string; message: string } {
  const code = cleanScanText(scan.text);
  const isCodeShown =
    outcome === 'mismatch' && code.length <= MAX_SHOWN_CODE_LENGTH && !message.includes(code);
  return isCodeShown ? { title: message, message: code } : { title, message };
}

/** Shows `hint` until a scan is handled after mounting. */
export function ScanResultBanner({
  lastScan,
  hint,
}: {
  lastScan: HandledScan | null;
  hint: string;
}): ReactNode {
  const [initialScan] = useState(lastScan);
  return (
    <View aria-live="polite" testID="scan-result">
      {lastScan && lastScan !== initialScan ? (
        // The key replaces the element, so that a repeated message is announced again.
        <Banner
          key={lastScan.sequenceNo}
          tone={TONES_BY_OUTCOME[lastScan.outcome]}
          action={lastScan.action}
          isTitleLarge={lastScan.isTitleLarge}
          {...getBannerTexts(lastScan)}
        />
      ) : (
        <Banner tone="neutral" icon="qr-code-scanner" message={hint} />
      )}
    </View>
  );
}
