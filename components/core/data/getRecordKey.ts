export function getRecordKey({ id }: { id: string }): string {
  return id;
}
