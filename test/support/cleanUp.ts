const tasks: (() => unknown)[] = [];

export const onCleanUp = (task: () => unknown) => void tasks.push(task);

/** Undoes what a test set up, newest first. Jest runs it after each test; a benchmark calls it. */
export async function cleanUp() {
  const errors = [];
  for (const task of tasks.splice(0).reverse()) {
    try {
      await task();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

if (typeof afterEach === 'function') afterEach(cleanUp);
