import { useRef, useState } from "react";

/**
 * Runs an action that resolves to `{}` or `{ error }`, one at a time, so that a double tap saves once.
 * `{ invalid: true }` means that the form's fields already show what is wrong.
 * Returns `{ submit, error }`, and calls `onDone(result)` after a success.
 */
export default function useSubmit(action, onDone) {
  const running = useRef(false);
  const [error, setError] = useState(null);

  async function submit() {
    if (running.current) return;
    running.current = true;
    const result = await Promise.resolve()
      .then(action)
      .finally(() => {
        running.current = false;
      });
    setError(result?.error ?? null);
    if (!result?.error && !result?.invalid) onDone(result);
  }

  return { submit, error };
}
