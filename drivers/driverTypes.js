// The contract of each driver. drivers/device/ implements it for the phone and dev/fakes/ for the
// preview and the tests.

/**
 * @typedef {object} KeyValueStore
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem Atomic.
 * @property {(keys: string[]) => Promise<void>} removeItems Not atomic.
 * @property {() => Promise<string[]>} listKeys
 */

/**
 * @typedef {object} FileStore Every write creates missing parent directories. The URIs that it
 *   builds are percent-encoded and never end in a slash.
 * @property {(relativePath: string) => string} getDocumentUri Persistent; readable by WebViews.
 * @property {(relativePath: string) => string} getCacheUri The system can purge it at any time.
 * @property {(uri: string) => Promise<{ size: number, modifiedAtMs: number } | null>} getFileInfo
 *   Null when no file exists at `uri`.
 * @property {(uri: string) => Promise<DirectoryEntry[]>} listDirectory Empty when it is missing.
 *   A directory's entry has 0 as its size and time.
 * @property {(uri: string) => Promise<Uint8Array>} readBytes
 * @property {(uri: string) => Promise<string>} readText
 * @property {(uri: string, content: Uint8Array | string) => Promise<void>} writeFile
 * @property {(uri: string) => Promise<FileReaderHandle>} openReader
 * @property {(uri: string) => Promise<FileWriterHandle>} openWriter Truncates an existing file.
 * @property {(sourceUri: string, destinationUri: string) => Promise<void>} moveFile Overwrites.
 * @property {(uri: string) => Promise<void>} remove A file or a whole directory, if it exists.
 * @property {() => Promise<number>} getFreeByteCount
 *
 * @typedef {{ name: string, isDirectory: boolean, size: number, modifiedAtMs: number }} DirectoryEntry
 * @typedef {import('../formats/byteSource.js').ByteSource & { close(): Promise<void> }} FileReaderHandle
 * @typedef {{ write(bytes: Uint8Array): Promise<void>, close(): Promise<void> }} FileWriterHandle
 */

/**
 * @typedef {{ uri: string, name: string }} InputFile A copy in the cache directory, which the
 *   receiver deletes after use.
 *
 * @typedef {object} FilePicker Both functions resolve to null when the user cancels.
 * @property {() => Promise<InputFile | null>} pickFile
 * @property {() => Promise<InputFile | null>} pickPhoto
 *
 * @typedef {object} IncomingFiles Files that another app opens with this one.
 * @property {(onFile: (file: InputFile) => void, onError: (error: Error) => void) => () => void} subscribe
 *   Also reports the file that launched the app. Returns the function that unsubscribes.
 *
 * @typedef {object} Camera
 * @property {() => Promise<'granted' | 'denied'>} requestAccess
 * @property {() => Promise<InputFile | null>} takePhoto
 * @property {() => Promise<InputFile | null>} takePendingPhoto The photo, once, of a camera
 *   activity that outlived the app's process.
 */

/**
 * @typedef {object} ImageProcessor
 * @property {(uri: string, options: { maxSidePx: number }) => Promise<DecodedImage>} decodeImage
 *   Applies the EXIF orientation and downscales to `maxSidePx`. Rejects for an unreadable file.
 *
 * @typedef {object} DecodedImage Native memory: the caller releases each one.
 * @property {number} widthPx
 * @property {number} heightPx
 * @property {(size: { widthPx: number, heightPx: number }) => Promise<DecodedImage>} resize
 * @property {(region: PixelRegion) => Promise<DecodedImage>} crop
 * @property {(uri: string, options: { format: 'jpeg' | 'png', quality?: number }) => Promise<void>} save
 * @property {() => void} release
 *
 * @typedef {{ x: number, y: number, widthPx: number, heightPx: number }} PixelRegion
 */

