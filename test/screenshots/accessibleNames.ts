import type { Page } from 'playwright-core';
import { CONTROL_ROLES, isSpeakable } from '../accessibility';

/** Returns a description of each control in the accessibility tree that has no accessible name. */
export async function listUnnamedControls(page: Page): Promise<string[]> {
  const session = await page.context().newCDPSession(page);
  const { nodes } = await session.send('Accessibility.getFullAXTree');
  const descriptions: string[] = [];
  for (const { ignored, role, name, backendDOMNodeId } of nodes) {
    if (ignored || !CONTROL_ROLES.has(role?.value) || isSpeakable(name?.value ?? '')) continue;
    const { outerHTML } = await session.send('DOM.getOuterHTML', {
      backendNodeId: backendDOMNodeId,
    });
    const markup = outerHTML.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200);
    descriptions.push(`${role?.value} without an accessible name: ${markup}`);
  }
  await session.detach();
  return descriptions;
}
