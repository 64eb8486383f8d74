import { groupBy, sortBy, sumBy } from 'es-toolkit';

export const countMatches = (items, isMatch) => items.filter(isMatch).length;
export const sumField = (items, field) => sumBy(items, (item) => Number(item[field]));
export const createRecord = (keys, getValue) => Object.fromEntries(keys.map((key) => [key, getValue(key)]));
export const listGroups = (items, getKey) => sortBy(Object.entries(groupBy(items, getKey)), [([key]) => key]);
export const getPercentile = (values, fraction) =>
  values.toSorted((left, right) => left - right)[Math.ceil(values.length * fraction) - 1] ?? null;
