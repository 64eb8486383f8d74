/** The reasons that the return form offers. Details follow a reason after a colon. */
export const SELECTABLE_RETURN_REASONS = [
  'Changed their mind',
  'Faulty',
  'Damaged in transit',
  'Wrong item sent',
] as const;

export const REFUSED_RETURN_REASON = 'Refused at the door';

export const STANDARD_RETURN_REASONS = [...SELECTABLE_RETURN_REASONS, REFUSED_RETURN_REASON] as const;
