import { renderHook } from '@testing-library/react-native';

import { useSingleFlight } from '@/hooks/useSingleFlight';
import { ServicesContext } from '@/services/ServicesContext';

import { createDevice } from '../support/device';

function renderHandler() {
  const device = createDevice();
  return renderHook((task) => useSingleFlight(task), {
    initialProps: async () => undefined,
    wrapper: ({ children }) => <ServicesContext value={device}>{children}</ServicesContext>,
  });
}

test('a new task keeps the identity of the handler, so a memoized child does not render', () => {
  const { result, rerender } = renderHandler();
  const firstHandler = result.current;

  rerender(async () => undefined);

  expect(result.current).toBe(firstHandler);
});

test('the handler runs the task of the latest render', () => {
  const { result, rerender } = renderHandler();
  const latestTask = jest.fn(async () => undefined);
  rerender(latestTask);

  result.current();

  expect(latestTask).toHaveBeenCalledTimes(1);
});
