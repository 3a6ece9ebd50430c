import { fireEvent, screen } from 'expo-router/testing-library';

import type { PrescriptionResponse } from '@/api/generated';
import { buildPrescriptionItem } from '@test/builders/patients';
import { buildUser } from '@test/builders/records';
import { buildFinding } from '@test/builders/screening';
import { failWith, FakeFailure } from '@test/fakes/api';
import { FakeProfessionalServer } from '@test/fakes/professional-server';
import { FakeWebSocket } from '@test/fakes/web-socket';
import { flushTimers, renderApp } from '@test/render-app';

let server: FakeProfessionalServer;
let draft: PrescriptionResponse;

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushTimers();
  await flushTimers();
}

async function openDraft(role: 'doctor' | 'pharmacist' = 'doctor'): Promise<void> {
  await renderApp(server.api, buildUser({ role }), { initialUrl: `/prescription/${draft.id}` });
  await flushTimers();
}

async function editDose(dose: string): Promise<void> {
  await pressButton(/^Edit the dose/);
  fireEvent.changeText(screen.getByLabelText('Dose'), dose);
  await pressButton('Done');
}

async function finaliseDraft(): Promise<void> {
  await pressButton('Finalise');
  await pressButton('Finalise prescription');
}

function saveOnAnotherDevice(overrides: Partial<PrescriptionResponse> = {}): void {
  const items = [buildPrescriptionItem(server.product, { dose: '3 capsules' })];
  server.storePrescription({ ...draft, items, updatedAt: '2027-01-02T00:00:00Z', ...overrides });
}

async function emitPrescriptionsEvent(): Promise<void> {
  FakeWebSocket.getLatest().emitMessage('prescriptions');
  await flushTimers(1000);
}

function addRedFinding(): void {
  server.findings = [buildFinding({ subjectId: server.product.id })];
}

function getStoredDraft(): PrescriptionResponse | undefined {
  return server.prescriptions.get(draft.id);
}

beforeEach(() => {
  server = new FakeProfessionalServer();
  draft = server.storePrescription();
});

describe('a draft', () => {
  test('saves the quick choices', async () => {
    await openDraft();
    await pressButton(/^Edit the dose/);
    fireEvent.press(screen.getByRole('radio', { name: '2 capsules' }));
    fireEvent.press(screen.getByRole('radio', { name: 'As needed' }));
    await pressButton('Done');

    await pressButton('Save draft');

    expect(getStoredDraft()?.items).toMatchObject([{ dose: '2 capsules', frequency: 'As needed' }]);
    expect(screen.getByText('Draft saved')).toBeOnTheScreen();
  });

  test('offers no daily frequency for a weekly medicine', async () => {
    server.product.isUsuallyWeekly = true;
    await openDraft();

    await pressButton(/^Edit the dose/);

    expect(screen.getByRole('radio', { name: 'Once a week' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Once a day' })).toBeNull();
  });

  test('keeps its edits when the save fails', async () => {
    await openDraft();
    await editDose('750 mg');
    server.api.setRoute('PUT /prescriptions/:id', failWith());

    await pressButton('Save draft');

    expect(screen.getByText(/^Not saved\. Can’t connect/)).toBeVisible();
    expect(screen.getByText(/750 mg/)).toBeVisible();
  });

  test('keeps an edit made while a save is in progress', async () => {
    await openDraft();
    server.api.intercept = async (request, handler) => {
      await new Promise((resolve) => setTimeout(resolve, 5000));
      return handler(request);
    };
    await pressButton('Save draft');

    await editDose('750 mg');
    await flushTimers(5000);

    expect(screen.getByText(/750 mg/)).toBeVisible();
  });

  test('asks before discarding edits', async () => {
    await openDraft();
    await editDose('750 mg');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('restores a removed item on undo', async () => {
    await openDraft();
    await pressButton(/^Remove/);

    await pressButton('Undo');

    expect(screen.getByText(/1 tablet/)).toBeVisible();
  });

  test("follows another device's save once its own edits are saved", async () => {
    await openDraft();
    await editDose('750 mg');
    await pressButton('Save draft');
    saveOnAnotherDevice();

    await emitPrescriptionsEvent();

    expect(screen.getByText(/3 capsules/)).toBeVisible();
  });

  test('keeps its edits when another device saves', async () => {
    await openDraft();
    await editDose('750 mg');
    saveOnAnotherDevice();

    await emitPrescriptionsEvent();

    expect(screen.getByText(/750 mg/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Use the other version' })).toBeVisible();
  });

  test('is deleted after a confirmation', async () => {
    await openDraft();
    await pressButton('Delete draft');

    await pressButton('Delete');

    expect(getStoredDraft()).toBeUndefined();
  });

  test('opens an item with the considerations for its patient', async () => {
    await openDraft();

    await pressButton(/^Amoxil/);

    expect(screen).toHavePathname(`/product/${server.product.id}`);
    expect(screen).toHaveSearchParams({ id: server.product.id, patientId: server.patient.id });
  });
});

describe('finalising', () => {
  test('is not offered to a pharmacist', async () => {
    await openDraft('pharmacist');

    expect(screen.getByRole('button', { name: 'Save draft' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Finalise' })).toBeNull();
  });

  test('requires a dose and a frequency', async () => {
    await openDraft();
    await editDose(' ');

    await pressButton('Finalise');

    expect(screen.getByText('Each medicine needs a dose and a frequency.')).toBeVisible();
  });

  test('is not possible while the screening fails', async () => {
    server.api.setRoute('POST /screen', failWith(500));
    await openDraft();

    await finaliseDraft();

    expect(getStoredDraft()?.status).toBe('draft');
  });

  test('requires each red finding to be acknowledged', async () => {
    addRedFinding();
    await openDraft();

    await finaliseDraft();

    expect(screen.getByText('Tick each red finding to continue.')).toBeOnTheScreen();
    expect(server.api.listRequests('POST', '/prescriptions')).toEqual([]);
  });

  test('makes the prescription read-only', async () => {
    addRedFinding();
    await openDraft();
    await pressButton('Finalise');
    fireEvent.press(screen.getByRole('checkbox'));

    await pressButton('Finalise prescription');

    expect(screen.getByText('It doesn’t change the patient’s medication list.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Edit|Remove|Delete|Save|Add)/ })).toBeNull();
  });

  test('shows a red finding that appeared after the last screening', async () => {
    await openDraft();
    addRedFinding();

    await finaliseDraft();

    expect(screen.getByText(/^The latest check has new red findings/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  test("offers another device's version after a conflict", async () => {
    await openDraft();
    server.api.intercept = (request, handler) => {
      if (request.path.endsWith('/finalise')) saveOnAnotherDevice();
      return handler(request);
    };
    await finaliseDraft();

    await pressButton('Use the other version');

    expect(screen.getByText(/3 capsules/)).toBeVisible();
  });

  test('succeeds on a retry after a lost response', async () => {
    await openDraft();
    server.api.intercept = (request, handler) => {
      const response = handler(request);
      if (request.path.endsWith('/finalise')) throw new FakeFailure();
      return response;
    };
    await finaliseDraft();

    await pressButton('Finalise prescription');

    expect(screen.getByText(/^Finalised/)).toBeVisible();
  });

  test('reports that another device finalised different items', async () => {
    await openDraft();
    saveOnAnotherDevice({ status: 'final', result: server.screenProduct() });

    await finaliseDraft();

    expect(screen.getByText(/^Already finalised on another device/)).toBeVisible();
    expect(screen.getByText(/3 capsules/)).toBeVisible();
  });
});
