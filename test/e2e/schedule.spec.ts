import { buildBoundary, buildHoliday, buildPattern } from '../fakes/scheduleBuilders';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { expectDayParents, openMonth } from './support/scheduleCalendar';

/** Opens the Schedule tab on January 15, 2027, with a pattern that was saved a week earlier. */
async function launchWithPattern(app: AppDriver, letters: string) {
  await app.launchApp('empty', '2027-01-08T09:00:00-06:00');
  await app.seedRecords('pattern', [buildPattern(letters)]);
  await app.setClock('2027-01-15T18:30:00-06:00');
  await app.tapControls('Schedule');
}

test('acceptance 2: a 14-day pattern anchored on a Monday shows 7 days with me, 7 with the co-parent, then me', async ({
  app,
}) => {
  await app.launchApp();
  await app.tapControls('Schedule', /January 13/);
  await app.expectTexts('Unassigned');
  await expect(app.findControl('As planned')).toHaveCount(0);

  await app.tapControls('Close', 'Pattern', '1 week', '2 weeks');
  await app.fillField('Day 1 of the cycle', '2027-01-04');
  await expectDayParents(app, 'S'.repeat(28), 'img');
  for (let dayNumber = 8; dayNumber <= 14; dayNumber++) await app.tapControls(new RegExp(`^Day ${dayNumber}, `));
  await expectDayParents(app, 'SSSSSSS JJJJJJJ SSSSSSS JJJJJJJ', 'img');
  await app.tapControls('Save pattern');
  await expectDayParents(app, 'JJJ SSSSSSS JJJJJJJ SSSSSSS JJJJJJJ');
});

test('acceptance 3: a holiday outranks an override on July 4, and a reassignment outranks both', async ({ app }) => {
  await launchWithPattern(app, 'M');
  await app.tapControls(/^Overrides/, 'Add an override', 'Jordan');
  await app.fillField('Name', 'Summer');
  await app.fillField('First day', '2027-06-15');
  await app.fillField('Last day', '2027-08-15');
  await app.tapControls('Save override');
  await app.expectScreen('Overrides');
  await app.tapControls('Back', /^Holidays/, 'Add a holiday', 'Fourth of July', 'Sam', 'Save holiday');
  await app.expectScreen('Holidays');
  await app.tapControls('Back');
  await openMonth(app, 'Jul');

  await app.tapControls(/July 4,/);
  await app.expectTexts(
    'Planned with Sam',
    'Holiday: Fourth of July · from 9:00 AM',
    'You can confirm this day once it arrives.',
  );
  await app.tapControls('Reassign this day');
  await app.expectTexts('Sun, Jul 4 at 6:00 PM, to Jordan');
  await app.tapControls('Reassign');
  await app.expectTexts('Planned with Jordan', 'Reassigned · from 6:00 PM');
  await app.tapControls('Remove reassignment', 'Remove');
  await app.expectTexts('Planned with Sam');
});

test('a deviation keeps its reason, its linked entry and its history, and a reassignment asks before clearing it', async ({
  app,
}) => {
  await launchWithPattern(app, 'C');
  await app.seedRecords('note', [
    { title: 'Waited at the library', body: '', occurredAt: '2027-01-13T18:45:00-06:00' },
  ]);
  await app.tapControls(/January 13/, 'Deviation', 'Save deviation');
  await app.expectTexts('Choose what was different.', 'Choose a parent.');
  await app.fillField('Reason', 'Nobody came.');
  await app.tapControls('No-show', 'Sam', 'Link an entry', /^Waited at the library/, 'Save deviation');

  await app.tapControls('Wednesday, January 13, 2027: Jordan. Deviation', /^Deviation: No-show/, 'Edit');
  await app.fillField('Reason', 'Nobody came by 6:45 PM.');
  await app.tapControls('Save deviation');
  await app.expectTexts('Reason was: Nobody came.', 'Waited at the library', /^Note on Jan 13, 2027, 6:45\sPM/);

  await app.tapControls('Back', /January 13/, 'Reassign this day', 'Reassign');
  await app.expectScreen('This day is already confirmed');
  await app.tapControls('Change it');
  await app.expectTexts('Planned with Sam', 'Not confirmed');
});

test('catch-up confirms one day in one tap and the rest in two, and parenting time counts only confirmed days', async ({
  app,
}) => {
  await launchWithPattern(app, 'MMMMMMMCCCCCCC');
  await app.tapControls(/^Catch up/, 'As planned: Thu, Jan 14');
  await expect(app.findControl('Confirm all 6 days')).toBeVisible();
  await app.tapControls('Back', /^Your nights/);
  await app.expectTexts('13 past days not confirmed · 17 days still to come');
  await expect(app.findByRole('group', 'Actual overnights')).toHaveText(/Sam0%0 nightsJordan100%1 night/);

  await app.tapControls('Back', /^Catch up/, 'Confirm all 6 days', 'Confirm');
  await app.expectTexts('You’re all caught up');
  await app.tapControls('Open the calendar', /^Your nights/);
  await expect(app.findByRole('group', 'Actual overnights')).toHaveText(/Sam42.9%3 nightsJordan57.1%4 nights/);
  await expect(app.findByRole('group', 'Planned overnights')).toHaveText(/Sam45.2%14 nightsJordan54.8%17 nights/);
});

