/** On a phone a touch that starts a scroll needs the JavaScript thread for the list, so nothing is drawn early. */
export function drawEarly(_href: string): void {}
