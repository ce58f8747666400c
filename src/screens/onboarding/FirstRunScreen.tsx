import type { ReactElement } from 'react';

import { useProfile } from '../../context/ProfileContext';
import { LockOfferStep } from '../lock/LockOfferStep';
import { DisclaimerStep } from './DisclaimerStep';
import { FamilyStep } from './FamilyStep';

/** The step follows from the stored data, so first run resumes where a killed process left it. */
export function FirstRunScreen(): ReactElement {
  const { settings, people } = useProfile();
  if (settings.disclaimerAcceptedAt === null) return <DisclaimerStep />;
  return people.length === 0 ? <FamilyStep /> : <LockOfferStep />;
}
