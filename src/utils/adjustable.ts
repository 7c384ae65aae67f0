import type { ViewProps } from 'react-native';

/** The props that let a screen reader adjust a view like a slider. `direction` is 1 or -1. */
export function getAdjustableProps(
  label: string,
  valueText: string,
  onAdjust: (direction: number) => void,
): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event) =>
      onAdjust(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
