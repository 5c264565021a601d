import fc from 'fast-check';
import { expect, test } from 'vitest';
import { commonestReason, REPORT_REASONS, usualReason } from './reports';

test('an author is given a usual reason that no other outnumbers, never a reporter’s words', () => {
  const reason = fc.oneof(fc.constantFrom(...REPORT_REASONS), fc.string());
  fc.assert(
    fc.property(fc.array(reason), (reasons) => {
      const count = (usual: string) => reasons.filter((one) => usualReason(one) === usual).length;
      const given = commonestReason(reasons);
      expect(REPORT_REASONS).toContain(given);
      expect(count(given)).toBe(Math.max(...REPORT_REASONS.map(count)));
    }),
    { seed: 1 },
  );
});
