import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Button, FormSheet, FormTextField, Stack, Text } from '@/components/core';
import { fixedColors } from '@/constants';
import { codeProofSchema, passwordProofSchema, type Enrollment } from '@/domain/auth/accountSchemas';
import { useConfirmEnrollment, useStartEnrollment } from '@/hooks/useAccount';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useZodForm } from '@/hooks/useZodForm';
import { openLink } from '@/lib/links';

import { CredentialFields } from './CredentialFields';
import { codeProps } from './fieldProps';
import { RecoveryCodesSheet } from './RecoveryCodesSheet';

const QR_CODE_WIDTH = 196;
const QUIET_ZONE_MODULES = 4;

interface StepProps<Result> {
  onComplete: (result: Result) => void;
  onClose: () => void;
}

function QrCode({ size, path }: Enrollment['qrCode']): ReactNode {
  const paddedSize = size + 2 * QUIET_ZONE_MODULES;
  return (
    <Stack role="img" aria-label="QR code for your authenticator app">
      <Svg width={QR_CODE_WIDTH} height={QR_CODE_WIDTH} viewBox={`0 0 ${paddedSize} ${paddedSize}`}>
        <Rect width={paddedSize} height={paddedSize} rx={3} fill={fixedColors.white} />
        <Path
          d={path}
          fill={fixedColors.ink}
          transform={`translate(${QUIET_ZONE_MODULES} ${QUIET_ZONE_MODULES})`}
        />
      </Svg>
    </Stack>
  );
}

function PasswordStep({ onComplete, onClose }: StepProps<Enrollment>): ReactNode {
  const startEnrollment = useStartEnrollment();
  const form = useZodForm(passwordProofSchema, { password: '' });
  const handleSubmit = form.handleSubmit(async (body) => {
    const enrollment = await startEnrollment.submit({ body }, { form });
    if (enrollment) onComplete(enrollment);
  });
  return (
    <FormSheet
      title="Set up a sign-in code"
      subtitle="First, confirm that it's you."
      control={form.control}
      submitLabel="Next"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <CredentialFields form={form} passwordName="password" onSubmit={handleSubmit} />
    </FormSheet>
  );
}

function CodeStep({
  enrollment,
  onComplete,
  onClose,
}: StepProps<string[]> & { enrollment: Enrollment }): ReactNode {
  const { isDesktop } = useBreakpoints();
  const confirmEnrollment = useConfirmEnrollment();
  const form = useZodForm(codeProofSchema, { code: '' });
  const handleSubmit = form.handleSubmit(async (body) => {
    const reply = await confirmEnrollment.submit({ body }, { form });
    if (reply) onComplete(reply.recoveryCodes);
  });
  return (
    <FormSheet
      title="Link your app"
      subtitle="Scan this in any authenticator app, or type the key."
      control={form.control}
      submitLabel="Turn on"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Stack gap="sm" align="center">
        <QrCode {...enrollment.qrCode} />
        <Text
          testID="authenticator-key"
          selectable
          isTabular
          weight="semiBold"
          align="center"
          style={styles.key}
        >
          {enrollment.secret.replace(/.{4}\B/g, '$& ')}
        </Text>
        {!isDesktop && (
          <Button
            variant="text"
            isCompact
            icon="open-in-new"
            label="Open the app on this phone"
            onPress={() => openLink(enrollment.uri)}
          />
        )}
      </Stack>
      <FormTextField
        control={form.control}
        name="code"
        {...codeProps}
        hint="The six digits that the app now shows."
        onSubmitEditing={() => void handleSubmit()}
      />
    </FormSheet>
  );
}

/** The password, QR code and recovery code steps of an enrollment. Mount it only while it is open. */
export function EnrollmentSheets({ onClose }: { onClose: () => void }): ReactNode {
  const [enrollment, setEnrollment] = useState<Enrollment | null>(null);
  const [recoveryCodes, setRecoveryCodes] = useState<string[] | null>(null);
  if (recoveryCodes) return <RecoveryCodesSheet codes={recoveryCodes} onClose={onClose} />;
  if (enrollment) return <CodeStep enrollment={enrollment} onComplete={setRecoveryCodes} onClose={onClose} />;
  return <PasswordStep onComplete={setEnrollment} onClose={onClose} />;
}

const styles = StyleSheet.create({ key: { maxWidth: QR_CODE_WIDTH } });
