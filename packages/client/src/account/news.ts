import { sameValue } from "@ysr/rules";
import { createStore } from "zustand/vanilla";
import type { Write } from "../queue/write";
import type { DeviceStore } from "../storage/device-store";
import { Shelf } from "../storage/shelf";
import type { StoreError } from "../storage/store-error";

/** What this device holds of a team that the server lacks. */
export interface Backlog {
  teamId: string;
  name: string;
  waiting: number;
  refused: number;
  /** Whether the last try to send what is waiting failed. */
  isStuck: boolean;
  isLost: boolean;
  /** The account has become a viewer, so nothing is sent until it can edit again. */
  isHeld: boolean;
}

/** A team that was wiped from the device, and how many unsent edits went with it. */
export interface Departure {
  teamId: string;
  name: string;
  unsent: number;
  /** Otherwise the team goes on without this account. */
  wasDeleted: boolean;
}

export interface News {
  backlogs: readonly Backlog[];
  /** They stay, across restarts, until they are dismissed. */
  departures: readonly Departure[];
  /** Why the device's last save failed; null after one that worked. */
  storeFailure: StoreError | null;
  /** The browser deleted the app's storage while the app was open. */
  wasCleared: boolean;
}

export function countWrites(writes: readonly Write[]): Pick<Backlog, "waiting" | "refused"> {
  const refused = writes.filter((write) => write.refusal).length;
  return { waiting: writes.length - refused, refused };
}

/** What the user must be told whichever team is on screen. */
export class AccountNews {
  readonly state = createStore<News>(() => ({
    backlogs: [],
    departures: [],
    storeFailure: null,
    wasCleared: false,
  }));
  /** By team id. */
  readonly departures: Shelf<Departure>;

  constructor(store: DeviceStore, prefix: string) {
    this.departures = new Shelf(store, prefix, () => this.set("departures", this.departures.all()));
  }

  showBacklogs(all: readonly Backlog[]): void {
    this.set(
      "backlogs",
      all.filter(({ waiting, refused, isLost }) => waiting + refused > 0 || isLost),
    );
  }

  showStoreFailure(failure: StoreError | null): void {
    if (failure?.reason !== this.state.getState().storeFailure?.reason)
      this.state.setState({ storeFailure: failure });
  }

  showCleared(wasCleared: boolean): void {
    this.set("wasCleared", wasCleared);
  }

  private set<Name extends keyof News>(name: Name, value: News[Name]): void {
    if (!sameValue(this.state.getState()[name], value)) this.state.setState({ [name]: value });
  }
}
