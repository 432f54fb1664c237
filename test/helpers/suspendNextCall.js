import { act } from '@testing-library/react-native';

import { waitForIdle } from '../userActions';

/** Suspends the next call of `service[methodName]` until the returned function is called. */
export function suspendNextCall(service, methodName) {
  const originalMethod = service[methodName];
  let resolveSuspension;
  const suspension = new Promise((resolve) => {
    resolveSuspension = resolve;
  });
  service[methodName] = async (...parameters) => {
    service[methodName] = originalMethod;
    await suspension;
    return originalMethod(...parameters);
  };

  return async function resumeCall() {
    await act(async () => resolveSuspension());
    await waitForIdle();
  };
}
