/** Like `Promise.all`, but rejects only after every one of `tasks` has settled. */
export async function waitForAll(tasks: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
