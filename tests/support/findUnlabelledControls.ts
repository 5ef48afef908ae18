import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

/** A Pressable gives its host view an onClick handler. */
function isControl({ type, props }) {
  if (typeof type !== 'string') return false;
  return type === 'TextInput' || Boolean(props.onClick ?? props.onPress ?? props.onValueChange);
}

function getTextContent(element) {
  return typeof element === 'string' ? element : element.children.map(getTextContent).join(' ');
}

/** Describes each control on the screen that a screen reader reaches without a role or a label. */
export function findUnlabelledControls() {
  const controls = screen.UNSAFE_root.findAll(isControl);
  return controls
    .filter((control) => !isHiddenFromAccessibility(control))
    .flatMap((control) => {
      const { type, props } = control;
      const label = props['aria-label'] ?? props.accessibilityLabel;
      // The platform gives a text input its role.
      const hasRole = type === 'TextInput' || (props.role ?? props.accessibilityRole);
      if (!label) return [`${type} "${getTextContent(control).trim()}" has no label`];
      return hasRole ? [] : [`${type} "${label}" has no role`];
    });
}
