import { compact, upperFirst } from 'es-toolkit';

/** Returns a snake_case value in sentence case. */
export function formatEnumLabel(value: string): string {
  return upperFirst(value.replaceAll('_', ' '));
}

/** Returns the `options` of a select, chip group or segmented control. */
export function createEnumOptions<Value extends string>(
  values: readonly Value[],
): { value: Value; label: string }[] {
  return values.map((value) => ({ value, label: formatEnumLabel(value) }));
}

/** Returns the first letters of the first and last words of `name`. */
export function formatInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return `${first}${others.pop() ?? ''}`.toUpperCase();
}

export function joinDetails(details: readonly (string | null | undefined | false | 0)[]): string {
  return compact(details).join(' · ');
}
