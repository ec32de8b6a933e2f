import type { View } from './view';
import { reachableIn } from './native-views';

const CONTROL_ROLES = new Set(['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab', 'textbox']);

// A backdrop is pressed too, but opts out: VoiceOver has the escape gesture for that.
const isPressable = ({ props }: View) => props.onResponderGrant && props.accessible;
const isControl = (view: View) => isPressable(view) || CONTROL_ROLES.has(view.role) || view.props.accessibilityActions?.length > 0;

function faultOf(view: View): string | undefined {
  const { accessible, accessibilityLabel } = view.props;
  if (view.isInput)
    return accessibilityLabel ? undefined : 'has no label';
  if (!accessible)
    return 'is not an accessibility element';
  if (!CONTROL_ROLES.has(view.role))
    return 'has no role';
  if (!/[\p{L}\p{N}]/u.test(view.name))
    return 'has no label';
  // iOS gives the trait for `adjustable` alone, and `role` overrides it.
  if (view.role === 'slider' && (view.props.role || view.props.accessibilityRole !== 'adjustable'))
    return 'is not adjustable';
  return view.all.slice(1).some(isControl) ? 'holds a control, which VoiceOver can\'t reach' : undefined;
}

/** What is wrong, for VoiceOver, with the controls in front. */
export function controlFaults(root: View): string[] {
  return reachableIn(root).filter(isControl).flatMap((view) => {
    const fault = faultOf(view);
    return fault ? [`${view.toJSON()} ${fault}`] : [];
  });
}
