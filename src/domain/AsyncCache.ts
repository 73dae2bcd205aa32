/** A least-recently-used cache in which concurrent requests for a key share one load, and a failed load is not kept. */
export class AsyncCache<Value> {
  private readonly entries = new Map<string, Promise<Value>>();

  constructor(private readonly capacity: number) {}

  async getOrLoad(key: string, loadValue: () => Promise<Value>): Promise<Value> {
    const entry = this.entries.get(key) ?? loadValue();
    // A Map iterates in insertion order, so reinsertion marks the key as the most recent.
    this.entries.delete(key);
    this.entries.set(key, entry);
    if (this.entries.size > this.capacity) {
      const [oldestKey] = this.entries.keys();
      this.entries.delete(oldestKey);
    }
    try {
      return await entry;
    } catch (error) {
      this.entries.delete(key);
      throw error;
    }
  }
}
