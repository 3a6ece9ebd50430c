import { buildInteractionGrid } from '@/models/interaction-grid';
import { buildPairFinding, buildScreenedMedicine } from '@test/builders/screened-medicines';
import { buildScreeningResult } from '@test/builders/screening';

test.each([
  { colors: [], isAssessed: true, expected: 'clear' },
  { colors: ['green'], isAssessed: true, expected: 'minor' },
  { colors: ['orange', 'red'], isAssessed: true, expected: 'red' },
  { colors: [], isAssessed: false, expected: 'unchecked' },
  { colors: ['green'], isAssessed: false, expected: 'unchecked' },
  { colors: ['orange'], isAssessed: false, expected: 'orange' },
] as const)(
  'a pair with findings $colors and isAssessed $isAssessed is $expected',
  ({ colors, isAssessed, expected }) => {
    const [first, second] = [buildScreenedMedicine(), buildScreenedMedicine({ isAssessed })];
    const findings = colors.map((color) => buildPairFinding(second, first, color));

    const rows = buildInteractionGrid(
      buildScreeningResult({ medicines: [first, second], findings }),
    );

    expect(rows[1]?.pairs[0]?.state).toBe(expected);
  },
);

test('two current medications have no cell', () => {
  const medicines = [false, true, false, true].map((isSubject) =>
    buildScreenedMedicine({ isSubject }),
  );

  const rows = buildInteractionGrid(buildScreeningResult({ medicines }));

  expect(rows.map(({ pairs }) => pairs.length)).toEqual([0, 1, 2, 2]);
});
