import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import type { Medication } from '@/models/records';
import { MINUTE_MS } from '@/models/schedule';
import { buildScheduledLog, parseLocalTime } from '@test/builders/doses';
import { buildMedication, buildUser } from '@test/builders/records';
import { pressControl } from '@test/controls';
import { failWith, FakeApi } from '@test/fakes/api';
import { FakePatientServer } from '@test/fakes/patient-server';
import { flushTimers, renderApp } from '@test/render-app';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const TODAY = '2027-01-11';

let api: FakeApi;
let server: FakePatientServer;

beforeEach(() => {
  api = new FakeApi();
  server = new FakePatientServer(api);
});

function addMedication(overrides: Partial<Medication> = {}): Medication {
  const medication = buildMedication({ freeName: 'Zestril', ...overrides });
  server.medications.set(medication.id, medication);
  return medication;
}

async function resumeAt(localTime: string): Promise<void> {
  act(() => focusManager.setFocused(false));
  jest.setSystemTime(parseLocalTime(localTime));
  act(() => focusManager.setFocused(true));
  await flushTimers();
}

async function openToday(time: string): Promise<void> {
  await renderApp(api, buildUser(), { initialUrl: '/today' });
  await resumeAt(`${TODAY} ${time}`);
}

function listStatuses(): string[] {
  return [...server.doseLogs.values()].map(({ status }) => status);
}

it('invites a new patient to add a medication', async () => {
  await openToday('08:05');

  expect(screen.getByText('Add your first medication.')).toBeVisible();
});

it('shows no empty state before the first sync', async () => {
  api.setRoute('GET /medications', failWith());

  await openToday('08:05');

  expect(screen.getByText('You’re offline')).toBeVisible();
});

it('shows a dose as taken while the server does not answer', async () => {
  addMedication();
  api.setRoute('PUT /dose-logs/:id', () => new Promise(() => undefined));
  await openToday('08:05');

  await pressControl('Taken: Zestril');

  expect(screen.getByText('All done for today')).toBeVisible();
});

it('reports a failed write and keeps the dose due', async () => {
  addMedication();
  await openToday('08:05');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'));

  await pressControl('Taken: Zestril');

  expect(screen.getByText(/couldn’t be saved/)).toBeVisible();
  expect(screen.getByText('1 dose due now')).toBeVisible();
});

it('takes all doses of one time, except one that was skipped', async () => {
  addMedication();
  addMedication({ freeName: 'Norvasc' });
  addMedication({ freeName: 'Lipitor' });
  await openToday('08:05');
  await pressControl('Skip: Lipitor');

  await pressControl(/^Take all/);

  expect(listStatuses()).toEqual(['skipped', 'taken', 'taken']);
});

it('makes a snoozed dose due again after 15 minutes', async () => {
  addMedication();
  await openToday('08:05');

  await pressControl('Snooze: Zestril');
  expect(screen.getByText('Next dose at 8:20 AM')).toBeVisible();
  await flushTimers(16 * MINUTE_MS);

  expect(screen.getByText('1 dose due now')).toBeVisible();
});

it('records a missed dose as taken late', async () => {
  addMedication();
  await openToday('10:01');

  await pressControl('Taken late: Zestril');

  expect(screen.getByText('Taken late')).toBeVisible();
  expect(listStatuses()).toEqual(['taken']);
});

it('links a missed dose to its guidance', async () => {
  const { id } = addMedication();
  await openToday('10:01');

  await pressControl('What to do: Zestril');

  expect(screen).toHavePathname(`/medication/${id}`);
  expect(screen).toHaveSearchParams({ id, topic: 'missedDose' });
});

it('gives general advice for a missed dose of a free-text medication', async () => {
  addMedication();
  await openToday('10:01');

  await pressControl('What to do: Zestril');

  expect(screen.getByText(/don’t double the next dose/)).toBeVisible();
});

it('names the next dose on a day without any', async () => {
  addMedication({ startDate: '2027-01-12' });

  await openToday('15:00');

  expect(screen.getByText('Next dose: Tomorrow, 8:00 AM')).toBeVisible();
});

