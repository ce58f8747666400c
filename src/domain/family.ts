import { z } from 'zod';

import { personSchema } from './people';
import { isSameLabel } from './text';

export const DUPLICATE_NAME_MESSAGE = 'Someone else has this name. Add an initial so that reports can tell them apart.';

const nameSchema = personSchema.shape.name;

/** The names entered during first run. Blank child rows are ignored. */
export const familySchema = z
  .object({
    myName: nameSchema,
    coparentName: nameSchema,
    children: z.array(
      z.object({
        name: z
          .string()
          .trim()
          .transform((name) => name || null)
          .pipe(nameSchema.nullable()),
      }),
    ),
  })
  .superRefine(({ myName, coparentName, children }, context) => {
    if (children.every(({ name }) => name === null)) {
      context.addIssue({ code: 'custom', path: ['children', 0, 'name'], message: 'Enter at least one child’s name.' });
    }
    const fields = [
      { name: myName, path: ['myName'] },
      { name: coparentName, path: ['coparentName'] },
      ...children.map(({ name }, index) => ({ name, path: ['children', index, 'name'] })),
    ];
    fields.forEach(({ name, path }, index) => {
      if (name && fields.slice(0, index).some((earlier) => isSameLabel(earlier.name ?? '', name))) {
        context.addIssue({ code: 'custom', path, message: DUPLICATE_NAME_MESSAGE });
      }
    });
  });

export type Family = z.output<typeof familySchema>;
