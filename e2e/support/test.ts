import { test as baseTest, expect } from '@playwright/test';
import { collectPageProblems } from './collectPageProblems';

/** Playwright's `test`, failing on an uncaught page error or on a request outside the preview's origin. */
export const test = baseTest.extend<{ pageProblems: string[] }>({
  pageProblems: [
    async ({ context }, runTest) => {
      const pageProblems = await collectPageProblems(context);
      await runTest(pageProblems);
      expect(pageProblems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
