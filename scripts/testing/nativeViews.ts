import { anything } from './nativeModules'

const ICONS = /[\ue000-\uf8ff]/g

/** Without the screens that are covered, and the tabs that are not chosen. */
const shownIn = (views) =>
  views
    .filter(({ props }) => props.activityState !== 0)
    .flatMap((view) => [view, ...shownIn(view.name === 'RNSScreenStack' ? view.children.slice(-1) : view.children)])

export const textOf = (views) =>
  views
    .flatMap(({ name, props }) => (name === 'RCTRawText' ? props.text.replace(ICONS, '') : []))
    .filter(Boolean)
    .join(' ')

/** A crash, a wait that never ends, a missing icon, or a value that only a browser understands. */
const FAULT = /^(Something went wrong|Loading|\?)$|\bNaN\b|\b(var|calc|min|max)\(|^-?[\d.]+(px|r?em|v[hw])$/

export const faultsIn = (views) =>
  views.flatMap(({ name, props }) =>
    Object.entries(props).flatMap(([key, value]) => (FAULT.test(value) ? `${name} ${key}: ${value}` : []))
  )

const nameOf = (view) => view.props.accessibilityLabel ?? textOf(shownIn([view]))

const onPressOf = (fiber) => fiber.memoizedProps?.onPress ?? onPressOf(fiber.return)

/** Stands in for Fabric, and keeps the tree of views that React gives it. Nothing is laid out. */
export const nativeViews = () => {
  let roots = []
  const copy = (view, children, props) => ({ ...view, children: [...children], props: { ...view.props, ...props } })
  const shown = () => shownIn(roots)
  return {
    manager: anything({
      createNode: (_tag, name, _surface, props, fiber) => copy({ name, fiber }, [], props),
      cloneNodeWithNewChildren: (view) => copy(view, []),
      cloneNodeWithNewProps: (view, props) => copy(view, view.children, props),
      cloneNodeWithNewChildrenAndProps: (view, props) => copy(view, [], props),
      appendChild: (view, child) => view.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (views, view) => views.push(view),
      completeRoot: (_surface, views) => (roots = views),
    }),
    shown,
    press: (name) => {
      const control = shown().findLast((view) => view.props.accessible && nameOf(view) === name)
      if (!control) throw new Error(`There is no "${name}" to press.`)
      onPressOf(control.fiber)({ nativeEvent: {} })
    },
  }
}
