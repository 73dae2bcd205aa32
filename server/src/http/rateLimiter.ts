import { createHash } from 'node:crypto';
import { ApiError } from '@color-grading/contract';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

export interface RateLimit {
  /** Unique among the limits. */
  name: string;
  maxRequestCount: number;
  windowMinutes: number;
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super('rateLimited', `Too many requests; retry after ${retryAfterSeconds} seconds`);
  }
}

/** Counts requests in PostgreSQL, so that all server processes share the limits. */
export class RateLimiter {
  private readonly counters = new Map<string, RateLimiterPostgres>();

  constructor(private readonly pool: Pool) {}

  /** Counts one request for `key`, such as an address or a user id, and throws if that exceeds `limit`. */
  async countRequest(limit: RateLimit, key: string): Promise<void> {
    try {
      await this.getCounter(limit).consume(createHash('sha256').update(key).digest('hex'));
    } catch (error) {
      throw error instanceof RateLimiterRes ? new RateLimitError(Math.ceil(error.msBeforeNext / 1000)) : error;
    }
  }

  private getCounter({ name, maxRequestCount, windowMinutes }: RateLimit): RateLimiterPostgres {
    const counter =
      this.counters.get(name) ??
      new RateLimiterPostgres({
        storeClient: this.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: maxRequestCount,
        duration: windowMinutes * 60,
      });
    this.counters.set(name, counter);
    return counter;
  }
}
