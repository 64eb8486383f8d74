import type { Ref } from 'react';

export interface FlashLayerHandle {
  fadeFromOpacity: (initialOpacity: number) => void;
}

export interface FlashLayerProps {
  color: string;
  testID: string;
  ref: Ref<FlashLayerHandle>;
}
