/**
 * The interfaces of the `services` object that an entry point passes to App.
 * Methods are asynchronous unless they return an unsubscribe function or the
 * description says otherwise.
 *
 * @typedef {{uri: string, contentType: string, sizeBytes: number}} LocalFile
 * @typedef {{lat: number, lng: number, accuracyM: number, measuredAt: number}} Position
 */

/**
 * @typedef {object} Config `services.config`
 * @property {string} appVersion
 * @property {string} supportUrl
 * @property {string} privacyUrl
 */

/**
 * @typedef {object} SignIn `services.signIn`. `services.linkedSignIn` is a second
 * provider that the account can link, or null.
 * @property {'Google'|'Apple'} providerName
 * @property {() => ?{providerId, idToken, rawNonce, authorizationCode}} getCredential
 * Null if the user cancels. Only Apple has rawNonce and authorizationCode.
 * @property {() => void} signOut
 */

/**
 * @typedef {object} KeyValueStorage `services.keyValueStorage`: AsyncStorage's
 * getItem, setItem, removeItem and getAllKeys.
 */

/**
 * @typedef {object} Keychain `services.keychain`. With `{isSynced: true}` as the
 * last argument, the secret is in iCloud Keychain where that exists.
 * @property {(name) => ?string} getSecret
 * @property {(name, value) => void} setSecret
 * @property {(name) => void} removeSecret
 */

/**
 * @typedef {object} Connectivity `services.connectivity`
 * @property {(onChange) => Function} subscribe Reports `{isOnline, networkType}`
 * at once and after every change.
 */

/**
 * @typedef {object} Permissions `services.permissions`. Names are `microphone`,
 * `camera`, `location`, `notifications` and `contacts`.
 * @property {(name) => 'granted'|'undetermined'|'denied'} checkPermission
 * @property {(name) => 'granted'|'denied'} requestPermission
 * @property {() => void} openSettings
 */

/**
 * @typedef {object} Haptics `services.haptics`
 * @property {(kind: 'light'|'heavy'|'success'|'error') => void} triggerFeedback
 * Synchronous. `error` is a vibration that is noticeable through gloves.
 */

/**
 * @typedef {object} Sharing `services.sharing`
 * @property {(text) => void} copyText
 * @property {(text) => void} shareText Resolves on cancel too.
 * @property {(file: {uri, contentType}) => void} shareFile Opens or shares it.
 * @property {(url) => void} openUrl
 * @property {({phoneNumbers, text}) => void} composeSms
 */

/**
 * @typedef {object} Locale `services.locale`. Both methods are synchronous.
 * @property {() => ?string} getRegionCode
 * @property {() => string} getTimeZone An IANA name.
 */

/**
 * @typedef {object} Files `services.files`. Progress is a fraction from 0 to 1.
 * A failed transfer rejects with the DomainError `transfer-failed`.
 * @property {(name) => string} createFile Returns the URI of a new, empty
 * temporary file. name can be any user text. iOS plays a local file only if
 * its extension matches its format.
 * @property {(uri) => string} persistFile Moves a file to storage that the system
 * never purges, and returns its key. uri is then invalid. Store keys, since iOS
 * changes URIs.
 * @property {(key, uri) => void} restoreFile Undoes persistFile(uri).
 * @property {(key) => string} getPersistedUri Synchronous.
 * @property {(uri) => number} getSize
 * @property {(uri, offset, length) => Uint8Array} readChunk
 * @property {(uri, offset, bytes) => void} writeChunk
 * @property {(uri) => void} removeFile Ignores a missing file.
 * @property {() => void} removeAllFiles
 * @property {({uri, url, headers, onProgress, signal}) => void} uploadFile A PUT.
 * @property {({url, onProgress, signal}) => string} downloadFile Returns the URI
 * of a temporary file.
 */

/**
 * @typedef {object} Pickers `services.pickers`. Photos and thumbnails are JPEGs
 * re-encoded without metadata, at most maxDimension pixels on either side. MP4
 * and QuickTime videos have no location tag.
 * @property {({types, maxCount, maxDimension}) => object[]} pickMedia types holds
 * `image`, `video` or both. Each result is a LocalFile with type, name, width,
 * height and, for a video, durationMs. Empty if the user cancels.
 * @property {() => ?object} pickDocument A LocalFile with name.
 * @property {(media, maxDimension) => object} createThumbnail A LocalFile with
 * width and height. For a video it is the poster frame.
 */

/**
 * @typedef {object} Recorder `services.recorder`
 * @property {({onLevel}) => Recording} prepareRecording Opens the microphone.
 * onLevel receives a level from 0 to 1 about every 50 ms after start.
 *
 * @typedef {object} Recording
 * @property {() => void} start Synchronous. Like stop, it can throw the
 * DomainError `capture-failed`.
 * @property {() => object} stop Returns a LocalFile with durationMs and levels.
 * @property {() => void} cancel Discards the audio, before or after start.
 */

