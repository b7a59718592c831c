const FRAME = { x: 0, y: 0, width: 360, height: 48 };
const DETACHED_SCREEN = 0;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The tree that React commits, and events sent into it. Every view gets the same frame. */
export function createFabric() {
  let roots = [];
  let dispatch;
  /** What React has told text fields to show in place of what was typed. */
  const overwrites: string[] = [];
  const laidOut = new Set<number>();

  const clone = (node, props, children) => ({
    ...node,
    props: { ...node.props, ...props },
    children,
  });
  const flatten = (nodes, keep) =>
    nodes.filter(keep).flatMap((node) => [node, ...flatten(node.children, keep)]);
  const mounted = () => flatten(roots, () => true);
  const shown = () => flatten(roots, ({ props }) => props.activityState !== DETACHED_SCREEN);
  const textOf = (node) => (node.props.text ?? '') + node.children.map(textOf).join('');

  function layOut() {
    for (const { tag, name, props, handle } of shown()) {
      if (laidOut.has(tag)) continue;
      laidOut.add(tag);
      if (props.onLayout) dispatch(handle, 'topLayout', { layout: FRAME });
      if (name !== 'RNCSafeAreaProvider') continue;
      dispatch(handle, 'topInsetsChange', { insets: NO_INSETS, frame: FRAME });
    }
  }

  function find(name: string) {
    const isNamed = (node) =>
      node.props.accessible && (node.props.accessibilityLabel ?? textOf(node)) === name;
    const found = shown().find(isNamed);
    if (!found) throw new Error(`Nothing on screen is named "${name}"`);
    return found;
  }

  /** As on Android, all fingers belong to the view under the first. The last one is what changed. */
  function touch(name: string, phase: 'Start' | 'Move' | 'End', ...points: [number, number][]) {
    const { tag, handle } = find(name);
    const all = points.map(([pageX, pageY], identifier) => ({
      ...{ pageX, pageY, identifier },
      target: tag,
      timestamp: Date.now(),
    }));
    const touches = phase === 'End' ? all.slice(0, -1) : all;
    const changed = all.at(-1);
    dispatch(handle, `topTouch${phase}`, { ...changed, touches, changedTouches: [changed] });
  }

  return {
    find,
    mounted,
    touch,
    overwrites,
    type: (name: string, text: string) =>
      dispatch(find(name).handle, 'topChange', { text, eventCount: text.length }),
    text: () => shown().flatMap(({ props }) => props.text ?? []),
    dom: { measure: (_, report) => report(0, 0, FRAME.width, FRAME.height, 0, 0) },
    manager: {
      createNode: (tag, name, _, props, handle) => ({
        ...{ tag, name, handle },
        props: props ?? {},
        children: [],
      }),
      cloneNodeWithNewProps: (node, props) => clone(node, props, node.children),
      cloneNodeWithNewChildren: (node) => clone(node, {}, []),
      cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot(_, set) {
        roots = set;
        void Promise.resolve().then(layOut);
      },
      dispatchCommand: (_, command, [, text]) =>
        command === 'setTextAndSelection' && overwrites.push(text),
      registerEventHandler: (handler) => (dispatch = handler),
    },
  };
}
