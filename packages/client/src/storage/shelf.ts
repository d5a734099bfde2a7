import type { DeviceStore, Entry } from "./device-store";

/** A few small values under one prefix, readable at once and saved as they change. */
export class Shelf<Value> {
  private values: ReadonlyMap<string, Value> = new Map();

  constructor(
    private readonly store: DeviceStore,
    private readonly prefix: string,
    private readonly onChange?: () => void,
  ) {}

  async load(): Promise<void> {
    const entries = await this.store.list(this.prefix);
    this.show(entries.map(([key, json]) => [key.slice(this.prefix.length), JSON.parse(json) as Value]));
  }

  get(name: string): Value | undefined {
    return this.values.get(name);
  }

  names(): string[] {
    return [...this.values.keys()];
  }

  all(): Value[] {
    return [...this.values.values()];
  }

  async set(name: string, value: Value): Promise<void> {
    this.show([...this.values, [name, value]]);
    await this.store.commit({ put: [[this.prefix + name, JSON.stringify(value)]], announce: this.prefix });
  }

  async remove(name: string): Promise<void> {
    this.show([...this.values].filter(([other]) => other !== name));
    await this.store.commit({ delete: [this.prefix + name], announce: this.prefix });
  }

  /** Stores all the values again, after the store was cleared. */
  async saveAll(): Promise<void> {
    const put = Array.from(this.values, ([name, value]): Entry => [
      this.prefix + name,
      JSON.stringify(value),
    ]);
    await this.store.commit({ put, announce: this.prefix });
  }

  private show(entries: (readonly [string, Value])[]): void {
    this.values = new Map(entries);
    this.onChange?.();
  }
}
