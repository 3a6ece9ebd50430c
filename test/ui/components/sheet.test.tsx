import { screen } from '@testing-library/react-native';
import noop from 'lodash/noop';
import { Modal } from 'react-native';

import { Sheet } from '@/ui/components';
import { renderElement } from '@test/render';

test('on iOS, a sheet inside a sheet presents no second modal', async () => {
  await renderElement(
    <Sheet isVisible title="Outer" onClose={noop}>
      <Sheet isVisible title="Inner" onClose={noop} />
    </Sheet>,
  );

  expect(screen.getByRole('heading', { name: 'Inner' })).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});
