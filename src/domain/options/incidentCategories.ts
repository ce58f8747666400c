/** Scenarios state what can be observed, and name neither a parent nor a motive. */
export const INCIDENT_CATEGORIES = {
  latePickup: {
    label: 'Late pickup',
    shortLabel: 'Late pickup',
    scenarios: [
      'Late without notice',
      'Late with notice',
      'Late from school or daycare',
      'Late from an activity',
      'Child returned late',
      'Time changed on the day',
      'Late fee charged',
    ],
  },
  noShow: {
    label: 'No-show',
    shortLabel: 'No-show',
    scenarios: [
      'Did not come, no notice',
      'Canceled on the day',
      'Canceled in advance',
      'Child not made available',
      'Missed a scheduled call',
      'Missed an appointment',
      'Visit ended early',
    ],
  },
  safety: {
    label: 'Safety concern',
    shortLabel: 'Safety',
    scenarios: [
      'No adult present',
      'No car seat or seat belt',
      'Smell of alcohol',
      'Medication not given',
      'Hazard within reach',
      'Argument in front of child',
      'Child’s location not known',
      'Police were called',
    ],
  },
  childCondition: {
    label: 'Child condition',
    shortLabel: 'Child condition',
    scenarios: [
      'Visible mark or injury',
      'Signs of illness',
      'Said they had not eaten',
      'Said they had not slept',
      'Unwashed or soiled clothes',
      'Not dressed for the weather',
      'Crying or withdrawn',
      'Belongings missing',
    ],
  },
  boundary: {
    label: 'Boundary violation',
    shortLabel: 'Boundary',
    scenarios: [
      'Came without notice',
      'Entered home uninvited',
      'Repeated calls or messages',
      'Message sent through child',
      'Case discussed with child',
      'Travel without agreement',
      'Posted about us online',
      'Call with child not allowed',
    ],
  },
  money: {
    label: 'Money dispute',
    shortLabel: 'Money',
    scenarios: [
      'Support not received',
      'Support received late',
      'Partial payment',
      'Reimbursement declined',
      'No reply to a request',
      'Cost not agreed first',
      'Insurance ended or changed',
    ],
  },
  school: {
    label: 'School concern',
    shortLabel: 'School',
    scenarios: [
      'Missed school',
      'Arrived late',
      'No lunch',
      'Homework not done',
      'Missed a school meeting',
      'School notice not shared',
      'Teacher raised a concern',
    ],
  },
  other: {
    label: 'Other',
    shortLabel: 'Other',
    scenarios: [
      'Decision made without notice',
      'Medical news not shared',
      'Missed an activity',
      'Change of address',
      'Change in the household',
      'Agreement reached',
      'Helped with a schedule change',
    ],
  },
} satisfies Record<string, { label: string; shortLabel: string; scenarios: string[] }>;

export type IncidentCategory = keyof typeof INCIDENT_CATEGORIES;

export const INCIDENT_CATEGORY_CHOICES = Object.entries(INCIDENT_CATEGORIES).map(([category, { shortLabel }]) => ({
  value: category as IncidentCategory,
  label: shortLabel,
}));
