import type { DemoContext, DemoStep } from './DemoContext';

export function listScheduleSteps(_context: DemoContext): DemoStep[] {
  return [];
}
