import type { ReactNode } from 'react';
import type { Decision } from '../components/DecisionSheet';

export interface SectionProps {
  /** Scrolls away with the list. */
  header: ReactNode;
  ask(decision: Decision): void;
}
