/** Resolves when the state of the zustand `store` satisfies `predicate`. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    }
    checkState();
  });
}
