/** Lets React render and touches run. Awaiting a settled promise does not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
