import { AxeBuilder } from '@axe-core/playwright';

import { DEFAULT_CONTENT } from '../fixtures/content';
import { expect, test } from '../fixtures/test';
import { SCENES } from '../scenes';
import { switchToDarkScheme, waitForRendering } from '../scenes/rendering';

async function listViolations(axe: AxeBuilder): Promise<string[]> {
  // Legacy mode skips the extra page that axe needs only for cross-origin frames.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
  );
}

for (const { name, arrange } of SCENES) {
  test(`${name} has no axe violation`, async ({ phone }) => {
    const { page } = phone;
    await arrange(phone, DEFAULT_CONTENT);
    await waitForRendering(page);

    const light = await listViolations(new AxeBuilder({ page }));
    await switchToDarkScheme(page);
    const dark = await listViolations(new AxeBuilder({ page }).withRules('color-contrast'));

    expect({ light, dark }).toEqual({ light: [], dark: [] });
  });
}
