export const CONTROL_ROLES = new Set([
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
export function isSpeakable(name: string): boolean {
  return /[^\p{Private_Use}\s]/u.test(name);
}
