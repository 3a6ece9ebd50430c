import { createFormatters, isolateText } from '@/i18n';

const arabic = createFormatters('ar');
const english = createFormatters('en');

test('an Arabic date is Gregorian with the digits 0-9', () => {
  expect(arabic.formatDate('2027-01-04')).toBe('4 يناير 2027');
});

test('a time of day is shown on the 12-hour clock', () => {
  expect([english.formatTime('14:05'), arabic.formatTime('14:05')]).toEqual(['2:05 PM', '2:05 م']);
});

test('a small dose keeps all its decimals', () => {
  expect(arabic.formatNumber(0.0625)).toBe('0.0625');
});

test('an English list has "and" before its last item', () => {
  expect(english.formatList(['A', 'B', 'C'])).toBe('A, B and C');
});

test('an Arabic list isolates each item', () => {
  expect(arabic.formatList(['A', 'B'])).toBe(`${isolateText('A')} و${isolateText('B')}`);
});

test('a bilingual field is selected by language', () => {
  expect(arabic.selectLocalizedText({ nameEn: 'Aspirin', nameAr: 'أسبرين' }, 'name')).toBe(
    'أسبرين',
  );
});

test('an empty Arabic field falls back to English', () => {
  expect(arabic.selectLocalizedText({ nameEn: 'Aspirin', nameAr: '' }, 'name')).toBe('Aspirin');
});
