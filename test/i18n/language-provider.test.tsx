import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';
import { getLocales, type Locale } from 'expo-localization';

import { ar } from '@/i18n/ar';
import { LANGUAGE_STORAGE_KEY } from '@/i18n/language-provider';
import { LanguageToggle } from '@/ui/language/language-toggle';
import { createFakeLayoutDirection } from '@test/fakes/services';
import { renderElement } from '@test/render';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

async function selectArabic(): Promise<void> {
  await userEvent.press(screen.getByRole('radio', { name: 'العربية' }));
}

test('the first launch uses the device language', async () => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'ar' } as Locale]);

  await renderElement(<LanguageToggle />, { language: null });

  expect(screen.getByRole('radio', { name: 'العربية' })).toBeChecked();
});

test('the selected language is stored', async () => {
  await renderElement(<LanguageToggle />);

  await selectArabic();

  expect(await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY)).toBe('ar');
});

test('selecting Arabic applies the right-to-left direction', async () => {
  const { layoutDirection } = await renderElement(<LanguageToggle />);

  await selectArabic();

  expect(layoutDirection.applyDirection).toHaveBeenLastCalledWith('rtl');
});

test('confirming the prompt restarts the app once', async () => {
  const { layoutDirection } = await renderElement(<LanguageToggle />);
  await selectArabic();

  await userEvent.press(screen.getByRole('button', { name: ar.language.restartNow }));

  expect(layoutDirection.restartApp).toHaveBeenCalledTimes(1);
});

test('a restart that did not change the direction does not prompt again', async () => {
  await renderElement(<LanguageToggle />, {
    language: 'ar',
    services: { layoutDirection: createFakeLayoutDirection('ltr') },
  });

  expect(screen.queryByText(ar.language.restartTitle)).toBeNull();
});
