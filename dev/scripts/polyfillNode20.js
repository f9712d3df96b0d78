// The Expo CLI calls Promise.withResolvers (Node 22) on each rebuild, so a reload would fail on Node 20.
Promise.withResolvers ??= function createDeferredPromise() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
};
