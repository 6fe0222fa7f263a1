export function createListeners<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value: Value) {
      for (const listener of [...listeners]) listener(value);
    },
  };
}
