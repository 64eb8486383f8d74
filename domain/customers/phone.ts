/** Enough trailing digits to identify a line, and few enough to exclude a country code typed without `+`. */
const MAX_SIGNIFICANT_DIGIT_COUNT = 9;

export function isPhoneLike(text: string): boolean {
  return /^[\d\s()+./\u2010-\u2015-]+$/.test(text) && /\d/.test(text);
}

/**
 * Returns digits that occur in every spelling of `phone`, which may be incomplete: no country code, trunk
 * prefix or extension. A country code with no separator after it is taken to have three digits.
 */
export function getSignificantDigits(phone: string): string {
  return phone
    .replace(/^[^\d+]*(\+\s*|00\s*)\d{1,3}/, '')
    .replace(/(\d)\W*[a-z].*$/i, '$1')
    .replace(/\D/g, '')
    .replace(/^0+/, '')
    .slice(-MAX_SIGNIFICANT_DIGIT_COUNT);
}
