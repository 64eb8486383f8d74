import { type LabelFormat, ZPL_CONTENT_TYPE } from '@/domain/printing/schemas';
import type { ServerContext } from '@/server/context';
import type { FileReply } from '@/server/http/route';
import type { BusinessDocument } from '@/server/printing/documents/types';

export async function renderDocumentFile(
  { adapters }: ServerContext,
  baseName: string,
  documents: BusinessDocument[],
): Promise<FileReply> {
  return {
    fileName: `${baseName}.pdf`,
    body: await adapters.workerPool.runTask('renderBusinessDocuments', { documents }),
  };
}

export function describeLabelFile(
  baseName: string,
  format: LabelFormat,
): { fileName: string; contentType: string } {
  return format === 'pdf'
    ? { fileName: `${baseName}.pdf`, contentType: 'application/pdf' }
    : { fileName: `${baseName}.zpl`, contentType: ZPL_CONTENT_TYPE };
}
