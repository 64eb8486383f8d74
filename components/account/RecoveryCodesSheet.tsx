import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ActionBar, Button, Card, Row, Sheet, Stack, Text } from '@/components/core';
import { useCurrentUser } from '@/hooks/useSession';
import { saveFile } from '@/lib/files/fileActions';
import { showErrorToast } from '@/lib/showErrorToast';

export function RecoveryCodesSheet({ codes, onClose }: { codes: string[]; onClose: () => void }): ReactNode {
  const { username } = useCurrentUser();

  function saveCodes(): void {
    const bytes = new TextEncoder().encode(`Loadbay recovery codes for ${username}\n\n${codes.join('\n')}\n`);
    saveFile({ name: 'loadbay-recovery-codes.txt', contentType: 'text/plain', bytes }).catch(showErrorToast);
  }

  return (
    <Sheet
      isOpen
      title="Your recovery codes"
      onClose={onClose}
      footer={
        <ActionBar>
          <Button variant="secondary" icon="download" label="Save file" onPress={saveCodes} />
          <Button label="Done" onPress={onClose} />
        </ActionBar>
      }
    >
      <Text color="subtle">
        If you lose your phone, each of these signs you in once. Keep them somewhere else: they are shown only
        now.
      </Text>
      <Card aria-label="Recovery codes" isCompact>
        {chunk(codes, 2).map((rowCodes) => (
          <Row key={rowCodes[0]}>
            {rowCodes.map((code) => (
              <Stack key={code} isFlexible>
                <Text selectable isTabular weight="semiBold" align="center">
                  {code}
                </Text>
              </Stack>
            ))}
          </Row>
        ))}
      </Card>
    </Sheet>
  );
}