/**
 * @typedef {object} Player `services.player`. Every method is synchronous.
 * @property {({uri, rate, volume, startMs, onProgress}) => Playback} playAudio
 * onProgress receives the position in milliseconds.
 * @property {(name) => Function} playTone Returns a function that stops it. The
 * tones `granted`, `busy`, `ended` and `warning` play once, and `ringtone`,
 * `ringback` and `alarm` repeat.
 *
 * @typedef {object} Playback
 * @property {Promise<'ended'|'stopped'|'failed'>} result It is also `stopped`
 * when the system pauses the audio.
 * @property {() => void} stop
 * @property {(rate) => void} setRate
 * @property {(volume) => void} setVolume
 */

/**
 * @typedef {object} AudioSession `services.audioSession`. A route is `speaker`,
 * `earpiece` or `bluetooth`.
 * @property {({isActive, route, keepsScreenOn}) => void} setMode
 * @property {(onChange) => Function} subscribe Reports
 * `{availableRoutes, isInterrupted}` at once and after every change. A phone call
 * is an interruption.
 */

/**
 * @typedef {object} ForegroundService `services.foregroundService`. It keeps the
 * app running on Android, and does nothing on iOS.
 * @property {({title, body, actions: {id, label}[]}) => void} showNotification
 * Starts the service, or updates its notification.
 * @property {() => void} stopService
 * @property {(onAction) => Function} subscribeToActions Reports action ids.
 */

/**
 * @typedef {object} Notifications `services.notifications`
 * @property {({id, category, title, body, link}) => void} displayNotification
 * @property {({id, category, title, body, link, delayMs}) => void} scheduleNotification
 * The system displays it even if the app has ended. It replaces a scheduled
 * notification with the same id.
 * @property {(id) => void} cancelNotification Displayed or scheduled.
 * @property {() => void} cancelAllNotifications Displayed and scheduled.
 * @property {(onPress) => Function} subscribeToPresses Reports the link of each
 * pressed notification, including the one that launched the app.
 */

/**
 * @typedef {object} WebRtc `services.webrtc`
 * @property {boolean} [capturesOnlyWhileSending] True if the microphone starts
 * only once a sender is active.
 * @property {(configuration) => RTCPeerConnection} createConnection Synchronous.
 * @property {() => MediaStreamTrack} openMicrophone
 * @property {({facingMode, width, height, frameRate}) => MediaStreamTrack} openCamera
 * Both reject with the DomainError `permission-denied`, or `capture-failed`.
 * @property {(track) => void} releaseTrack Synchronous.
 * @property {(track) => {setVolume, close}} createAudioOutput Synchronous. Takes
 * a remote audio track, which is silent until its volume is above 0.
 */

/**
 * @typedef {object} Location `services.location`. None requests the permission.
 * @property {() => Position} getCurrentPosition Can stay pending indefinitely.
 * @property {() => ?Position} getLastKnownPosition
 * @property {(onPosition) => void} startTracking Continues with the screen locked.
 * @property {() => void} stopTracking
 */

/**
 * @typedef {object} Contacts `services.contacts`
 * @property {() => {id, name, phoneNumbers: {label, number}[]}[]} getContacts
 */

/**
 * @typedef {object} Billing `services.billing`. A result is `{status, receipt}`,
 * with status `purchased`, `pending`, `cancelled`, `none` or `unavailable`.
 * @property {() => {isAvailable, priceLabel}} getPlan
 * @property {() => object} purchase
 * @property {() => object} restore
 */

/**
 * @typedef {object} Views `services.views`. Each component also takes style.
 * @property VideoTrackView `{track, isMirrored, isOverlay, fit: 'cover'|'contain'}`.
 * isOverlay is required on a view that is drawn over another VideoTrackView.
 * @property VideoPlayer `{uri, isPaused, hasControls, fit, onLoad, onProgress,
 * onEnd, onError}`. onLoad receives the duration and onProgress the position, in
 * milliseconds.
 * @property MapView `{center, radiusM, circleRadiusM, pins: {id, lat, lng, label,
 * color}[], onPinPress(id), onCenterChange(center, radiusM)}`. It shows radiusM
 * around center, and reports the visible center and radius after a gesture.
 * @property DateTimePicker `{valueMs, minimumMs, onConfirm(valueMs), onCancel}`.
 * It is open while it is mounted.
 */

/**
 * `services.subtle` is a SubtleCrypto, and `services.firebase` is the result of
 * initializeFirebase.
 */
