const LOCK = 'tallyslip-database';

/** SQLite in a browser holds its files exclusively, so a second tab says so and waits its turn. */
export function whenOnlyTab(start: () => void): void {
  // It never resolves, so the lock is held until the tab closes.
  const startAndHold = () => new Promise(start);
  void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
    if (lock) return startAndHold();
    document.getElementById('second-tab')?.removeAttribute('hidden');
    return navigator.locks.request(LOCK, startAndHold);
  });
}
