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
