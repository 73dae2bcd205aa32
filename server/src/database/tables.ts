import type { Generated } from 'kysely';

export interface Tables {
  users: {
    id: Generated<string>;
    email: string | null;
    created_at: Generated<Date>;
  };
}
