import { z } from 'zod';

import { isSameLabel } from './text';

export const CONFIRMATION_WORD = 'DELETE';

export const deleteAllConfirmationSchema = z.object({
  confirmation: z
    .string()
    .refine((text) => isSameLabel(text, CONFIRMATION_WORD), `Type the word ${CONFIRMATION_WORD} to continue.`),
});
