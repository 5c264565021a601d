import {
  useEffect,
  useState,
  type ComponentProps,
  type ComponentType,
  type ReactNode,
} from 'react';
import type * as parts from './laterParts';

export type LaterParts = typeof parts;

let loaded: LaterParts | undefined;

export const loadLaterParts = async () => (loaded ??= await import('./laterParts'));

/**
 * One of the parts that load after start-up. Unlike `React.lazy`, it does not hold its
 * placeholder for 300 ms, and it tries again when it is next drawn after a failed load.
 */
export function later<Name extends keyof LaterParts>(name: Name, placeholder: () => ReactNode) {
  type Props = ComponentProps<LaterParts[Name]> & object;
  return function Later(props: Props) {
    const [outcome, setOutcome] = useState<{ error?: unknown } | undefined>(loaded && {});
    useEffect(() => {
      if (!outcome)
        loadLaterParts().then(
          () => setOutcome({}),
          (error: unknown) => setOutcome({ error }),
        );
    }, [outcome]);
    if (outcome?.error) throw outcome.error;
    const Part = loaded?.[name] as ComponentType<Props> | undefined;
    return Part ? <Part {...props} /> : placeholder();
  };
}
