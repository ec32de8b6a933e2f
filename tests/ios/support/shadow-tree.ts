import type { Frame } from './view';
import { View } from './view';
import { applyStyle, createYogaNode, measureText } from './yoga';

// Plays Fabric's C++ side, so that React Native's own renderer, components and touch handling run unchanged.

/** React's immutable record of a view. */
type ShadowNode = { view: View; props: object; children: ShadowNode[] };

type Fiber = { type?: { name?: string }; return?: Fiber };

type Host = {
  size: () => { width: number; height: number; fontScale: number };
  onChange: () => void;
  onCommand: (view: View, name: string, args: unknown[]) => void;
  onMount: (view: View) => void;
  onUnmount: (view: View) => void;
  onVoiceOverFocus: (view: View) => void;
};

export const ROOT_TAG = 1;

const priority = { default: 0, discrete: 1, continuous: 2, idle: 3 };
const CONTINUOUS_EVENTS = new Set(['topTouchMove', 'topScroll']);

export function createShadowTree(host: Host) {
  const root = new View(ROOT_TAG, 'RootView', layOut);
  root.yoga = createYogaNode();
  const fibers = new WeakMap<View, Fiber>();
  const committed = new WeakMap<View, ShadowNode>();
  const setDirectly = new WeakMap<View, object>();
  const reported = new WeakMap<View, string>();
  const mounted = new Set<View>();
  let dispatch: (fiber: Fiber, type: string, payload: object) => void;
  let eventPriority = priority.default;
  let layoutIsDue = false;
  let reportIsDue = false;

  function send(view: View, type: string, payload: object = {}) {
    eventPriority = type === 'topLayout' ? priority.default : CONTINUOUS_EVENTS.has(type) ? priority.continuous : priority.discrete;
    try {
      dispatch(fibers.get(view), type, { target: view.tag, ...payload });
    }
    finally {
      eventPriority = priority.default;
    }
  }

  function layOut() {
    if (layoutIsDue)
      root.yoga.calculateLayout(host.size().width, host.size().height);
    layoutIsDue = false;
  }

  function reportLayouts() {
    reportIsDue = false;
    for (const view of [...mounted].filter(({ props }) => props.onLayout)) {
      const { layout } = view;
      if (reported.get(view) !== JSON.stringify(layout) && mounted.has(view)) {
        reported.set(view, JSON.stringify(layout));
        send(view, 'topLayout', { layout });
      }
    }
  }

  function invalidate() {
    host.onChange();
    layoutIsDue = true;
    if (!reportIsDue)
      setImmediate(reportLayouts);
    reportIsDue = true;
  }

  const holdsText = (view: View) => view.type === 'RCTText' || view.isInput;

  function mount(view: View) {
    mounted.add(view);
    if (!view.parent.yoga || holdsText(view.parent))
      return;
    view.yoga = createYogaNode();
    if (holdsText(view))
      view.yoga.setMeasureFunc(width => measureText(view.rawText, view.props, host.size().fontScale, width));
  }

  function unmount(view: View) {
    view.children.forEach(unmount);
    mounted.delete(view);
    view.yoga?.getParent()?.removeChild(view.yoga);
    view.yoga?.free();
    view.yoga = undefined;
    host.onUnmount(view);
  }

  function applyProps(view: View) {
    view.props = { ...committed.get(view).props, ...setDirectly.get(view) };
    if (view.yoga)
      applyStyle(view.yoga, view.props);
  }

  function commitChildren(parent: View, nodes: ShadowNode[]) {
    const before = parent.children;
    const views = nodes.map(({ view }) => view);
    const kept = new Set(views);
    before.filter(view => !kept.has(view)).forEach(unmount);
    parent.children = views;
    nodes.forEach(node => commit(node, parent));

    if (parent.yoga && holdsText(parent)) {
      parent.yoga.markDirty();
    }
    else if (parent.yoga && views.some((view, index) => view !== before[index])) {
      before.forEach(view => view.yoga && parent.yoga.removeChild(view.yoga));
      views.forEach((view, index) => parent.yoga.insertChild(view.yoga, index));
    }
  }

  function commit(node: ShadowNode, parent: View) {
    const { view } = node;
    const previous = committed.get(view);
    if (previous === node)
      return;
    committed.set(view, node);
    view.parent = parent;
    if (!previous)
      mount(view);
    if (previous?.props !== node.props)
      applyProps(view);
    commitChildren(view, node.children);
    if (!previous)
      host.onMount(view);
  }

  function withProps(node: ShadowNode, changes: object): ShadowNode {
    Object.keys(changes).forEach(name => delete setDirectly.get(node.view)?.[name]);
    return { ...node, props: { ...node.props, ...changes } };
  }

  const boxOf = ({ x, y, width, height }: Frame) => [x, y, width, height];

  /** Its place in an ancestor, which scrolling and transforms don't change. */
  function frameIn(view: View, ancestor: View): Frame {
    const between = view.ancestry.slice(0, view.ancestry.indexOf(ancestor));
    const offset = (axis: 'x' | 'y') => between.reduce((sum, { layout }) => sum + layout[axis], 0);
    return { ...view.layout, x: offset('x'), y: offset('y') };
  }

  const dom = {
    linkRootNode: () => ({ view: root }),
    isConnected: ({ view }) => mounted.has(view),
    getParentNode: ({ view }) => fibers.get(view.parent),
    getChildNodes: ({ view }) => view.children.map(child => fibers.get(child)),
    getBoundingClientRect: ({ view }) => boxOf(view.frame),
    measure: ({ view }, answer) => answer(...boxOf(view.layout), view.frame.x, view.frame.y),
    measureInWindow: ({ view }, answer) => answer(...boxOf(view.frame)),
    measureLayout: ({ view }, ancestor, fail, answer) => view.ancestry.includes(ancestor.view) ? answer(...boxOf(frameIn(view, ancestor.view))) : fail(),
    setNativeProps({ view }, props) {
      // Under jest, Reanimated also sends each animation itself, ahead of its values.
      const values = Object.entries<any>(props).filter(([, value]) => !value?.onFrame);
      setDirectly.set(view, { ...setDirectly.get(view), ...Object.fromEntries(values) });
      if (!mounted.has(view))
        return;
      applyProps(view);
      invalidate();
    },
  };

  const uiManager = {
    ...dom,
    createNode(tag, type, _rootTag, props, fiber): ShadowNode {
      const view = new View(tag, type, layOut);
      fibers.set(view, fiber);
      return { view, props: props ?? {}, children: [] };
    },
    cloneNodeWithNewChildren: node => ({ ...node, children: [] }),
    cloneNodeWithNewProps: withProps,
    cloneNodeWithNewChildrenAndProps: (node, changes) => ({ ...withProps(node, changes), children: [] }),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot(_rootTag, nodes) {
      commitChildren(root, nodes);
      invalidate();
    },
    registerEventHandler: handler => dispatch = handler,
    dispatchCommand: ({ view }, name, args) => host.onCommand(view, name, args),
    sendAccessibilityEvent: ({ view }, type) => type === 'focus' && host.onVoiceOverFocus(view),
    findShadowNodeByTag_DEPRECATED: tag => committed.get([...mounted].find(view => view.tag === tag)),
    setIsJSResponder() {},
    configureNextLayoutAnimation() {},
    unstable_DefaultEventPriority: priority.default,
    unstable_DiscreteEventPriority: priority.discrete,
    unstable_ContinuousEventPriority: priority.continuous,
    unstable_IdleEventPriority: priority.idle,
    unstable_getCurrentEventPriority: () => eventPriority,
  };

  /** The names of the React components that are mounted. */
  function componentNames() {
    const names = new Set<string>();
    const seen = new Set();
    for (const view of mounted) {
      for (let fiber = fibers.get(view); fiber && !seen.has(fiber); fiber = fiber.return) {
        seen.add(fiber);
        names.add(fiber.type?.name);
      }
    }
    return names;
  }

  return { root, uiManager, dom, send, invalidate, componentNames };
}
