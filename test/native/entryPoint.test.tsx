import { createElement } from 'react';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';

import '../../index';
import { createLibsqlDriver } from '../fakes/createLibsqlDriver';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
// jest-expo has no mock of this library's Android modules.
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  getPresentedNotificationsAsync: async () => [],
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US', currencyCode: null }],
  getCalendars: () => [{ timeZone: 'America/Chicago', uses24hourClock: false, firstWeekday: 1 }],
}));
jest.mock('expo-crypto', () => {
  const { generateUuid, hashText } = jest.requireActual('../fakes/nodeCryptoProvider').nodeCryptoProvider;
  return {
    CryptoDigestAlgorithm: {},
    randomUUID: generateUuid,
    digestStringAsync: (_algorithm, text) => hashText(text),
  };
});

// With a cold cache, the first render includes transforming React Native's lazily required modules.
const WAIT_OPTIONS = { timeout: 120_000 };

/** Backs expo-sqlite's database object with libsql. */
async function mockDatabase() {
  const connection = await createLibsqlDriver().openConnection();
  openDatabaseAsync.mockResolvedValue({
    execAsync: connection.executeScript,
    closeAsync: connection.closeConnection,
    prepareAsync: async (sql) => ({
      executeForRawResultAsync: async (parameters) => ({
        getAllAsync: () => connection.executeStatement(sql, parameters),
      }),
      finalizeAsync: async () => undefined,
    }),
  });
  return connection;
}

function renderRootComponent() {
  render(createElement(registerRootComponent.mock.calls[0][0]));
}

async function pressTexts(...texts) {
  for (const text of texts) fireEvent.press(await screen.findByText(text, {}, WAIT_OPTIONS));
}

test('the production entry point runs first run and saves an incident in the data directory', async () => {
  const connection = await mockDatabase();
  renderRootComponent();

  await pressTexts('I understand and accept');
  fireEvent.changeText(await screen.findByLabelText('Your name', {}, WAIT_OPTIONS), 'Sam');
  fireEvent.changeText(screen.getByLabelText('Other parent’s name'), 'Jordan');
  fireEvent.changeText(screen.getByLabelText('Child’s name'), 'Mia');
  await pressTexts('Continue', 'Not now', 'Incident', 'School', 'No lunch');

  // A host element receives a new props object whenever its component renders.
  const listUnrelatedProps = () =>
    ['Witnesses', 'No lunch', 'Save incident'].map((label) => screen.getByLabelText(label).props);
  const propsBeforeTyping = listUnrelatedProps();
  fireEvent.changeText(screen.getByLabelText('What did you see or hear?'), 'The teacher wrote at 11:50.');
  listUnrelatedProps().forEach((props, index) => expect(props === propsBeforeTyping[index]).toBe(true));

  await pressTexts('Save incident');
  await screen.findByText('Incident saved', {}, WAIT_OPTIONS);
  expect(await connection.executeStatement('SELECT scenario, description FROM incidents', [])).toEqual([
    ['No lunch', 'The teacher wrote at 11:50.'],
  ]);
  expect(openDatabaseAsync.mock.lastCall[2]).toMatch(/\/evenkeel\/?$/);
}, 400_000);

test('a database from a newer version gets its own screen, and Try again opens it again', async () => {
  const connection = await mockDatabase();
  await connection.executeScript('PRAGMA user_version = 9999');
  renderRootComponent();
  expect(await screen.findByText(/newer version of Evenkeel/, {}, WAIT_OPTIONS)).toBeOnTheScreen();

  openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
  await pressTexts('Try again');
  expect(await screen.findByText(/restart it, and try again/, {}, WAIT_OPTIONS)).toBeOnTheScreen();

  await connection.executeScript('PRAGMA user_version = 0');
  await pressTexts('Try again');
  expect(await screen.findByText('I understand and accept', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});
