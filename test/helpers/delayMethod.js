/** Delays each call of `service[methodName]` by `delayMs` of fake time, and returns the spy. */
export function delayMethod(service, methodName, delayMs) {
  const method = service[methodName];
  return jest.spyOn(service, methodName).mockImplementation(async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return method(...parameters);
  });
}
