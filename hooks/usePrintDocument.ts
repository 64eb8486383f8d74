import type { BoundEndpoint } from '@/apis/client/types';
import { printingApi } from '@/apis/printing';
import type { printingEndpoints } from '@/domain/printing/endpoints';

import { useApiFile, type ApiFile } from './useApiFile';

type Endpoints = Omit<typeof printingEndpoints, 'renderBinLabels'>;

const endpoints: { [Name in keyof Endpoints]: BoundEndpoint<Endpoints[Name]> } = printingApi;

/** For A4 documents, which are always PDF. Labels have their hooks in `usePrintLabels.ts`. */
export function usePrintDocument<Name extends keyof Endpoints>(name: Name): ApiFile<Endpoints[Name]> {
  return useApiFile<Endpoints[Name]>(endpoints[name]);
}
