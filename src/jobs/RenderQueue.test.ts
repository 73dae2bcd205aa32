import { RenderQueue } from './RenderQueue';

test('waiting tasks run by priority and then in order of arrival', async () => {
  const queue = new RenderQueue();
  const runOrder = [];
  const priorities = ['background', 'thumbnail', 'interactive', 'thumbnail'];
  await Promise.all(priorities.map((priority, index) => queue.runTask(priority, async () => runOrder.push(index))));
  expect(runOrder).toEqual([0, 2, 1, 3]);
});

test('a failed task does not block the next one', async () => {
  const queue = new RenderQueue();
  const results = await Promise.allSettled([
    queue.runTask('export', () => Promise.reject(new Error())),
    queue.runTask('export', async () => 1),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('an aborted task is skipped', async () => {
  await expect(new RenderQueue().runTask('export', async () => 1, AbortSignal.abort())).rejects.toThrow('aborted');
});
