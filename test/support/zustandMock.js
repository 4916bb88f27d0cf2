const zustand = jest.requireActual('zustand');

const memoryStores = [];

/** Records each store made with `create`. Persisted stores use `createStore` and `closeJournal`. */
function create(createState) {
  const store = zustand.create(createState);
  memoryStores.push({ store, createState });
  return store;
}

/** Returns every in-memory store to the state that it has in a new process. */
function resetMemoryStores() {
  for (const { store, createState } of memoryStores) {
    store.setState(createState(store.setState, store.getState, store), true);
  }
}

module.exports = { ...zustand, create, resetMemoryStores };
