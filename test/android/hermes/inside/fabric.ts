import { thread, uncounted } from './thread';

export const WINDOW = { width: 360, height: 740, scale: 1, fontScale: 1 };
const ROW_HEIGHT = 48;
const PANE_HEIGHT = 560;
const DETACHED_SCREEN = 0;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/**
 * There is no layout engine. A view is as high as it says, a pane if it grows, or else a row. One
 * around a taller view, such as a list's cell, takes that height, or the list would draw too many.
 */
function frameOf({ props, children }) {
  const grows = props.flex > 0 || props.flexGrow > 0;
  const rowHeight = Math.max(ROW_HEIGHT, Number(children[0]?.props.height) || 0);
  const height = typeof props.height === 'number' ? props.height : grows ? PANE_HEIGHT : rowHeight;
  return { x: 0, y: 0, width: WINDOW.width, height };
}

const boxOf = (view) => Object.values(frameOf(view));
const isShown = ({ props }) => props.activityState !== DETACHED_SCREEN && props.display !== 'none';

/** The native half of the renderer: the tree that React commits, and events sent into it. */
export function createFabric() {
  let roots = [];
  let dispatch, beforeEachControl;
  /** Views made since the last commit that want to know their frame. */
  const unmeasured = [];
  /** What React has told text fields to show in place of what was typed. */
  const overwrites: string[] = [];

  const clone = ({ tag, name, handle, props }, changes, children) => ({
    tag,
    name,
    handle,
    props: changes ? Object.assign({}, props, changes) : props,
    children,
  });
  const flatten = (views, keep) =>
    views.filter(keep).flatMap((view) => [view, ...flatten(view.children, keep)]);
  const emit = (view, event: string, payload: object) => dispatch(view.handle, event, payload);

  function layOut() {
    for (const view of unmeasured.splice(0)) {
      if (view.props.onLayout) emit(view, 'topLayout', { layout: frameOf(view) });
      else emit(view, 'topInsetsChange', { insets: NO_INSETS, frame: { x: 0, y: 0, ...WINDOW } });
    }
  }

  return {
    emit,
    overwrites,
    beforeEachControl: (task: () => void) => void (beforeEachControl = task),
    mounted: uncounted(() => flatten(roots, () => true)),
    shown: uncounted(() => flatten(roots, isShown)),
    dom: {
      setNativeProps: (view, changes) => (view.props = Object.assign({}, view.props, changes)),
      getBoundingClientRect: boxOf,
      measure: (view, report) => report(...boxOf(view), 0, 0),
      measureInWindow: (view, report) => report(...boxOf(view)),
      measureLayout: (view, _parent, _fail, report) => report(...boxOf(view)),
    },
    manager: {
      createNode(tag, name, _, props, handle) {
        if (props?.accessible) beforeEachControl?.();
        const view = { tag, name, handle, props: props ?? {}, children: [] };
        if (props?.onLayout || name === 'RNCSafeAreaProvider') unmeasured.push(view);
        return view;
      },
      cloneNodeWithNewProps: (view, props) => clone(view, props, view.children),
      cloneNodeWithNewChildren: (view) => clone(view, null, []),
      cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, props, []),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot(_, set) {
        roots = set;
        if (unmeasured.length > 0) thread.at(thread.nowMs(), layOut);
      },
      dispatchCommand: (_, command, [, text]) =>
        command === 'setTextAndSelection' && overwrites.push(text),
      registerEventHandler: (handler) => (dispatch = handler),
    },
  };
}
