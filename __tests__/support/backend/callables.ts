import { getUnixTime } from 'date-fns/getUnixTime';

/** Runs a callable in this process, as `caller` (null: signed out), against the emulated Firestore. */
export function callFunction(
  callable,
  caller: { id: string; email: string; signedInAt?: number } | null,
  data: unknown,
) {
  const token = { email: caller?.email, auth_time: getUnixTime(caller?.signedInAt ?? Date.now()) };
  const auth = caller === null ? undefined : { uid: caller.id, token };
  return callable.run({ auth, data });
}

/** For `rejects.toMatchObject`: the error with which a callable reports the `AppError` code `code`. */
export function buildRefusal(code: string, parameters: Record<string, string> = {}) {
  return { details: { code, parameters } };
}
