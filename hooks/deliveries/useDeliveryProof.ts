import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { deliveryApi } from '@/apis/deliveries';
import { buildEndpointUrl } from '@/domain/api/endpoint';
import { apiBaseUrl } from '@/lib/apiBaseUrl';
import { useSessionStore } from '@/store/session';

import { useApiFile, type ApiFile } from '../useApiFile';

export function useDeliveryProofFile(): ApiFile<typeof deliveryApi.getDeliveryProof> {
  return useApiFile(deliveryApi.getDeliveryProof);
}

export function useDeliveryPhotoSource(orderId: string): ImageSource {
  const token = useSessionStore((session) => session.token);
  return useMemo(
    () => ({
      uri: apiBaseUrl + buildEndpointUrl(deliveryApi.getDeliveryPhoto, { params: { id: orderId } }),
      headers: { authorization: `Bearer ${token}` },
    }),
    [orderId, token],
  );
}
