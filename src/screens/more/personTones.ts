import { PARENT_TONES } from '../../theme';

export const PERSON_TONES = { ...PARENT_TONES, child: 'caution' } as const;
