import { CancelledError, createCancellableListener } from '@/lib/cancellableProgress';

jest.useRealTimers();

test('a timer can cancel work that never leaves the microtask queue', async () => {
  const controller = new AbortController();
  const onProgress = createCancellableListener(controller.signal, () => undefined);
  setTimeout(() => controller.abort());

  await expect(onProgress(0)).rejects.toThrow(CancelledError);
});

test('a thousand reports cause one step for each two percent', async () => {
  const onStep = jest.fn();
  const onProgress = createCancellableListener(new AbortController().signal, onStep);

  for (let index = 0; index <= 1_000; index++) await onProgress(index / 1_000);

  expect(onStep).toHaveBeenCalledTimes(51);
  expect(onStep).toHaveBeenLastCalledWith(1);
});

test('a cancelled task reports no further step', async () => {
  const onStep = jest.fn();
  const onProgress = createCancellableListener(AbortSignal.abort(), onStep);

  await expect(onProgress(0.5)).rejects.toThrow(CancelledError);
  expect(onStep).not.toHaveBeenCalled();
});