/**
 * @typedef {object} LocationProvider Each watch function resolves to the function that stops it.
 * @property {() => Promise<LocationAccess>} getAccess
 * @property {() => Promise<LocationAccess>} requestAccess
 * @property {(onFix: (fix: LocationFix) => void, onError: (error: Error) => void) => Promise<() => void>} watchPosition
 * @property {(onReading: (reading: HeadingReading) => void, onError: (error: Error) => void) => Promise<() => void>} watchHeading
 *
 * @typedef {object} LocationAccess
 * @property {'undetermined' | 'denied' | 'granted'} permission
 * @property {boolean} canAskAgain
 * @property {boolean} isApproximate
 * @property {boolean} isServiceEnabled
 *
 * @typedef {object} LocationFix
 * @property {number} lat
 * @property {number} lon
 * @property {number | null} accuracyM
 * @property {number | null} courseDeg Direction of travel from true north.
 * @property {number | null} speedMps
 * @property {number} timestamp Milliseconds since the Unix epoch, by the phone's clock.
 *
 * @typedef {object} HeadingReading Unfiltered; angles are from 0 up to 360.
 * @property {number | null} trueHeadingDeg Null until the system knows a location.
 * @property {number} magneticHeadingDeg
 * @property {0 | 1 | 2 | 3} accuracy
 */

/**
 * @typedef {object} NetworkMonitor
 * @property {(onChange: (isConnected: boolean) => void) => () => void} subscribe Also reports the
 *   current state. An unknown state counts as connected.
 *
 * @typedef {object} TileDownloader
 * @property {(url: string, options: { signal?: AbortSignal }) => Promise<TileResponse>} downloadTile
 *   Resolves for every HTTP status and rejects when no response arrives. It has no timeout: the
 *   caller aborts `signal`.
 *
 * @typedef {{ status: number, contentType: string | null, cacheControl: string | null, bytes: Uint8Array }} TileResponse
 */

/**
 * @typedef {object} ShareSheet Both functions also resolve when the user cancels.
 * @property {(file: { uri: string, mimeType: string, title: string }) => Promise<void>} shareFile
 *   On Android the receiving app can read the file after this resolves, so the caller keeps it.
 * @property {(text: string) => Promise<void>} shareText
 *
 * @typedef {{ getText(): Promise<string>, setText(text: string): Promise<void> }} Clipboard
 * @typedef {{ playSelection(): Promise<void>, playSuccess(): Promise<void> }} Haptics
 * @typedef {{ acquire(tag: string): Promise<void>, release(tag: string): Promise<void> }} WakeLock
 *
 * @typedef {object} System
 * @property {() => Promise<void>} openPermissionSettings This app's page in the system settings.
 * @property {() => Promise<void>} openLocationSettings The device's location switch.
 * @property {(url: string) => Promise<void>} openUrl
 * @property {() => string | null} getRegionCode ISO 3166-1 alpha-2.
 * @property {() => string} getAppVersion
 * @property {(onChange: (isForeground: boolean) => void) => () => void} subscribeToForeground
 *   Repeats `true` when a system panel that covered the app closes.
 * @property {() => string} createUuid
 * @property {() => Promise<void>} hideSplashScreen
 */

/**
 * @typedef {object} WebViewHostProps The page posts with `window.ReactNativeWebView.postMessage`
 *   and listens for 'message' on both `window` and `document`.
 * @property {import('react').Ref<{ postMessage(text: string): void }>} ref
 * @property {string} uri An HTML file under the documents directory.
 * @property {(text: string) => void} onMessage
 * @property {() => void} onTerminate The page's process was killed or the page failed to load.
 * @property {string} accessibilityLabel
 * @property {object} [style]
 */

/**
 * @typedef {object} PlatformDrivers
 * @property {KeyValueStore} keyValueStore
 * @property {FileStore} fileStore
 * @property {FilePicker} filePicker
 * @property {IncomingFiles} incomingFiles
 * @property {Camera} camera
 * @property {ImageProcessor} imageProcessor
 * @property {LocationProvider} locationProvider
 * @property {NetworkMonitor} networkMonitor
 * @property {TileDownloader} tileDownloader
 * @property {ShareSheet} shareSheet
 * @property {Clipboard} clipboard
 * @property {Haptics} haptics
 * @property {WakeLock} wakeLock
 * @property {System} system
 * @property {import('react').ComponentType<WebViewHostProps>} WebViewHost
 *
 * @typedef {PlatformDrivers & { MapView, tileCache, geocoder, pdfRenderer, listTileSources }} Drivers
 */

export {};
