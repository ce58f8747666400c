import { MINUTES_PER_DAY, type CourtEventFields } from '../../src/domain/court/courtEvent';
import { PRIMARY_REMINDER_OFFSETS_MIN } from '../../src/domain/court/reminders';
import { addDaysToDate, createInstant, getWeekday, type LocalDate, type LocalTime } from '../../src/domain/dates';
import { saveCourtEvent } from '../../src/services/court/courtEvents';
import type { DemoContext, DemoStep } from './DemoContext';

/** `dayOffset` is relative to today. `outcome` is appended to the notes on the evening of the event. */
type DemoEvent = Pick<CourtEventFields, 'type' | 'title' | 'location' | 'notes'> & {
  dayOffset: number;
  time: LocalTime;
  outcome?: string;
};

const COURTHOUSE = 'County Family Court, Room 204';
const LAW_OFFICE = 'Okafor Family Law, 18 Mill Street';
const MEDIATION_CENTER = 'Riverside Mediation Center';

const DEMO_EVENTS: DemoEvent[] = [
  {
    dayOffset: -470,
    time: '14:00',
    type: 'attorneyMeeting',
    title: 'First consultation',
    location: LAW_OFFICE,
    notes: 'Bring the current order and the school calendar.',
  },
  {
    dayOffset: -410,
    time: '09:30',
    type: 'hearing',
    title: 'Temporary orders hearing',
    location: COURTHOUSE,
    notes: 'Arrive 30 minutes early for security.',
    outcome: 'The current schedule stays in place until the review.',
  },
  {
    dayOffset: -250,
    time: '10:00',
    type: 'mediation',
    title: 'Summer schedule',
    location: MEDIATION_CENTER,
    notes: 'Camp dates and who drives.',
    outcome: 'Agreed on camp. Holidays are still open.',
  },
  {
    dayOffset: -95,
    time: '16:30',
    type: 'filingDeadline',
    title: 'Motion to modify',
    location: 'Clerk’s office',
    notes: '',
  },
  {
    dayOffset: -12,
    time: '12:15',
    type: 'attorneyMeeting',
    title: 'Prepare for mediation',
    location: 'Phone call',
    notes: 'Send the exchange report beforehand.',
  },
  {
    dayOffset: 4,
    time: '09:00',
    type: 'mediation',
    title: '',
    location: MEDIATION_CENTER,
    notes: 'Pickup times, spring break and the unpaid dentist bill.',
  },
  {
    dayOffset: 18,
    time: '16:30',
    type: 'filingDeadline',
    title: 'Financial affidavit',
    location: 'Clerk’s office',
    notes: 'Needs the last three pay stubs.',
  },
  {
    dayOffset: 33,
    time: '15:00',
    type: 'attorneyMeeting',
    title: '',
    location: LAW_OFFICE,
    notes: 'Go through the exhibits.',
  },
  {
    dayOffset: 41,
    time: '08:30',
    type: 'hearing',
    title: 'Review hearing',
    location: COURTHOUSE,
    notes: 'Bring three printed copies of the full summary.',
  },
];

function advanceToWeekday(date: LocalDate): LocalDate {
  return [0, 6].includes(getWeekday(date)) ? advanceToWeekday(addDaysToDate(date, 1)) : date;
}

export function listCourtSteps({ today, timeZone }: DemoContext): DemoStep[] {
  return DEMO_EVENTS.flatMap(({ dayOffset, time, outcome, ...textFields }) => {
    const eventDate = advanceToWeekday(addDaysToDate(today, dayOffset));
    const fields = {
      ...textFields,
      startsAt: createInstant(eventDate, time, timeZone),
      reminderOffsetsMin: textFields.type === 'attorneyMeeting' ? [MINUTES_PER_DAY] : PRIMARY_REMINDER_OFFSETS_MIN,
    };
    let id: string | undefined;
    const createStep = (date: LocalDate, notes: string): DemoStep => ({
      date,
      time: '20:10',
      runStep(services) {
        id ??= services.cryptoProvider.generateUuid();
        return saveCourtEvent(services, { id, fields: { ...fields, notes } });
      },
    });
    const creationStep = createStep(addDaysToDate(today, Math.min(dayOffset - 30, -3)), fields.notes);
    return outcome ? [creationStep, createStep(eventDate, `${fields.notes}\n\n${outcome}`)] : [creationStep];
  });
}
