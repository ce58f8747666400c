import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { expectDayParents } from './support/scheduleCalendar';

const ALL_JULY = Array.from({ length: 31 }, (_, index) => index + 1);

const EXPECTED_COPARENT_NIGHTS = {
  'January 2027': [2, 15, 16, 29, 30],
  'February 2027': [5, 6, 19, 20],
  'March 2027': [5, 6, 19, 20],
  'April 2027': [2, 3, 16, 17, 30],
  'May 2027': [1, 7, 8, 21, 22],
  'June 2027': [4, 5, 18, 19],
  'July 2027': ALL_JULY,
  'August 2027': [6, 7, 20, 21],
  'September 2027': [3, 4, 17, 18],
  'October 2027': [1, 2, 15, 16, 29, 30],
  'November 2027': [5, 6, 19, 20, 24, 25, 26, 27],
  'December 2027': [3, 4, 17, 28, 29, 30, 31],
  'January 2028': [1, 7, 8, 21, 22],
  'February 2028': [4, 5, 18, 19],
  'March 2028': [3, 4, 17, 18, 31],
  'April 2028': [1, 7, 8, 21, 22],
  'May 2028': [5, 6, 19, 20],
  'June 2028': [2, 3, 16, 17, 30],
  'July 2028': ALL_JULY,
  'August 2028': [4, 5, 18, 19],
  'September 2028': [1, 2, 15, 16, 29, 30],
  'October 2028': [6, 7, 20, 21],
  'November 2028': [3, 4, 17, 18],
  'December 2028': [1, 2, 15, 16, 18, 19, 20, 21, 22, 23, 24, 25, 26, 27],
};

/** The complete accessible labels of some days, by month. */
const EXPECTED_LABELS: Record<string, string[]> = {
  'January 2027': ['Thursday, January 21, 2027: Sam. Visit with Jordan, 6:00 PM to 8:00 PM'],
  'July 2027': ['Thursday, July 8, 2027: Jordan. Override: July'],
  'November 2027': [
    'Thursday, November 25, 2027: Jordan. Thanksgiving with Jordan',
    'Sunday, November 28, 2027: Sam. Thanksgiving with Jordan',
  ],
  'December 2027': [
    'Thursday, December 23, 2027: Sam. Winter, first half with Sam',
    'Tuesday, December 28, 2027: Jordan. Winter, first half with Sam. Winter, second half with Jordan',
  ],
  'November 2028': ['Thursday, November 23, 2028: Sam. Thanksgiving with Sam'],
};

type Boundary = [month: string, day: string, time: string];

async function addAlternatingHoliday(
  app: AppDriver,
  name: string,
  evenYearParent: string,
  start: Boundary,
  end: Boundary,
) {
  await app.tapControls('New holiday', 'Your own', 'Alternate each year', evenYearParent);
  await app.fillField('Name', name);
  await app.tapControls(
    /^Date: /,
    start[0],
    start[1],
    'Done',
    'On its own date',
    /^End date: /,
    end[0],
    end[1],
    'Done',
  );
  await app.fillField('Start time', start[2]);
  await app.fillField('End time', end[2]);
  await app.tapControls('Save holiday');
  await app.expectScreen('Holidays');
}

test('a standard possession order entered through the screens yields the calendar of 2027 and 2028', async ({
  app,
}) => {
  test.slow();
  await app.launchApp();
  await app.tapControls('Schedule', 'Pattern', /^Start from a template/, 'Jordan', /^1st, 3rd and 5th weekends/);
  await app.tapControls('Add a visit', 'Thu', 'Done');
  await app.expectTexts(
    'Jordan · Fri 6:00 PM to Sun 6:00 PM, 2 nights',
    'Jordan · Thu 6:00 PM to 8:00 PM, no overnight',
  );
  await app.tapControls('Save pattern', /^Overrides/, 'New override', 'Jordan');
  await app.fillField('Name', 'July');
  await app.fillField('First day', '2027-07-01');
  await app.fillField('Last day', '2027-07-31');
  await app.tapControls('Save override', /^July/, 'Copy to next year', 'Save override');
  await app.expectTexts('Jul 1, 2028 – Jul 31, 2028');

  await app.tapControls('Back', /^Holidays/, 'New holiday', 'Thanksgiving', 'Alternate each year', 'Sam');
  await expect(app.findByRole('group', 'Next dates')).toHaveText(
    /With JordanWed, Nov 24, 2027.*With SamWed, Nov 22, 2028.*With JordanWed, Nov 21, 2029/,
  );
  await app.tapControls('Save holiday');
  await addAlternatingHoliday(app, 'Winter, first half', 'Jordan', ['Dec', '18', '18:00'], ['Dec', '28', '12:00']);
  await addAlternatingHoliday(app, 'Winter, second half', 'Sam', ['Dec', '28', '12:00'], ['Jan', '2', '18:00']);
  await app.tapControls('Back');

  for (const [monthIndex, [title, nights]] of Object.entries(EXPECTED_COPARENT_NIGHTS).entries()) {
    await test.step(title, async () => {
      const length = new Date(2027, monthIndex + 1, 0).getDate();
      await app.expectTexts(title);
      await expectDayParents(
        app,
        Array.from({ length }, (_, index) => (nights.includes(index + 1) ? 'J' : 'S')).join(''),
      );
      for (const label of EXPECTED_LABELS[title] ?? []) await expect(app.findByRole('button', label)).toBeVisible();
      if (title.startsWith('December')) {
        await app.tapControls(/December 28/);
        await app.expectTexts('Holiday: Winter, second half · from 12:00 PM');
        await app.tapControls('Close');
      }
      await app.tapControls('Next month');
    });
  }
});