test('changing a pattern asks why, and a change from June 1 leaves May unchanged', async ({ app }) => {
  await launchWithPattern(app, 'M');
  await app.tapControls('Pattern', /^Day 1, /, 'Save pattern');
  await app.expectTexts('Choose whether this starts on a date or corrects a mistake.');
  await app.tapControls('It changes on a date');
  await app.fillField('Applies from', '2027-06-01');
  await app.tapControls('Save pattern');
  await openMonth(app, 'May');
  await app.expectTexts('May 2027');
  await expectDayParents(app, 'S'.repeat(31));
  await app.tapControls('Next month');
  await expectDayParents(app, 'J'.repeat(30));
});

test('correcting a pattern changes every day except a confirmed one', async ({ app }) => {
  await launchWithPattern(app, 'M');
  await app.tapControls(/January 2,/, 'As planned', 'Pattern', 'I’m correcting a mistake', /^Day 1, /, 'Save pattern');
  await expectDayParents(app, `JS${'J'.repeat(29)}`);
  await app.tapControls(/^Pattern history/, /^Main home pattern/);
  await app.expectTexts('Cycle was: Every night with Sam');
});

test('a holiday that ends on the fourth Sunday is refused, and the editor offers 3 days later', async ({ app }) => {
  await launchWithPattern(app, 'M');
  await app.tapControls(/^Holidays/, 'Add a holiday', 'Thanksgiving', 'Alternate each year', 'Increase Start day');
  await app.tapControls('On its own date', /^End date: /, 'Sun', 'Done', 'Save holiday');
  await app.expectTexts(/^In 2026 this end comes before the start/, 'Not saved yet. Check the marked fields.');
  await app.tapControls('Use “3 days later”');
  await app.expectTexts('Thu, Nov 25, 2027, 6:00 PM to Sun, Nov 28, 6:00 PM');
  await app.tapControls(
    'Save holiday',
    /^Thanksgiving Jordan/,
    'Edit',
    'Increase End day',
    'Save holiday',
    'Change both rules',
  );
  await app.expectScreen('Holiday');
  await app.tapControls('Back', /^Thanksgiving Sam/);
  await app.expectTexts('4 days later, 6:00 PM');
});

test('a daytime holiday on the other parent’s night is named on the calendar and the Day sheet', async ({ app }) => {
  await launchWithPattern(app, 'C');
  await app.tapControls(/^Holidays/, 'Add a holiday', 'Mother’s Day', 'Sam', 'Save holiday');
  await app.expectScreen('Holidays');
  await app.tapControls('Back');
  await openMonth(app, 'May');
  const cell = app.findByRole('button', /May 9, 2027: Jordan. Mother’s Day with Sam/);
  await expect(cell).toHaveText(/^9J.S/);
  await cell.click();
  await app.expectTexts('Planned with Jordan', 'Mother’s Day with Sam', 'Visit with Sam, 9:00 AM to 6:00 PM');
});

test('saving a winter break that hides Christmas Day says so first', async ({ app }) => {
  await launchWithPattern(app, 'M');
  await app.seedRecords('holidayRule', [
    buildHoliday(buildBoundary('12-25', '12:00'), '12-25', { name: 'Christmas Day' }),
  ]);
  await app.tapControls(
    /^Holidays/,
    'New holiday',
    'Your own',
    /^Date: /,
    'Dec',
    '24',
    'Done',
    'Increase End day',
    'Increase End day',
  );
  await app.fillField('Name', 'Winter break');
  await app.tapControls('Save holiday');
  await app.expectScreen('This hides Christmas Day');
  await app.tapControls('Cancel', 'Back', 'Back');
  await app.expectTexts('1 rule');
  await app.tapControls(/^Holidays/, 'New holiday', 'Your own', 'Save holiday', 'Save anyway');
  await expect(app.findControl(/^Winter break/)).toBeVisible();
});

test('an override refuses an end before its start, warns beyond 366 days, and can be deleted', async ({ app }) => {
  await launchWithPattern(app, 'M');
  await app.tapControls(/^Overrides/, 'Add an override', 'We take turns');
  await app.fillField('Name', 'School year');
  await app.fillField('First day', '2027-01-18');
  await app.fillField('Last day', '2027-01-17');
  await app.tapControls('Save override');
  await app.expectTexts('The last day can’t be before the first day.');
  await app.fillField('Last day', '2028-01-19');
  await app.expectTexts(/^This override lasts 367 days/);
  await expectDayParents(app, 'SSSSSSS JJJJJJJ SSSSSSS JJJJJJJ', 'img');
  await app.tapControls('Save override', /^School year/, 'Delete override', 'Delete');
  await app.expectTexts('No overrides yet');
});
