// When Android brings back an app whose process has died, it hands over the link that first opened it, so a tablet
// would rejoin last lesson's class. A link scanned at that moment comes second, and React Native drops it because it is
// still starting. Only the activity can tell the two apart, so this adds to MainActivity.kt.
const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = '  override fun onCreate(savedInstanceState: Bundle?) {\n';

const WITH_FRESH_LINKS = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }

${ON_CREATE}    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null
`;

function addFreshLinks(source) {
  if (source.includes(WITH_FRESH_LINKS)) return source;
  if (!source.includes(ON_CREATE) || source.includes('onNewIntent')) {
    throw new Error('MainActivity.kt has changed. Update plugins/withFreshLinks.js to match it.');
  }
  return source.replace(ON_CREATE, WITH_FRESH_LINKS);
}

module.exports = (appConfig) =>
  withMainActivity(appConfig, (config) => {
    config.modResults.contents = addFreshLinks(config.modResults.contents);
    return config;
  });
