import { z } from 'zod';

import { normalizeNumberText } from './money/numberText';
import type { Names, RecordDefinition, Stored } from './recordDefinition';
import { createLabelSchema } from './validation';

export const PARENTS = ['me', 'coparent'] as const;
export const parentSchema = z.enum(PARENTS, 'Choose a parent.');
export type Parent = z.output<typeof parentSchema>;

const ROLE_LABELS = { me: 'You', coparent: 'Other parent', child: 'Child' };
const BIRTH_YEAR_MESSAGE = 'Enter the year with four digits, such as 2018.';

export const personSchema = z.object({
  name: createLabelSchema('Enter a name.'),
  role: z.enum([...PARENTS, 'child']),
  birthYear: z.int(BIRTH_YEAR_MESSAGE).min(1900, BIRTH_YEAR_MESSAGE).max(2099, BIRTH_YEAR_MESSAGE).nullable(),
});

/** Accepts `birthYear` as typed text, where blank means unknown. */
export const personFormSchema = personSchema.extend({
  birthYear: z
    .string()
    .overwrite(normalizeNumberText)
    .regex(/^(\d{4})?$/, BIRTH_YEAR_MESSAGE)
    .transform((text) => (text === '' ? null : Number(text)))
    .pipe(personSchema.shape.birthYear),
});

export type Person = Stored<typeof personSchema>;

export const personDefinition: RecordDefinition<typeof personSchema> = {
  schema: personSchema,
  typeLabel: 'Person',
  dateField: 'createdAt',
  getTitle: (person) => person.name,
  fields: [
    { label: 'Name', kind: 'freeText', formatValue: (person) => person.name },
    { label: 'Role', kind: 'choice', formatValue: (person) => ROLE_LABELS[person.role] },
    { label: 'Birth year', kind: 'formatted', formatValue: (person) => String(person.birthYear ?? '') },
  ],
};

export function getRoleLabel(role: Person['role']): string {
  return ROLE_LABELS[role];
}

export function getOtherParent(parent: Parent): Parent {
  return parent === 'me' ? 'coparent' : 'me';
}

export function collectNames(people: Person[]): Names {
  const names: Names = { me: 'Me', coparent: 'Other parent', children: {} };
  for (const { id, name, role } of people) {
    if (role === 'child') names.children[id] = name;
    else names[role] = name;
  }
  return names;
}

export function getInitial(name: string): string {
  return ([...name][0] ?? '').toUpperCase();
}

/** Returns one letter per parent, or two characters when the first letters match. The results always differ. */
export function abbreviateParentNames(names: Record<Parent, string>): Record<Parent, string> {
  const initial = getInitial(names.me);
  if (initial !== getInitial(names.coparent)) return { me: initial, coparent: getInitial(names.coparent) };
  const [myLetters = [], otherLetters = []] = PARENTS.map((parent) => [
    ...names[parent].toLowerCase().replace(/\s/g, ''),
  ]);
  const longerLetters = myLetters.length > otherLetters.length ? myLetters : otherLetters;
  const index = longerLetters.findIndex((_, position) => myLetters[position] !== otherLetters[position]);
  if (index === -1) return { me: `${initial}1`, coparent: `${initial}2` };
  return { me: initial + (myLetters[index] ?? ''), coparent: initial + (otherLetters[index] ?? '') };
}
