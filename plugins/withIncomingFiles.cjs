const { AndroidConfig, CodeGenerator, withMainActivity } = require('expo/config-plugins');

const IMPORTS = [
  'android.content.Intent',
  'android.net.Uri',
  'android.provider.OpenableColumns',
  'android.util.Log',
];

// Android passes the launching intent again whenever it recreates the activity, and expo-linking
// reports its URI each time. This has to precede super.onCreate(), where expo-linking reads it.
const ON_CREATE_SOURCE = `\
    val isFromHistory = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      intent.data = null
    }
    appendDisplayName(intent)`;

// A content URI often ends in an opaque id. expo-file-system reveals the display name only by
// copying into a directory, where it does not check the name for "../".
// drivers/device/createIncomingFiles.js reads and removes the suffix.
const METHODS_SOURCE = `\
  override fun onNewIntent(intent: Intent) {
    appendDisplayName(intent)
    super.onNewIntent(intent)
  }

  private fun appendDisplayName(intent: Intent) {
    val uri = intent.data ?: return
    if (uri.scheme != "content") return
    try {
      val name = queryDisplayName(uri) ?: return
      intent.data = Uri.parse(uri.toString() + "#displayName=" + Uri.encode(name))
    } catch (error: Exception) {
      Log.w("MainActivity", "The query for the display name of an incoming file failed.", error)
    }
  }

  private fun queryDisplayName(uri: Uri): String? {
    val projection = arrayOf(OpenableColumns.DISPLAY_NAME)
    return contentResolver.query(uri, projection, null, null, null)?.use { cursor ->
      val columnIndex = cursor.getColumnIndex(OpenableColumns.DISPLAY_NAME)
      if (columnIndex >= 0 && cursor.moveToFirst()) cursor.getString(columnIndex) else null
    }
  }`;

const INSERTIONS = [
  { tag: 'incoming-file-launch', anchor: /super\.onCreate\(/, offset: 0, newSrc: ON_CREATE_SOURCE },
  { tag: 'incoming-file-name', anchor: /^class MainActivity/, offset: 1, newSrc: METHODS_SOURCE },
];

/** Makes Android's "Open with" deliver a file once, and with its name. */
module.exports = function withIncomingFiles(config) {
  return withMainActivity(config, (activityConfig) => {
    let contents = AndroidConfig.CodeMod.addImports(
      activityConfig.modResults.contents,
      IMPORTS,
      false,
    );
    for (const insertion of INSERTIONS) {
      ({ contents } = CodeGenerator.mergeContents({ ...insertion, src: contents, comment: '//' }));
    }
    return { ...activityConfig, modResults: { ...activityConfig.modResults, contents } };
  });
};
