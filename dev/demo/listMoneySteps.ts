import type { DemoContext, DemoStep } from './DemoContext';

export function listMoneySteps(_context: DemoContext): DemoStep[] {
  return [];
}
