import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import noop from 'lodash/noop';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { getLanguageDirection, isLanguage, type Direction, type Language } from '@/models/language';
import { useServices } from '@/providers/services-provider';

import { i18n } from './i18n';

export const LANGUAGE_STORAGE_KEY = 'tiryaq.language';

interface LanguageState {
  language: Language;
  isRestartPromptVisible: boolean;
}

interface LanguageContextValue extends LanguageState {
  /** The direction of the running layout. It differs from the language's until a restart. */
  direction: Direction;
  changeLanguage: (language: Language) => Promise<void>;
  dismissRestartPrompt: () => void;
}

const LanguageContext = createContext<LanguageContextValue | null>(null);

function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'en'
  );
}

async function readStoredLanguage(): Promise<Language | null> {
  const storedValue = await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY).catch(() => null);
  return isLanguage(storedValue) ? storedValue : null;
}

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { layoutDirection } = useServices();
  const direction = layoutDirection.getDirection();
  const [state, setState] = useState<LanguageState | null>(null);

  const activateLanguage = useCallback(
    async (language: Language, { canPrompt }: { canPrompt: boolean }) => {
      const requiredDirection = getLanguageDirection(language);
      layoutDirection.applyDirection(requiredDirection);
      // After a failed write the language still applies until the app closes.
      await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, language).catch(noop);
      await i18n.changeLanguage(language);
      setState({ language, isRestartPromptVisible: canPrompt && requiredDirection !== direction });
    },
    [direction, layoutDirection],
  );

  useEffect(() => {
    // A stored language has had its prompt. Prompting again would loop on a device where the
    // restart does not change the direction.
    void readStoredLanguage().then((storedLanguage) =>
      activateLanguage(storedLanguage ?? getDeviceLanguage(), { canPrompt: !storedLanguage }),
    );
  }, [activateLanguage]);

  const contextValue = useMemo<LanguageContextValue | null>(
    () =>
      state && {
        ...state,
        direction,
        changeLanguage: (language) =>
          activateLanguage(language, { canPrompt: language !== state.language }),
        dismissRestartPrompt: () => setState({ ...state, isRestartPromptVisible: false }),
      },
    [activateLanguage, direction, state],
  );

  return contextValue && <LanguageContext value={contextValue}>{children}</LanguageContext>;
}

export function useLanguage(): LanguageContextValue {
  const contextValue = useContext(LanguageContext);
  if (!contextValue) throw new Error('useLanguage requires a LanguageProvider ancestor.');
  return contextValue;
}
