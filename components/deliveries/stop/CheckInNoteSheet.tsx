import { openSettings } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { ActionBar, Banner, Button, Checkbox, ChoiceChips, Sheet, TextField } from '@/components/core';
import {
  evaluateCheckIn,
  getSavableFix,
  MAX_CHECK_IN_DISTANCE_M,
  validateCheckIn,
  type CheckInResult,
} from '@/domain/deliveries/checkIn';
import type { CheckIn } from '@/domain/deliveries/requests';
import type { CheckInFlag, Stop } from '@/domain/deliveries/schemas';
import type { UnconfirmedCheckIn } from '@/hooks/deliveries/useCheckIn';
import { usePermission } from '@/hooks/useSession';
import { getProblemMessage } from '@/lib/messages';
import { showErrorToast } from '@/lib/showErrorToast';

import { useDistanceFormatter, type DistanceFormatter } from '../formatting';

const MANAGER_SUGGESTION = "Driver's phone isn't working";

const suggestionsByFlag: Record<CheckInFlag, string[]> = {
  distance_exceeded: ["Couldn't park closer", 'Map pin is wrong', 'Met the customer here'],
  no_gps: ["I'm at the address", "GPS isn't working"],
  low_accuracy: ["I'm at the address", 'Indoors or underground'],
  no_coordinates: ["I'm at the address"],
};

interface CheckInNoteSheetProps {
  stop: Stop;
  attempt: UnconfirmedCheckIn;
  onSave: (checkIn: CheckIn) => Promise<void>;
  onRetry: () => void;
  onClose: () => void;
}

function explainFlag(
  { flag, distanceM, checkInAccuracyM }: CheckInResult,
  isPermissionDenied: boolean,
  formatLength: DistanceFormatter,
): { title: string; message: string } {
  switch (flag) {
    case 'no_gps':
      return {
        title: 'No GPS',
        message: isPermissionDenied
          ? "Loadbay isn't allowed to use your location."
          : "Your position couldn't be found. Check that location is switched on.",
      };
    case 'no_coordinates':
      return { title: "This address isn't on the map", message: "Your position can't be compared with it." };
    case 'low_accuracy':
      return {
        title: 'Weak GPS signal',
        message: `Your position is only accurate to ${formatLength(checkInAccuracyM ?? 0)}.`,
      };
    default:
      return {
        title: `You're ${formatLength(distanceM ?? 0)} from the stop`,
        message: `A check-in is confirmed within ${formatLength(MAX_CHECK_IN_DISTANCE_M)}.`,
      };
  }
}

export function CheckInNoteSheet({
  stop,
  attempt,
  onSave,
  onRetry,
  onClose,
}: CheckInNoteSheetProps): ReactNode {
  const formatLength = useDistanceFormatter();
  const isManager = usePermission('routes.plan');
  const [note, setNote] = useState('');
  const [isAtAddress, setIsAtAddress] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const checkIn = { ...attempt.checkIn, note: note.trim(), isAtAddress };
  const result = evaluateCheckIn(stop, checkIn);
  const violation = validateCheckIn(result);
  const suggestions = [
    ...(isManager ? [MANAGER_SUGGESTION] : []),
    ...(result.flag ? suggestionsByFlag[result.flag] : []),
  ];
  const canOpenSettings = attempt.isPermissionDenied && Platform.OS !== 'web';

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (!violation) void onSave(checkIn);
  }

  return (
    <Sheet
      isOpen
      title="Check in with a note"
      subtitle="The check-in will be flagged for review"
      hasUnsavedChanges={note !== '' && !suggestions.includes(note)}
      onClose={onClose}
      footer={
        <ActionBar>
          {result.flag !== 'no_coordinates' && (
            <Button label="Retry GPS" variant="secondary" onPress={onRetry} />
          )}
          <Button label="Save check-in" onPress={handleSubmit} />
        </ActionBar>
      }
    >
      <Banner
        tone="warning"
        icon={result.flag === 'no_gps' ? 'gps-off' : 'gps-not-fixed'}
        {...explainFlag(result, attempt.isPermissionDenied, formatLength)}
        action={
          canOpenSettings
            ? { label: 'Open settings', onPress: () => void openSettings().catch(showErrorToast) }
            : undefined
        }
      />
      <ChoiceChips
        label="Suggested notes"
        isLabelHidden
        options={suggestions.map((text) => ({ value: text, label: text }))}
        value={note}
        onChange={setNote}
      />
      <TextField
        label="Note"
        value={note}
        onChangeText={setNote}
        onSubmitEditing={handleSubmit}
        errorMessage={isSubmitted && violation ? getProblemMessage(violation) : undefined}
      />
      {getSavableFix(stop, checkIn) && (
        <Checkbox
          label="Save where I am as this address's pin"
          isChecked={isAtAddress}
          onChange={setIsAtAddress}
        />
      )}
    </Sheet>
  );
}
