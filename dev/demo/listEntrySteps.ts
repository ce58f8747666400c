import {
  addDaysToDate,
  convertEpochToInstant,
  countDaysBetween,
  createInstant,
  getEpochMs,
  getInstantDate,
  getInstantTime,
  truncateToMinute,
  type Instant,
  type LocalDate,
} from '../../src/domain/dates';
import { addCustomOption } from '../../src/services/options';
import { getProfile } from '../../src/services/profile';
import { saveRecord } from '../../src/services/records';
import type { DemoContext, DemoStep } from './DemoContext';
import { drawConversation, drawDocument, drawMeetingPoint, importCanvas } from './demoImages';
import { DEMO_ASSIGNMENTS, DEMO_EXCHANGE_TIME } from './demoRotation';
import { COMMUNICATION_TEXTS, INCIDENT_TEXTS, NOTE_TEXTS } from './entryTexts';

function addMinutesToInstant(instant: Instant, minuteCount: number, timeZone: string): Instant {
  return truncateToMinute(convertEpochToInstant(getEpochMs(instant) + minuteCount * 60_000, timeZone));
}

function createStep(instant: Instant, runStep: DemoStep['runStep']): DemoStep {
  return { date: getInstantDate(instant), time: getInstantTime(instant), runStep };
}

/** Pairs `texts`, repeated as needed, with dates that go back from `lastDate` in steps of `intervalDays`. */
function distributeTexts<Text>(
  texts: Text[],
  startDate: LocalDate,
  lastDate: LocalDate,
  intervalDays: number,
): [LocalDate, Text][] {
  const count = Math.floor(countDaysBetween(startDate, lastDate) / intervalDays);
  return Array.from({ length: count }, (_, index) => [
    addDaysToDate(lastDate, -index * intervalDays),
    texts[index % texts.length] as Text,
  ]);
}

function listExchangeSteps({ startDate, today, timeZone, random }: DemoContext): DemoStep[] {
  const steps: DemoStep[] = [];
  for (let dayIndex = 1; dayIndex < countDaysBetween(startDate, today); dayIndex += 1) {
    const toParent = DEMO_ASSIGNMENTS[dayIndex % DEMO_ASSIGNMENTS.length];
    if (toParent === DEMO_ASSIGNMENTS[(dayIndex - 1) % DEMO_ASSIGNMENTS.length] || random.nextBoolean(0.65)) continue;
    const scheduledAt = createInstant(addDaysToDate(startDate, dayIndex), DEMO_EXCHANGE_TIME, timeZone);
    const noShow = random.nextBoolean(0.04);
    const lateMinutes = random.nextBoolean(0.3) ? random.nextInteger(8, 50) : 0;
    const fields = {
      kind: toParent === 'me' ? ('dropoff' as const) : ('pickup' as const),
      scheduledAt,
      actualAt: addMinutesToInstant(scheduledAt, lateMinutes, timeZone),
      noShow,
      responsibleParent: noShow || random.nextBoolean(0.85) ? ('coparent' as const) : ('me' as const),
      location: 'Oak Street Library',
      childCondition: noShow
        ? []
        : random.pickItem([['Happy'], ['Calm', 'Clean and fed'], ['Tired', 'Hungry'], ['Quiet'], ['Excited']]),
      statements:
        lateMinutes > 0 && !noShow ? random.pickItem(['“Traffic was bad.”', '“A meeting ran over.”', '']) : '',
    };
    steps.push(
      createStep(addMinutesToInstant(scheduledAt, noShow ? 45 : lateMinutes + 6, timeZone), (services) =>
        saveRecord(services, 'exchange', { id: crypto.randomUUID(), fields }),
      ),
    );
  }
  return steps;
}

function listIncidentSteps({ startDate, today, timeZone }: DemoContext): DemoStep[] {
  // A multiple of 7 days after the first Wednesday keeps school incidents on school days.
  const lastDate = addDaysToDate(today, -1 - ((countDaysBetween(startDate, today) - 3) % 7));
  return distributeTexts(INCIDENT_TEXTS, startDate, lastDate, 21).flatMap(
    ([date, { time, childNames, image, ...text }], index) => {
      const id = crypto.randomUUID();
      const occurredAt = createInstant(date, time, timeZone);
      const createSaveStep = (delayMinutes: number, isComplete: boolean): DemoStep =>
        createStep(addMinutesToInstant(occurredAt, delayMinutes, timeZone), async (services) => {
          const childIds = (await getProfile(services)).people
            .filter(({ name }) => childNames.includes(name))
            .map((child) => child.id);
          const drawImage = (): OffscreenCanvas =>
            image === 'lateSlip'
              ? drawDocument('MAPLE ELEMENTARY', [
                  ['Late slip', date],
                  ['Student', 'Mia'],
                  ['Signed in', '8:35 AM'],
                ])
              : drawMeetingPoint();
          const attachments =
            image && isComplete ? await importCanvas(services, `IMG_${2100 - index}.jpg`, drawImage()) : [];
          await saveRecord(services, 'incident', {
            id,
            fields: { ...text, occurredAt, childIds, witnesses: isComplete ? text.witnesses : '' },
            attachments,
          });
        });
      // An incident with an image is saved quickly first, and completed by an edit.
      return image ? [createSaveStep(50, false), createSaveStep(240, true)] : [createSaveStep(45, true)];
    },
  );
}

function listCommunicationSteps({ startDate, today, timeZone, random }: DemoContext): DemoStep[] {
  return distributeTexts(COMMUNICATION_TEXTS, startDate, addDaysToDate(today, -3), 12).map(
    ([date, { messages, ...text }], index) => {
      const sentAt = createInstant(date, `${random.nextInteger(10, 19)}:${random.nextInteger(10, 59)}`, timeZone);
      const maxResponseMinutes = { messageSent: 2000, messageReceived: 40 }[text.channel as string];
      const repliedAt = maxResponseMinutes
        ? addMinutesToInstant(sentAt, random.nextInteger(5, maxResponseMinutes), timeZone)
        : null;
      return createStep(addMinutesToInstant(repliedAt ?? sentAt, 20, timeZone), async (services) => {
        const attachments =
          messages && index < 20
            ? await importCanvas(services, `Screenshot ${date}.png`, drawConversation(date, messages))
            : [];
        await saveRecord(services, 'communication', {
          id: crypto.randomUUID(),
          fields: { ...text, sentAt, repliedAt },
          attachments,
        });
      });
    },
  );
}

function listNoteSteps({ startDate, today, timeZone }: DemoContext): DemoStep[] {
  return distributeTexts(NOTE_TEXTS, startDate, addDaysToDate(today, -1), 60).map(([date, text]) => {
    const occurredAt = createInstant(date, '20:30', timeZone);
    return createStep(occurredAt, (services) =>
      saveRecord(services, 'note', { id: crypto.randomUUID(), fields: { ...text, occurredAt } }),
    );
  });
}

export function listEntrySteps(context: DemoContext): DemoStep[] {
  return [
    {
      date: context.startDate,
      time: '20:00',
      runStep: (services) => addCustomOption(services, { list: 'topic', parentKey: null }, 'Summer camp'),
    },
    ...[listExchangeSteps, listIncidentSteps, listCommunicationSteps, listNoteSteps].flatMap((listSteps) =>
      listSteps(context),
    ),
  ];
}
