import { useState } from 'react'

// Time enough to go from one reaction to the next.
const LINGER_MS = 1000

// Knows whether a finger, or a mouse, is at the list. `handlers` go on a view around it.
export function useHand() {
  const [hand] = useState(() => {
    let isDown = false
    let stirredAt = -Infinity

    const stir = () => {
      stirredAt = performance.now()
    }
    const setDown = down => () => {
      if (down === isDown) return
      isDown = down
      stir()
    }
    const [press, lift] = [setDown(true), setDown(false)]
    const forMouse = handle => event => event.nativeEvent.pointerType === 'mouse' && handle()

    return {
      press,
      lift,
      isDown: () => isDown,
      staysForMs: () => (isDown ? LINGER_MS : stirredAt + LINGER_MS - performance.now()),
      handlers: {
        onTouchStart: press,
        onTouchEnd: lift,
        onTouchCancel: lift,
        onPointerDown: forMouse(press),
        // This one comes even if the row that was touched has gone.
        onPointerUp: lift,
        onPointerLeave: forMouse(lift),
        onPointerMove: stir,
        onWheel: stir
      }
    }
  })
  return hand
}
