import type { Exhibit } from './printedEntry';

/** Why an exhibit is listed in the index but has no pages. */
export const OMISSION_REASONS = {
  unsupported: 'this type of file can’t be printed',
  unreadable: 'the file is password-protected, damaged or can’t be reproduced faithfully',
  tooLarge: 'the file is too large for a part of 25 MB',
  missing: 'the file is missing from the phone',
  altered: 'the file no longer matches the hash recorded when it was attached',
};

export type OmissionReason = keyof typeof OMISSION_REASONS;

/** `pageCount` is 0 when `omissionReason` is set. */
export type ExhibitOutcome = Exhibit & { pageCount: number; omissionReason: OmissionReason | null };

export function hasIntactOriginal({ omissionReason }: ExhibitOutcome): boolean {
  return omissionReason !== 'missing' && omissionReason !== 'altered';
}
