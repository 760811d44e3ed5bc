import { type Context, use } from 'react';

export function useRequired<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('A context was used outside its provider.');
  return value;
}
