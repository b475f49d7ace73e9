import type { Page } from 'playwright-core';

const CONTROL_ROLES = new Set([
  'button',
  'checkbox',
  'combobox',
  'link',
  'menuitem',
  'radio',
  'searchbox',
  'slider',
  'spinbutton',
  'switch',
  'tab',
  'textbox',
]);

/** Icon glyphs are private-use characters, which a screen reader cannot speak. */
const UNSPEAKABLE_CHARACTERS = /[\p{Private_Use}\s]/gu;

/** Returns a description of each control in the accessibility tree that has no accessible name. */
export async function listUnnamedControls(page: Page): Promise<string[]> {
  const session = await page.context().newCDPSession(page);
  const { nodes } = await session.send('Accessibility.getFullAXTree');
  const descriptions: string[] = [];
  for (const { ignored, role, name, backendDOMNodeId } of nodes) {
    const spokenName = String(name?.value ?? '').replace(UNSPEAKABLE_CHARACTERS, '');
    if (ignored || !CONTROL_ROLES.has(role?.value) || spokenName !== '') continue;
    const { outerHTML } = await session.send('DOM.getOuterHTML', {
      backendNodeId: backendDOMNodeId,
    });
    const markup = outerHTML.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200);
    descriptions.push(`${role?.value} without an accessible name: ${markup}`);
  }
  await session.detach();
  return descriptions;
}
