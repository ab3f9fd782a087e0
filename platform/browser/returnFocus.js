// When Back uncovers a screen, the keyboard goes on from the control that had left it.
export function returnFocusOnBack(root) {
  const focusOf = new WeakMap()
  let latest = null

  // A tapped control, or a field that would bring up a phone's keyboard, is not worth returning to.
  root.addEventListener('focusin', ({ target }) => {
    if (!target.matches('input, textarea'))
      latest = target.matches(':focus-visible') ? target : null
  })

  new MutationObserver(changes => {
    for (const { target: scene } of changes) {
      if (scene.inert) focusOf.set(scene, scene.contains(latest) ? latest : null)
      else focusOf.get(scene)?.focus({ preventScroll: true })
    }
  }).observe(root, { subtree: true, attributeFilter: ['inert'] })
}
