// Runs in the page before the app. SQLite lives in a worker, so the DOM is unchanged while a query
// is pending. The count in an attribute lets `waitForIdleDom` wait for the queries too.
let pendingRequestCount = 0;

function updatePendingRequestCount(delta) {
  pendingRequestCount += delta;
  document.body.dataset.pendingRequestCount = String(pendingRequestCount);
}

window.Worker = class extends Worker {
  constructor(...args) {
    super(...args);
    this.addEventListener('message', () => updatePendingRequestCount(-1));
  }

  postMessage(...args) {
    updatePendingRequestCount(1);
    super.postMessage(...args);
  }
};
