import {useRef, useState} from 'react';
import {useServices} from '../contexts/ServicesContext';

interface Submission {
  /** Runs task, unless one is running or has already succeeded. */
  submitOnce(task: () => Promise<void>): Promise<void>;
  hasFailed: boolean;
}

/** Guards a form that closes after it is saved against a double tap. */
export function useSubmit(): Submission {
  const {haptics} = useServices();
  const isSubmitted = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function submitOnce(task: () => Promise<void>): Promise<void> {
    if (isSubmitted.current) {
      return;
    }
    isSubmitted.current = true;
    setHasFailed(false);
    try {
      await task();
      haptics.playHaptic('saved');
    } catch {
      isSubmitted.current = false;
      setHasFailed(true);
      haptics.playHaptic('failure');
    }
  }

  return {submitOnce, hasFailed};
}
