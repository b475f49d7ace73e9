import { screen } from '@testing-library/react-native';
import { CONTROL_ROLES, isSpeakable } from '../accessibility';

interface HostElement {
  type: string;
  props: Record<string, unknown>;
  children: HostNode[] | null;
}

type HostNode = HostElement | string;

function isHidden({ props }: HostElement) {
  return Boolean(
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === 'no-hide-descendants',
  );
}

function isControl({ type, props }: HostElement) {
  if (props.accessible === false) return false;
  // `Pressable` gives its host view an `onClick` handler.
  const isInteractive = type === 'TextInput' || props.onClick !== undefined;
  return isInteractive || CONTROL_ROLES.has(String(props.role ?? props.accessibilityRole));
}

function getAccessibleName(node: HostNode): string {
  if (typeof node === 'string') return node;
  if (isHidden(node)) return '';
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
  return typeof label === 'string' ? label : (node.children ?? []).map(getAccessibleName).join('');
}

function listUnnamedControls(node: HostNode): string[] {
  if (typeof node === 'string' || isHidden(node)) return [];
  if (isControl(node) && !isSpeakable(getAccessibleName(node))) {
    return [`${node.type} with props ${Object.keys(node.props).join(', ')}`];
  }
  return (node.children ?? []).flatMap(listUnnamedControls);
}

/** Throws if a rendered control has neither an accessibility label nor text. */
export function assertAccessibleNames() {
  const descriptions = [screen.toJSON() ?? []].flat().flatMap(listUnnamedControls);
  if (descriptions.length > 0) {
    throw new Error(`Controls without an accessible name:\n${descriptions.join('\n')}`);
  }
}
