import { fireEvent, screen } from '@testing-library/react-native';

import type { ScreeningResult } from '@/api/generated';
import { Screen } from '@/ui/components';
import { ScreeningResultView } from '@/ui/screening/screening-result-view';
import { buildPairFinding, buildScreenedMedicine } from '@test/builders/screened-medicines';
import { buildGap, buildScreeningResult } from '@test/builders/screening';
import { renderElement } from '@test/render';

const coumadin = buildScreenedMedicine({ name: 'Coumadin' });
const brufen = buildScreenedMedicine({ name: 'Brufen' });
const panadol = buildScreenedMedicine({ name: 'Panadol', isSubject: false });
const syrup = buildScreenedMedicine({ name: 'Syrup', isSubject: false, isAssessed: false });

async function renderResult(overrides: Partial<ScreeningResult>): Promise<void> {
  await renderElement(
    <Screen hasSafetyNotice>
      <ScreeningResultView result={buildScreeningResult(overrides)} />
    </Screen>,
  );
}

test('a finding after the worst one expands when pressed', async () => {
  await renderResult({
    color: 'red',
    medicines: [coumadin, brufen, panadol],
    findings: [buildPairFinding(coumadin, brufen), buildPairFinding(coumadin, panadol, 'orange')],
  });
  expect(screen.queryByText('Consequence of Coumadin with Panadol.')).toBeNull();

  fireEvent.press(screen.getByText('Moderate'));

  expect(screen.getByText('Consequence of Coumadin with Panadol.')).toBeOnTheScreen();
});

test('the cell of an unchecked pair explains the gap', async () => {
  await renderResult({ hasPatient: true, medicines: [coumadin, syrup] });

  fireEvent.press(screen.getByRole('button', { name: 'Coumadin and Syrup: Not checked' }));

  expect(screen.getByText(/We lack safety information for Syrup/)).toBeOnTheScreen();
});

test("a screen reader gets a row's clear pairs from its label", async () => {
  await renderResult({ hasPatient: true, medicines: [coumadin, brufen, panadol] });

  expect(
    screen.getByLabelText(
      'Panadol, current medication. No interaction found with Coumadin and Brufen',
    ),
  ).toBeOnTheScreen();
});

test('a grey result names the withheld section', async () => {
  const gap = buildGap({ reason: 'sectionNotShared', section: 'allergy', preventsGreen: true });

  await renderResult({ color: 'grey', hasPatient: true, medicines: [brufen], profileGaps: [gap] });

  expect(screen.getByTestId('screening-status')).toHaveTextContent(
    /Not assessed.*Not checked: Allergies/,
  );
});

test('the summary names withheld medications before sections that allow a green', async () => {
  const sections = ['riskFactor', 'history', 'lifestyle', 'medications'] as const;
  const profileGaps = sections.map((section) =>
    buildGap({ reason: 'sectionNotShared', section, preventsGreen: section === 'medications' }),
  );

  await renderResult({ color: 'grey', hasPatient: true, medicines: [brufen], profileGaps });

  expect(screen.getByTestId('screening-status')).toHaveTextContent(/Not checked: Medications/);
});
