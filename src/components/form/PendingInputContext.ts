import { createContext } from 'react';

/** Moves typed text into the form's values. A rejection cancels the submit. */
export type CommitInput = () => Promise<void>;

/** The callbacks that FormScreen runs before it submits. Null outside a form. */
export const PendingInputContext = createContext<Set<CommitInput> | null>(null);
