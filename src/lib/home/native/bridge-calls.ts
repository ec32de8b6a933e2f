import type { Bridge, BridgeEvents, BridgeFailureCode } from '@modules/homekit-driver';
import * as z from 'zod/mini';
import { DriverError } from '../driver';

const UNREACHABLE_CODES: ReadonlySet<string> = new Set<BridgeFailureCode>([
  'accessoryNotReachable',
  'operationTimedOut',
]);

const rejection = z.object({ code: z.catch(z.string(), ''), message: z.string() });

/** Its message names the code, since that is what tells one HomeKit fault from another. */
function toDriverError(error: unknown): DriverError {
  const { code, message } = rejection.safeParse(error).data ?? { code: '', message: String(error) };
  const kind = UNREACHABLE_CODES.has(code) ? 'unreachable' : 'refused';
  return new DriverError(kind, message.includes(code) ? message : `${code}: ${message}`);
}

/** Calls the bridge and validates its answer. Whatever goes wrong becomes a `DriverError`. */
export async function ask<Answer>(call: () => Promise<unknown>, schema: z.ZodMiniType<Answer>): Promise<Answer> {
  let answer: unknown;
  try {
    answer = await call();
  }
  catch (error) {
    throw toDriverError(error);
  }
  const result = schema.safeParse(answer);
  if (!result.success)
    throw new DriverError('refused', 'HomeKit sent an answer that can\'t be read');
  return result.data;
}

export async function tell(call: () => Promise<unknown>): Promise<void> {
  await ask(call, z.unknown());
}

/** Listens to one of the bridge's events, and skips those that are malformed. */
export function watch<Payload>(
  bridge: Bridge,
  name: keyof BridgeEvents,
  schema: z.ZodMiniType<Payload>,
  listener: (payload: Payload) => void,
) {
  return bridge.addListener(name, (payload) => {
    const result = schema.safeParse(payload);
    if (result.success)
      listener(result.data);
  });
}
