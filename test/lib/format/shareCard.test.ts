import { describeShareCard } from '../../../src/lib/format/shareCard';
import { createPlanInputs } from '../../support/factories';

it('gives the real value of a goal’s target, as Calculate does', () => {
  const goal = createPlanInputs({ mode: 'goal', amount: 25_00_000, years: 12, inflationOn: true });

  expect(describeShareCard(goal).tags).toContain('₹12.4 L in today’s ₹');
});
