import { clientAddress } from '../../http/address';
import type { PublicRequest } from '../../http/handler';
import { assertAttemptsLeft, type Attempt, attemptAt } from './attempts';
import { isKnownDevice, sourceOf } from './recognition';
import type { Grant } from './sessions';

/** Runs an attempt within the limits of its email and its network address. `work` must count it. */
export function limited(
  request: PublicRequest,
  kind: Attempt['kind'],
  email: string,
  work: (attempt: Attempt) => Promise<Grant | void>,
): Promise<Grant | void> {
  const { context, http } = request;
  const address = clientAddress(http.request);
  const run = async (): Promise<Grant | void> => {
    const attempt = attemptAt(context, kind, email, await sourceOf(request, email));
    await assertAttemptsLeft(context, attempt);
    const grant = await work(attempt);
    if (!grant) await context.throttle.charge(address);
    return grant;
  };
  // A member's own phone gets in even during a flood from the same network.
  return isKnownDevice(request, email) ? run() : context.throttle.inTurn(address, run);
}
