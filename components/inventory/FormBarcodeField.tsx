import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import {
  FormTextField,
  IconButton,
  type FieldProps,
  useFormField,
  type FormFieldProps,
} from '@/components/core';
import { ScannerViewfinder, type ScanResult } from '@/components/scanner';
import type { Scan } from '@/domain/barcodes/scan';
import { extractProductCode } from '@/domain/inventory/productCodes';
import { useHardwareScanner } from '@/hooks/scanner/useHardwareScanner';

/** A text field that the camera or a hardware scanner can also fill. */
export function FormBarcodeField<Values extends FieldValues, Output>(
  props: FormFieldProps<FieldProps, Values, Output>,
): ReactNode {
  const { control, name, isDisabled } = props;
  const { onChange } = useFormField<string, Values, Output>({ control, name });
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function handleScan(scan: Scan): ScanResult {
    const code = extractProductCode(scan.text);
    onChange(code);
    setIsCameraOpen(false);
    return { outcome: 'match', message: code };
  }
  useHardwareScanner(handleScan, { isEnabled: !isDisabled });

  return (
    <>
      <FormTextField
        {...props}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        trailing={
          !isDisabled && (
            <IconButton
              icon={isCameraOpen ? 'videocam-off' : 'qr-code-scanner'}
              label={isCameraOpen ? 'Close camera' : 'Scan barcode'}
              onPress={() => setIsCameraOpen(!isCameraOpen)}
            />
          )
        }
      />
      {isCameraOpen && <ScannerViewfinder hint="Scan the product's barcode" onScan={handleScan} />}
    </>
  );
}
