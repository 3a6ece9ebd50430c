import { screen } from '@testing-library/react-native';

import { isolateText } from '@/i18n';
import { Text } from '@/ui/components';
import { renderElement } from '@test/render';

test('a Latin strength keeps its order in Arabic', async () => {
  await renderElement(<Text>625 mg</Text>, { language: 'ar' });

  expect(screen.getByText(isolateText('625 mg'))).toBeVisible();
});

test('a Latin name aligns with the Arabic text around it', async () => {
  await renderElement(<Text>Augmentin</Text>, { language: 'ar' });

  expect(screen.getByText('Augmentin')).toHaveStyle({ writingDirection: 'rtl' });
});