it('corrects a dose of an earlier day', async () => {
  const log = buildScheduledLog(addMedication(), '2027-01-09 08:00');
  server.doseLogs.set(log.id, log);
  await openToday('07:00');
  await pressControl(/January 9/, 'radio');
  await pressControl(/Zestril/);

  await pressControl('Skipped', 'radio');

  expect(listStatuses()).toEqual(['skipped']);
});

it('logs an as-needed dose once on a double tap, and shows its time', async () => {
  addMedication({ frequency: 'asNeeded', times: [] });
  await openToday('13:20');

  fireEvent.press(screen.getByRole('button', { name: 'Log dose: Zestril' }));
  await flushTimers(150);
  await pressControl('Log dose: Zestril');

  expect(listStatuses()).toEqual(['taken']);
  expect(screen.getByText('Today, 1:20 PM')).toBeVisible();
});

it('moves an as-needed dose to its corrected time', async () => {
  addMedication({ frequency: 'asNeeded', times: [] });
  await openToday('13:20');
  await pressControl('Log dose: Zestril');
  fireEvent.press(screen.getByText(/· as needed/));
  await flushTimers();

  await pressControl('I took it at another time');
  fireEvent.changeText(screen.getByTestId('picker-input'), '09:45');
  await flushTimers();

  expect(screen.getByRole('heading', { name: '9:45 AM' })).toBeVisible();
});

it('keeps a due dose in view past midnight', async () => {
  addMedication({ times: ['23:30'] });
  await openToday('23:59');

  await flushTimers(2 * MINUTE_MS);

  expect(screen.getByText('Yesterday, 11:30 PM · due now')).toBeVisible();
});

it('returns from the background on the new day, not on the selected one', async () => {
  addMedication();
  await openToday('12:00');
  await pressControl(/January 9/, 'radio');

  await resumeAt('2027-01-12 08:30');

  expect(screen.getByRole('radio', { name: /January 12/ })).toBeChecked();
  expect(screen.getByText('1 dose due now')).toBeVisible();
});

describe('a medication that turns red', () => {
  const BANNER_TEXT = /Zestril.*possible raised risk/;

  async function openWithRedMedication(): Promise<void> {
    const { id } = addMedication();
    await openToday('07:00');
    server.assessments.set(id, { color: 'red' });
    await resumeAt(`${TODAY} 07:10`);
  }

  it('gets a banner and a badge', async () => {
    await openWithRedMedication();

    expect(screen.getByText(BANNER_TEXT)).toBeVisible();
    expect(screen.getByText('Possible raised risk')).toBeVisible();
  });

  it('keeps only its badge once dismissed', async () => {
    await openWithRedMedication();

    await pressControl(/^Dismiss the alert/);
    await resumeAt(`${TODAY} 07:20`);

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    expect(screen.getByText('Possible raised risk')).toBeVisible();
  });

  it('has no banner if the patient saw it before opening Today', async () => {
    const { id } = addMedication();
    server.assessments.set(id, { color: 'red' });
    await renderApp(api, buildUser(), { initialUrl: '/medications' });
    await pressControl(/Zestril/);
    await pressControl('Back');

    await pressControl(/Today/, 'tab');

    expect(screen).toHavePathname('/today');
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  it('keeps its banner after the patient opens only the missed-dose guidance', async () => {
    await openWithRedMedication();
    await resumeAt(`${TODAY} 10:01`);

    await pressControl('What to do: Zestril');
    await pressControl('Back');

    expect(screen.getByText(BANNER_TEXT)).toBeVisible();
  });

  it('gets another banner when a dismissed red resolves and returns', async () => {
    await openWithRedMedication();
    await pressControl(/^Dismiss the alert/);
    const redAssessments = [...server.assessments];
    server.assessments.clear();
    await resumeAt(`${TODAY} 07:20`);

    for (const [id, assessment] of redAssessments) server.assessments.set(id, assessment);
    await resumeAt(`${TODAY} 07:30`);

    expect(screen.getByText(BANNER_TEXT)).toBeVisible();
  });

  it('has no banner once the patient has opened it', async () => {
    await openWithRedMedication();

    await pressControl(BANNER_TEXT);
    act(() => router.back());
    await flushTimers();

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});
