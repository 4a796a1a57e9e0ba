/**
 * The interfaces of the `services` object that an entry point passes to `App`.
 *
 * A `path` is relative to the app's private storage, because the absolute
 * location changes when iOS updates the app. A `uri` is absolute and is never
 * persisted.
 *
 * @typedef {object} Services
 * @property {string} apiUrl Base address of the server, without `/v1`.
 * @property {AppInfo} appInfo
 * @property {Billing} billing
 * @property {Camera} camera
 * @property {Clock} clock
 * @property {(url: string, headers: object) => WebSocket} createSocket
 * @property {DocumentPicker} documentPicker
 * @property {Files} files
 * @property {Haptics} haptics
 * @property {ImageResizer} imageResizer
 * @property {Network} network
 * @property {Pdf} pdf
 * @property {PhotoPicker} photoPicker
 * @property {Reminders} reminders
 * @property {SecureStorage} secureStorage
 * @property {Sharing} sharing
 * @property {Speech} speech
 * @property {{hide: () => Promise<void>}} splashScreen
 * @property {StateStorage} stateStorage
 * @property {{open: () => Promise<void>}} systemSettings
 * @property {{acquire: () => void, release: () => void}} wakeLock Keeps the screen on.
 * @property {import('react').ComponentType<CameraViewProps>} CameraView
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker
 * @property {import('react').ComponentType<PagerProps>} Pager
 */

/**
 * @typedef {object} AppInfo
 * @property {() => string} getVersion
 */

/**
 * `getOffer`, `restore` and `getEntitlement` reject when the store is
 * unreachable. `purchase` rejects when the purchase fails.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Offer>} getOffer
 * @property {() => Promise<PurchaseResult>} purchase
 * @property {() => Promise<StoreEntitlement>} restore
 * @property {() => Promise<StoreEntitlement>} getEntitlement
 * @property {(listener: () => void) => () => void} subscribe Reports a change made outside `purchase`.
 * @property {() => Promise<void>} openSubscriptionSettings
 *
 * @typedef {{pro: boolean, inTrial: boolean, expiresAt: ?string}} StoreEntitlement
 * @typedef {{status: 'purchased' | 'cancelled' | 'pending', entitlement: ?StoreEntitlement}} PurchaseResult
 *
 * @typedef {object} Offer A monthly subscription.
 * @property {string} localizedPrice
 * @property {boolean} hasTrial Whether this user is eligible for the 3-day trial.
 */

/**
 * @typedef {'granted' | 'denied' | 'undetermined'} Permission
 *
 * @typedef {object} Camera
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<'granted' | 'denied'>} requestPermission
 * @property {() => Promise<Array<'front' | 'back'>>} listLenses Empty without a camera.
 */

/**
 * Fills its 3:4 parent. The photo has the framing and mirroring of the preview.
 *
 * @typedef {object} CameraViewProps
 * @property {import('react').Ref<{capturePhoto: () => Promise<string>}>} ref Resolves with a temporary file's URI.
 * @property {'front' | 'back'} lens
 * @property {import('../domain/types').Zone} zone
 * @property {boolean} isActive
 * @property {() => void} onReady
 * @property {(error: Error) => void} onError
 */

/**
 * @typedef {object} Clock
 * @property {() => Date} getNow
 */

/**
 * A modal picker that is open for as long as it is mounted.
 *
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} title
 * @property {Date} value
 * @property {Date} [maximumDate]
 * @property {(value: Date) => void} onConfirm
 * @property {() => void} onDismiss
 */

/**
 * @typedef {object} DocumentPicker
 * @property {() => Promise<?{uri: string, name: string, byteCount: number}>} pickFile A temporary copy; null when cancelled.
 */

/**
 * Writes create missing directories. Paths under `temporary/` are outside
 * device backups.
 *
 * @typedef {object} Files
 * @property {(path: string) => string} getUri For `Image`. A missing file fails when it loads.
 * @property {(path: string) => Promise<boolean>} exists
 * @property {(directory: string) => Promise<string[]>} listPaths Direct children; empty for a missing directory.
 * @property {(path: string) => Promise<Uint8Array>} readBytes
 * @property {(path: string) => Promise<string>} readBase64
 * @property {(path: string) => Promise<string>} readText
 * @property {(path: string, text: string) => Promise<void>} writeText
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} appendBytes Creates a missing file.
 * @property {(sourcePath: string, destinationPath: string) => Promise<void>} move Renames a file to a path that does not exist.
 * @property {(path: string) => Promise<void>} remove A file or directory; a missing one is not an error.
 * @property {() => Promise<void>} removeAll Every stored, temporary and exported file.
 * @property {(uri: string, offset: number, byteCount: number) => Promise<Uint8Array>} readTemporaryBytes
 * @property {(uri: string) => Promise<void>} removeTemporary For a URI from the camera or a picker.
 */

/**
 * @typedef {object} Haptics
 * @property {() => void} signalSelection
 * @property {() => void} signalCountdown
 * @property {() => void} signalSuccess
 */

/**
 * @typedef {object} ImageResizer
 * @property {(sourceUri: string, path: string, maxEdge: number) => Promise<{width: number, height: number}>} saveJpeg
 *   Writes an upright JPEG at quality 0.8, without EXIF data. Never upscales.
 */

/**
 * @typedef {object} Network
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe Also reports the current status.
 */

/**
 * Shows one child at a time and swipes between them horizontally.
 *
 * @typedef {object} PagerProps
 * @property {number} pageIndex A change moves to that page.
 * @property {(pageIndex: number) => void} onPageChange
 * @property {import('react').ReactElement[]} children One keyed `View` per page.
 * @property {object} [style]
 */

/**
 * @typedef {object} Pdf
 * @property {(html: string, path: string) => Promise<void>} savePdf A4 pages.
 */

/**
 * @typedef {object} PhotoPicker
 * @property {() => Promise<Array<{uri: string, localDate: ?string}>>} pickPhotos Temporary copies; empty when cancelled.
 */

/**
 * @typedef {object} Reminders
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<'granted' | 'denied'>} requestPermission
 * @property {(reminders: import('../domain/types').Reminder[]) => Promise<void>} schedule Replaces the schedule.
 * @property {() => Promise<void>} cancelAll
 * @property {(listener: (kind: 'scan' | 'routine') => void) => () => void} subscribeToPresses Includes the press that launched the app.
 */

/**
 * @typedef {object} SecureStorage
 * @property {() => Promise<?string>} getDeviceId Null when absent; rejects when unreadable.
 * @property {(deviceId: string) => Promise<void>} setDeviceId
 */

/**
 * @typedef {object} Sharing
 * @property {(path: string, mimeType: string) => Promise<boolean>} shareFile False when the user cancels.
 */

/**
 * @typedef {object} Speech
 * @property {(text: string) => void} speak
 * @property {() => void} stop
 */

/**
 * @typedef {object} StateStorage
 * @property {(keys: string[]) => Promise<Record<string, ?string>>} getMany Null for an absent key.
 * @property {(entries: Record<string, string>) => Promise<void>} setMany One transaction.
 */

export {};
