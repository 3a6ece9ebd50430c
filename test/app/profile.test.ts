import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import { PROFILE_KINDS } from '@/models/profile/sections';
import type { ProfileEntry } from '@/models/records';
import { buildVocabularyItem } from '@test/builders/profile';
import {
  buildMedication,
  buildProduct,
  buildProfileEntry,
  buildUser,
} from '@test/builders/records';
import { buildFinding, buildGap } from '@test/builders/screening';
import { pressControl } from '@test/controls';
import { createPage, failWith, FakeApi } from '@test/fakes/api';
import { FakePatientServer } from '@test/fakes/patient-server';
import type { RenderOptions } from '@test/render';
import { renderApp } from '@test/render-app';

let api: FakeApi;
let server: FakePatientServer;

beforeEach(() => {
  api = new FakeApi();
  server = new FakePatientServer(api);
  const penicillins = buildVocabularyItem({ quickPickKinds: ['allergy'] });
  api.setRoute('GET /vocabulary', () => createPage([penicillins]));
});

async function renderProfile(entries: ProfileEntry[] = [], options?: RenderOptions): Promise<void> {
  for (const entry of entries) server.profileEntries.set(entry.id, entry);
  await renderApp(api, buildUser(), { initialUrl: '/profile', ...options });
}

async function chooseFreeText(text: string): Promise<void> {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await pressControl(/^Use “/);
}

function listServerEntries(): ProfileEntry[] {
  return [...server.profileEntries.values()].filter(({ deletedAt }) => !deletedAt);
}

function reportGap({ id, label }: ProfileEntry): void {
  const suggestions = [{ code: 'penicillins', nameEn: 'Penicillins', nameAr: 'البنسلينات' }];
  const gap = buildGap({ recordId: id, nameEn: label, preventsGreen: true, suggestions });
  api.setRoute('GET /assessments', () => ({ ...server.assessMedications(), profileGaps: [gap] }));
}

test.each(PROFILE_KINDS)('free text is added as %s', async (kind) => {
  await renderProfile();

  await pressControl(new RegExp(i18n.t(`profile.kind.${kind}.add`, { lng: 'en' })));
  await chooseFreeText('  My own words ');
  await pressControl('Save');

  expect(listServerEntries()).toMatchObject([{ kind, label: 'My own words', code: null }]);
});

test('a past reaction is saved with its code and what happened', async () => {
  await renderProfile();

  await pressControl(/Add a past reaction/);
  fireEvent.changeText(screen.getByRole('searchbox'), 'البنسلين');
  await pressControl(/^Penicillins/);
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'A rash ');
  await pressControl('Save');

  expect(listServerEntries()).toMatchObject([{ code: 'penicillins', note: 'A rash' }]);
});

test('a quick pick pressed twice at once adds one entry', async () => {
  await renderProfile();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Penicillins' }));
  await pressControl('Penicillins', 'checkbox');

  expect(listServerEntries()).toHaveLength(1);
});

test('a recorded entry cannot be chosen again, even by a synonym', async () => {
  await renderProfile([buildProfileEntry()]);

  await pressControl(/Add an allergy/);
  fireEvent.changeText(screen.getByRole('searchbox'), 'penicillin');

  expect(screen.getAllByText('In your profile')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: /^Use “/ })).toBeNull();
});

test('a label of 121 characters is refused with its reason', async () => {
  await renderProfile();

  await pressControl(/Add an allergy/);
  fireEvent.changeText(screen.getByRole('searchbox'), 'x'.repeat(121));

  expect(screen.getByRole('alert')).toHaveTextContent(/120 characters/);
  expect(screen.queryByRole('button', { name: /^Use “/ })).toBeNull();
});

test('replacing a coded name with free text removes the code', async () => {
  await renderProfile([buildProfileEntry()]);

  await pressControl('Penicillins');
  await pressControl('Allergic to: Penicillins');
  await chooseFreeText('Kiwi');
  await pressControl('Save');

  expect(listServerEntries()).toMatchObject([{ label: 'Kiwi', code: null }]);
});

test('a coded entry is named in the current language', async () => {
  await renderProfile([buildProfileEntry()], { language: 'ar' });

  expect(screen.getByRole('button', { name: 'البنسلينات' })).toBeOnTheScreen();
});

test('an unresolved allergy opened by a link can be marked as not a medicine', async () => {
  const entry = buildProfileEntry({ label: 'Kiwi', code: null });
  reportGap(entry);
  await renderProfile([entry], { initialUrl: `/profile?entryId=${entry.id}` });

  await pressControl(/This is not a medicine/, 'checkbox');
  await pressControl('Save');

  expect(listServerEntries()).toMatchObject([{ label: 'Kiwi', code: 'not-a-medicine' }]);
});

test('a suggestion that the profile already holds is not saved twice', async () => {
  const entry = buildProfileEntry({ label: 'penicilin', code: null });
  reportGap(entry);
  await renderProfile([entry, buildProfileEntry()]);

  await pressControl('penicilin, not recognized');
  await pressControl(/I meant/);

  expect(screen.getByText('This is already in your profile.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Undo restores a deleted entry under a new ID', async () => {
  const entry = buildProfileEntry({ note: 'A rash' });
  await renderProfile([entry]);

  await pressControl('Penicillins');
  await pressControl('Delete');
  await pressControl('Undo');

  expect(listServerEntries()).toMatchObject([{ code: entry.code, note: 'A rash' }]);
  expect(listServerEntries()[0]?.id).not.toBe(entry.id);
});

test('closing the sheet with an edited note asks first', async () => {
  await renderProfile([buildProfileEntry()]);

  await pressControl('Penicillins');
  fireEvent.changeText(screen.getByLabelText('Note'), 'A rash');
  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed write is shown and keeps the note', async () => {
  await renderProfile([buildProfileEntry()]);
  await pressControl('Penicillins');
  fireEvent.changeText(screen.getByLabelText('Note'), 'A rash');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('The disk is full.'));

  await pressControl('Save');

  expect(screen.getByText(/couldn’t save this change/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A rash')).toBeOnTheScreen();
});

test('a change that makes a medication red names it', async () => {
  const medication = buildMedication({ product: buildProduct() });
  server.medications.set(medication.id, medication);
  await renderProfile();
  server.findings = [buildFinding({ subjectId: medication.id })];

  await pressControl('Penicillins', 'checkbox');

  expect(screen.getByRole('button', { name: /Amoxil/ })).toHaveTextContent(/Possible raised risk/);
});

test('a profile that never loaded is not shown as empty', async () => {
  api.setRoute('GET /profile-entries', failWith(500));

  await renderProfile();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText('Allergies')).toBeNull();
});
