import { setTimeout as sleep } from "node:timers/promises";

/**
 * Call between the steps of long work. SQLite's queries run on the server's one thread, so awaiting them lets
 * no other request in. This is a timer because a request needs several turns of the event loop to finish.
 */
export function giveWay(): Promise<void> {
  return sleep(1);
}
