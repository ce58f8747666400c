import type { DemoContext, DemoStep } from './DemoContext';

export function listCourtSteps(_context: DemoContext): DemoStep[] {
  return [];
}
