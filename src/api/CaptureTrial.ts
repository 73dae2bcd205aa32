import { captureCounterSchema, userEndpoints, type CaptureCounter } from '@color-grading/contract';
import { ObservableValue } from '../domain/ObservableValue';
import { getMaxCaptureCount, type Tier } from '../domain/tier';
import type { SecretStore } from '../services/SecretStore';
import type { ApiClient } from './ApiClient';
import { readStoredSecret, writeStoredSecret } from './storedSecret';

const COUNTER_KEY = 'captureCounter';

/** Returns the local month as `YYYY-MM`. */
function getCurrentMonth(): string {
  const now = new Date();
  return `${now.getFullYear()}-${String(now.getMonth() + 1).padStart(2, '0')}`;
}

function getCountThisMonth(counter: CaptureCounter | null): number {
  return counter?.capturesMonth === getCurrentMonth() ? counter.cameraCapturesThisMonth : 0;
}

export function getRemainingCaptureCount(counter: CaptureCounter | null, tier: Tier): number {
  return Math.max(0, getMaxCaptureCount(tier) - getCountThisMonth(counter));
}

/** Counts this month's captures on the phone, so that the trial works offline. */
export class CaptureTrial {
  readonly counter = new ObservableValue<CaptureCounter | null>(null);

  constructor(
    private readonly api: ApiClient,
    private readonly secretStore: SecretStore,
  ) {}

  async loadCounter(): Promise<void> {
    this.counter.setValue(await readStoredSecret(this.secretStore, COUNTER_KEY, captureCounterSchema));
  }

  countCapture(): Promise<void> {
    return this.saveCount(getCountThisMonth(this.counter.getValue()) + 1);
  }

  /** Gives the phone and the user's record the higher of their counts. Does nothing without a session. */
  async syncCounter(): Promise<void> {
    if (!this.api.session.getValue()) return;
    const user = await this.api.sendRequest(userEndpoints.syncCaptures, {
      capturesMonth: getCurrentMonth(),
      cameraCapturesThisMonth: getCountThisMonth(this.counter.getValue()),
    });
    const serverCount = getCountThisMonth(user);
    if (serverCount > getCountThisMonth(this.counter.getValue())) await this.saveCount(serverCount);
  }

  private saveCount(cameraCapturesThisMonth: number): Promise<void> {
    this.counter.setValue({ capturesMonth: getCurrentMonth(), cameraCapturesThisMonth });
    return writeStoredSecret(this.secretStore, COUNTER_KEY, this.counter.getValue());
  }
}
