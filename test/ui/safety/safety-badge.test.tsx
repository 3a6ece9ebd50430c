import { screen } from '@testing-library/react-native';
import noop from 'lodash/noop';

import { en } from '@/i18n/en';
import { ALERT_STATES } from '@/models/alert-state';
import { Screen, Sheet } from '@/ui/components';
import { SafetyBadge } from '@/ui/safety';
import { renderElement } from '@test/render';

test.each(ALERT_STATES)('the %s badge shows its label', async (state) => {
  await renderElement(
    <Screen hasSafetyNotice>
      <SafetyBadge state={state} />
    </Screen>,
  );

  expect(screen.getByText(en.safety.state[state])).toBeVisible();
});

test('a screen that allows safety colors shows the standing notice', async () => {
  await renderElement(<Screen hasSafetyNotice />);

  expect(screen.getByText(en.safety.notice)).toBeVisible();
});

describe('without the standing notice', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(noop));
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('a badge on a screen throws', async () => {
    const rendering = renderElement(
      <Screen>
        <SafetyBadge state="red" />
      </Screen>,
    );

    await expect(rendering).rejects.toThrow('hasSafetyNotice');
  });

  test('a badge in a sheet throws although the screen has the notice', async () => {
    const rendering = renderElement(
      <Screen hasSafetyNotice>
        <Sheet isVisible title="Result" onClose={noop}>
          <SafetyBadge state="red" />
        </Sheet>
      </Screen>,
    );

    await expect(rendering).rejects.toThrow('hasSafetyNotice');
  });
});
