/** Returns `enqueue(task)`, which runs tasks one after another. A task that fails stops no later one. */
export function createQueue() {
  let tail = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}
