import { eq } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';
import { v7 as createId } from 'uuid';

import { buildEndpointUrl } from '@/domain/api/endpoint';
import { inventoryEndpoints } from '@/domain/inventory/endpoints';
import type { Product } from '@/domain/inventory/schemas';
import type { Database } from '@/server/db/pool';
import type { Transaction } from '@/server/db/transaction';
import { ProblemError, requireRecord } from '@/server/http/problems';
import type { FileReply } from '@/server/http/route';

import { lockProduct, saveProduct } from './lockedProducts';
import { getProduct } from './queries';
import { productImages } from './tables';

/** The raster formats that every supported browser and phone decodes. */
const CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

async function detectContentType(content: Uint8Array): Promise<string> {
  const contentType = (await fileTypeFromBuffer(content))?.mime ?? 'unknown';
  if (CONTENT_TYPES.includes(contentType)) return contentType;
  const detail = `file has type ${contentType}, expected one of ${CONTENT_TYPES.join(', ')}`;
  throw new ProblemError({
    code: 'unsupported_image',
    detail,
    errors: [{ field: 'file', code: 'unsupported_image', detail }],
  });
}

/** Null `content` deletes the photo. */
export async function setProductImage(
  tx: Transaction,
  productId: string,
  content: Uint8Array | null,
): Promise<Product> {
  await lockProduct(tx, productId);
  const image = content && {
    id: createId(),
    productId,
    content,
    contentType: await detectContentType(content),
  };
  await tx.db.delete(productImages).where(eq(productImages.productId, productId));
  if (image) await tx.db.insert(productImages).values(image);
  await saveProduct(tx, productId, {
    imageUrl: image && buildEndpointUrl(inventoryEndpoints.getProductImage, { params: { id: image.id } }),
  });
  return getProduct(tx.db, productId);
}

export async function getProductImage(db: Database, id: string): Promise<FileReply> {
  const [image] = await db.select().from(productImages).where(eq(productImages.id, id));
  const { content, contentType } = requireRecord(image, 'product image', id);
  return { fileName: contentType.replace('/', '.'), body: content, contentType, isImmutable: true };
}
