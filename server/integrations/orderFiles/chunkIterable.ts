/** Like `chunk`, but reads `items` lazily. That of `es-toolkit/iterator` needs Node 22. */
export function* chunkIterable<Item>(items: Iterable<Item>, chunkSize: number): Generator<Item[]> {
  let chunk: Item[] = [];
  for (const item of items) {
    chunk.push(item);
    if (chunk.length < chunkSize) continue;
    yield chunk;
    chunk = [];
  }
  if (chunk.length > 0) yield chunk;
}
