export function createEmitter() {
  const listeners = new Set<() => void>();

  return {
    /** Returns a function that removes `listener`. */
    addListener(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners() {
      [...listeners].forEach(listener => listener());
    },
    clearListeners() {
      listeners.clear();
    },
  };
}
