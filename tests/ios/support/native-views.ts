import type { Point, View } from './view';

// What iOS makes of the shadow tree. The flattening rules are those of React Native's ViewShadowNode.cpp.

const PLAIN_VIEWS = new Set(['RCTView', 'RCTScrollContentView']);
const VIEW_EVENT = /^on(?:Pointer|Touch|Responder|ShouldBlockNativeResponder|(?:Move|Start)ShouldSetResponder)/;
const BORDER = /^border\w*Width$/;

const isVisibleColour = (colour?: number) => typeof colour === 'number' && colour >>> 24 > 0;
const clips = ({ props }: View) => (props.overflow ?? 'visible') !== 'visible';
const hasAny = ({ props }: View, pattern: RegExp) => Object.keys(props).some(name => pattern.test(name) && (props[name] ?? false) !== false);

/** Whether its children are mounted inside it. Otherwise they are hoisted to an ancestor. */
export function holdsChildren(view: View): boolean {
  const { props, parent, type } = view;
  return !PLAIN_VIEWS.has(type)
    || props.collapsable === false
    || parent?.props.collapsableChildren === false
    || ['none', 'box-only'].includes(props.pointerEvents)
    || (props.opacity ?? 1) !== 1
    || typeof props.zIndex === 'number'
    || (props.importantForAccessibility ?? 'auto') !== 'auto'
    || Boolean(props.nativeID || props.accessible || props.accessibilityElementsHidden || props.accessibilityViewIsModal)
    || Boolean(props.transform?.length || props.filter?.length || props.removeClippedSubviews)
    || isVisibleColour(props.shadowColor)
    || clips(view)
    || hasAny(view, VIEW_EVENT);
}

/** Whether it becomes a `UIView`. One that only lays out its children doesn't. */
export function isMounted(view: View): boolean {
  const { props } = view;
  if (!view.yoga || props.display === 'contents')
    return false;
  return holdsChildren(view)
    || isVisibleColour(props.backgroundColor)
    || hasAny(view, BORDER)
    || Boolean(props.testID || props.boxShadow?.length || props.experimental_backgroundImage?.length || props.outlineWidth > 0);
}

/** The `UIView`s directly inside a view, back to front. */
export function subviewsOf(view: View): View[] {
  const hoisted = (child: View): View[] => [...isMounted(child) ? [child] : [], ...holdsChildren(child) ? [] : child.shownChildren.flatMap(hoisted)];
  return view.shownChildren.flatMap(hoisted).sort((a, b) => (a.props.zIndex ?? 0) - (b.props.zIndex ?? 0));
}

function contains(view: View, point: Point): boolean {
  const { x, y, width, height } = view.frame;
  const { hitSlop } = view.props;
  const { left = 0, top = 0, right = 0, bottom = 0 } = typeof hitSlop === 'number' ? { left: hitSlop, top: hitSlop, right: hitSlop, bottom: hitSlop } : hitSlop ?? {};
  return point.x >= x - left && point.x < x + width + right && point.y >= y - top && point.y < y + height + bottom;
}

/** The view that a touch at this point lands on. */
export function hitTest(view: View, point: Point): View | undefined {
  const { pointerEvents } = view.props;
  const inside = contains(view, point);
  if (pointerEvents === 'none' || (view.props.opacity ?? 1) < 0.01 || (!inside && clips(view)))
    return undefined;
  const subviews = holdsChildren(view) && pointerEvents !== 'box-only' ? subviewsOf(view) : [];
  for (const subview of subviews.reverse()) {
    const hit = hitTest(subview, point);
    if (hit)
      return hit;
  }
  return inside && pointerEvents !== 'box-none' ? view : undefined;
}

/** The views that VoiceOver can reach or pass through. A modal view hides its siblings, and an element hides its content. */
export function reachableIn(view: View): View[] {
  if (view.props.accessibilityElementsHidden)
    return [];
  const subviews = holdsChildren(view) && !view.props.accessible ? subviewsOf(view) : [];
  const modal = subviews.findLast(({ props }) => props.accessibilityViewIsModal);
  return [view, ...(modal ? [modal] : subviews).flatMap(reachableIn)];
}
