import type { InputOf } from '../../src/domain/records';

type IncidentText = Pick<InputOf<'incident'>, 'category' | 'scenario' | 'severity' | 'description' | 'witnesses'> & {
  time: string;
  childNames: string[];
  image?: 'lateSlip' | 'meetingPoint';
};

export const INCIDENT_TEXTS: IncidentText[] = [
  {
    category: 'school',
    scenario: 'Arrived late',
    severity: 1,
    time: '08:40',
    childNames: ['Mia'],
    image: 'lateSlip',
    description: 'The school office called at 8:40. Mia was signed in at 8:35; class starts at 8:00.',
    witnesses: 'Ms. Alvarez, school office',
  },
  {
    category: 'latePickup',
    scenario: 'Late from school or daycare',
    severity: 2,
    time: '18:10',
    childNames: ['Leo'],
    description:
      'After-school care closes at 6:00. They called me at 6:10 because Leo had not been collected. Jordan arrived at 6:35.',
    witnesses: 'José Ramírez, after-school care',
  },
  {
    category: 'childCondition',
    scenario: 'Not dressed for the weather',
    severity: 1,
    time: '17:05',
    childNames: ['Leo'],
    description: 'It was raining. Leo came back in a T-shirt, without the jacket I had packed.',
    witnesses: '',
  },
  {
    category: 'noShow',
    scenario: 'Missed a scheduled call',
    severity: 1,
    time: '19:00',
    childNames: ['Mia', 'Leo'],
    description: 'The video call was set for 7:00. We called at 7:00 and 7:15. Jordan didn’t answer.',
    witnesses: '',
  },
  {
    category: 'safety',
    scenario: 'Medication not given',
    severity: 3,
    time: '17:30',
    childNames: ['Mia'],
    description:
      'The counter on Mia’s inhaler read 84 when she left and 84 when she came back. The prescription is two puffs a day.',
    witnesses: '',
  },
  {
    category: 'boundary',
    scenario: 'Message sent through child',
    severity: 2,
    time: '18:30',
    childNames: ['Mia'],
    description:
      'At dinner Mia said, “I’m supposed to tell you that Saturday is changing.” I had received no message about it.',
    witnesses: '',
  },
  {
    category: 'money',
    scenario: 'Reimbursement declined',
    severity: 1,
    time: '12:15',
    childNames: [],
    description: 'I asked for 50% of the soccer fee. Jordan replied, “I didn’t sign up for that.”',
    witnesses: '',
  },
  {
    category: 'other',
    scenario: 'Helped with a schedule change',
    severity: 1,
    time: '09:20',
    childNames: ['Leo'],
    description:
      'I had a work meeting at short notice. Jordan agreed to take Leo to the dentist and sent the visit notes afterwards.',
    witnesses: '',
  },
  {
    category: 'latePickup',
    scenario: 'Late from an activity',
    severity: 2,
    time: '16:00',
    childNames: ['Mia'],
    image: 'meetingPoint',
    description: 'Reading club ended at 4:00. The librarian called me at 4:25 and I collected Mia at 4:40.',
    witnesses: 'Mr. Okafor, librarian',
  },
  {
    category: 'school',
    scenario: 'No lunch',
    severity: 1,
    time: '11:50',
    childNames: ['Leo'],
    description: 'Leo’s teacher wrote that he had no lunch with him and was given a school meal.',
    witnesses: 'Mrs. Chen, teacher',
  },
  {
    category: 'other',
    scenario: 'Medical news not shared',
    severity: 2,
    time: '10:05',
    childNames: ['Leo'],
    description:
      'The insurer’s statement lists an urgent care visit for Leo last week. This is the first I have heard of it.',
    witnesses: '',
  },
];

type CommunicationText = Pick<InputOf<'communication'>, 'channel' | 'topic' | 'tone' | 'redFlags' | 'summary'> & {
  messages?: string[];
};

export const COMMUNICATION_TEXTS: CommunicationText[] = [
  {
    channel: 'messageSent',
    topic: ['Medical'],
    tone: ['Neutral'],
    redFlags: [],
    summary: 'I sent the date and time of Mia’s asthma review. Jordan replied, “Got it.”',
  },
  {
    channel: 'messageReceived',
    topic: ['Schedule'],
    tone: ['Curt'],
    redFlags: ['Last-minute plan change'],
    summary: '“Can’t do 5. It’ll be 7, maybe later.”',
    messages: ['Can’t do 5. It’ll be 7, maybe later.', 'The order says 5:00. Can you make 6?', 'I said 7.'],
  },
  {
    channel: 'call',
    topic: ['School', 'Good news'],
    tone: ['Friendly'],
    redFlags: [],
    summary: 'Ten-minute call about Leo’s reading award. We agreed to both attend the assembly.',
  },
  {
    channel: 'messageIgnored',
    topic: ['Expenses'],
    tone: [],
    redFlags: [],
    summary: 'I sent the dentist’s receipt and asked for half by the end of the month.',
  },
  {
    channel: 'messageSent',
    topic: ['Activities'],
    tone: ['Cooperative'],
    redFlags: [],
    summary: 'I shared the soccer schedule for the season. Jordan offered to drive on Saturdays.',
  },
  {
    channel: 'inPerson',
    topic: ['Holidays'],
    tone: ['Tense', 'Raised voice'],
    redFlags: ['Child involved in the dispute'],
    summary: 'In the car park, with both children present, Jordan said, “Ask them who they want to spend it with.”',
  },
  {
    channel: 'messageReceived',
    topic: ['Child support'],
    tone: ['Hostile'],
    redFlags: ['Ultimatum', 'Time tied to money'],
    summary: '“You’ll get the payment when I get the extra weekend.”',
    messages: [
      'You’ll get the payment when I get the extra weekend.',
      'Those are separate. I’m happy to talk about the weekend.',
    ],
  },
  {
    channel: 'messageSent',
    topic: ['Belongings'],
    tone: ['Neutral'],
    redFlags: [],
    summary: 'I asked for Mia’s library books to come back with her. They were in her bag.',
  },
  {
    channel: 'messageSent',
    topic: ['Travel'],
    tone: ['Cooperative'],
    redFlags: [],
    summary: 'I gave the address and phone number for our weekend at my sister’s. Jordan confirmed.',
  },
];

export const NOTE_TEXTS = [
  {
    title: 'Parent-teacher conference',
    body: 'Both of us attended. Mia is at grade level in math and ahead in reading. Her teacher asked that homework come back signed on Mondays.',
  },
  {
    title: 'Leo’s check-up',
    body: 'Height and weight are on track. Next visit in six months. I sent the summary to Jordan the same day.',
  },
  {
    title: 'A good weekend',
    body: 'Zoo on Saturday, pancakes on Sunday. The children called Jordan on both evenings at 7:00.',
  },
  {
    title: 'Questions for my lawyer',
    body: '1. How should make-up time be requested?\n2. Does the order cover summer camp fees?',
  },
];
