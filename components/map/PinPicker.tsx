import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar, Button, Sheet, Stack, TextField } from '@/components/core';
import { sizes, spacing } from '@/constants';
import type { DeliveryRoute, Stop } from '@/domain/deliveries/schemas';
import { formatCoordinates, parseCoordinates } from '@/domain/planning/coordinates';
import type { Position } from '@/domain/planning/travel';
import { useMapTileUrl } from '@/hooks/planning/useMapTileUrl';
import { useAppTheme } from '@/hooks/useAppTheme';

import { isMapAvailable } from './availability';
import { MapPanel } from './MapPanel';
import { createDepotMarker, createStopMarkers } from './markers';

interface PinPickerProps {
  address: string;
  initialPosition: Position | null;
  /** Shown for orientation. */
  depot?: DeliveryRoute['location'];
  otherStops?: readonly Stop[];
  /** Says what saving does. */
  hint?: string;
  isSaving?: boolean;
  errorMessage?: string | null;
  onSave: (position: Position) => void;
  onClose: () => void;
}

/** Takes a position from a tap on the map or from pasted coordinates. Mount it only while it is open. */
export function PinPicker({
  address,
  initialPosition,
  depot,
  otherStops = [],
  hint,
  isSaving,
  errorMessage,
  onSave,
  onClose,
}: PinPickerProps): ReactNode {
  const theme = useAppTheme();
  // Without tiles, only the other markers show where the pin is.
  const hasTiles = useMapTileUrl() !== null;
  const initialText = initialPosition ? formatCoordinates(initialPosition) : '';
  const [text, setText] = useState(initialText);
  const [framedText, setFramedText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const position = parseCoordinates(text);

  const markers = [
    ...(depot ? [createDepotMarker(depot, theme)] : []),
    ...createStopMarkers(otherStops, theme),
  ];
  if (position)
    markers.push({
      id: 'pin',
      position,
      label: 'Pin',
      icon: 'place',
      color: theme.colors.secondary,
      isSelected: true,
    });

  function handleChangeText(typedText: string): void {
    setText(typedText);
    if (parseCoordinates(typedText)) setFramedText(typedText);
  }

  function handleSave(): void {
    setIsSubmitted(true);
    if (position) onSave(position);
  }

  return (
    <Sheet
      isOpen
      isScrollable={false}
      title={initialPosition ? 'Correct the pin' : 'Set the pin'}
      subtitle={address}
      hasUnsavedChanges={text !== initialText}
      onClose={onClose}
      toolbar={
        <TextField
          label="Coordinates"
          isLabelHidden
          icon="place"
          placeholder={isMapAvailable() ? 'Tap the map, or paste coordinates' : 'Latitude, longitude'}
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          value={text}
          onChangeText={handleChangeText}
          onSubmitEditing={handleSave}
          errorMessage={
            isSubmitted && !position ? 'Enter latitude and longitude, like 51.4545, -2.5879.' : undefined
          }
        />
      }
      footer={
        <ActionBar hint={hint} errorMessage={errorMessage}>
          <Button label="Save pin" isLoading={isSaving} onPress={handleSave} />
        </ActionBar>
      }
    >
      <Stack isFlexible style={styles.map}>
        <MapPanel
          label="Pin map"
          markers={markers}
          lines={[]}
          framedPositions={position && hasTiles ? [position] : markers.map((marker) => marker.position)}
          frameKey={framedText}
          onPressMap={(pressedPosition) => setText(formatCoordinates(pressedPosition))}
        />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
