import { useContext, type Context } from 'react';

/** Returns the value of a context that has no meaningful default. */
export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('useRequiredContext was called outside the provider of its context');
  return value;
}
