import { randomUUID } from 'node:crypto';

const samplesByFormat = {
  date: '2027-01-15',
  'date-time': '2027-01-15T09:00:00Z',
  email: 'ada@example.com',
};
const patternSamples = ['1', '09:00', 'GBP', 'UTC', 'text', 'M10 10L200 90'];

function resolveAlternative(schema) {
  const [alternative] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  return alternative ? resolveAlternative(alternative) : { ...schema, type: [schema.type].flat()[0] };
}

/** Builds a value that satisfies a JSON Schema. `idsByField` supplies the ids of existing records. */
export function createSample(jsonSchema, idsByField: Record<string, string>, fieldName = '') {
  const schema = resolveAlternative(jsonSchema);
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'object') {
    const requiredFields = Object.entries(schema.properties ?? {}).filter(([name]) =>
      schema.required?.includes(name),
    );
    return Object.fromEntries(
      requiredFields.map(([name, field]) => [name, createSample(field, idsByField, name)]),
    );
  }
  if (schema.type === 'array')
    return [createSample(schema.items ?? {}, idsByField, fieldName.replace(/s$/, ''))];
  if (schema.type === 'integer' || schema.type === 'number') return Math.max(1, schema.minimum ?? 1);
  if (schema.type === 'boolean') return false;
  if (schema.format === 'uuid' || /(^i|I)d$/.test(fieldName)) return idsByField[fieldName] ?? randomUUID();
  if (schema.format in samplesByFormat) return samplesByFormat[schema.format];
  if (schema.pattern)
    return patternSamples.find((sample) => new RegExp(schema.pattern).test(sample)) ?? 'text';
  return randomUUID().slice(0, schema.maxLength);
}

/** Lists the dotted path and type of every field of a JSON Schema, with index 0 for array items. */
export function listFields(jsonSchema, parentPath: string[] = []): { path: string; type: string }[] {
  const schema = resolveAlternative(jsonSchema);
  const children = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return Object.entries(children).flatMap(([name, child]) => [
    { path: [...parentPath, name].join('.'), type: resolveAlternative(child).type },
    ...listFields(child, [...parentPath, name]),
  ]);
}
