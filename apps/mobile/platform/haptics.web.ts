// Safari cannot vibrate.

export function buzzForTap(): void {
  navigator.vibrate?.(15);
}

export function buzzForTimeUp(): void {
  navigator.vibrate?.([200, 100, 200]);
}
