// Runs before the app, in ES5, so that a browser that cannot run the app says so. It is not bundled.
// The newest things that the app and its libraries use are listed below; its syntax (class fields) is older than these.
(function () {
  var NEEDS = 'Safari 15.4 (iOS or iPadOS 15.4), Chrome or Edge 98, Firefox 104, or anything newer';
  var FEATURES = {
    BigInt: window.BigInt,
    BroadcastChannel: window.BroadcastChannel,
    structuredClone: window.structuredClone,
    'Object.hasOwn': Object.hasOwn,
    'Array.at': [].at,
    'Array.findLast': [].findLast,
  };

  function refuse(lacking) {
    if (window.browserIsTooOld) return;
    window.browserIsTooOld = true;
    document.getElementById('root').innerHTML =
      '<main class="too-old"><h1>This browser is too old</h1>' +
      ('<p>Classroom Scorer needs ' + NEEDS + '.</p>') +
      '<p>Update this browser, or open the same address on another tablet.</p>' +
      ('<p><small>Missing here: ' + lacking + '.</small></p></main>');
  }

  var missing = Object.keys(FEATURES).filter(function (name) {
    return !FEATURES[name];
  });
  if (missing.length > 0) refuse(missing.join(', '));

  window.addEventListener('error', function (event) {
    var isUnreadable = event.error instanceof SyntaxError && event.filename.indexOf('/_expo/') >= 0;
    if (isUnreadable && !document.getElementById('root').firstChild) refuse('the JavaScript syntax of 2022');
  });
})();
