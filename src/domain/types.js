/**
 * The data model.
 *
 * @typedef {string} LocalDate A calendar date, `YYYY-MM-DD`. Never derived from a stored instant.
 * @typedef {string} Instant An ISO 8601 date and time in UTC.
 * @typedef {'hairline' | 'crown' | 'temples'} Zone
 * @typedef {'improving' | 'steady' | 'losing'} Trend
 * @typedef {{x: number, y: number, width: number, height: number}} BoundingBox Fractions of the photo's size.
 */

/**
 * @typedef {object} Photo
 * @property {string} id
 * @property {string} path
 * @property {string} thumbnailPath
 * @property {number} width
 * @property {number} height
 *
 * @typedef {Photo & {remoteHandle: ?string}} ZonePhoto
 * @typedef {Photo & {zone: Zone, localDate: LocalDate}} ImportedPhoto
 */

/**
 * @typedef {object} ZoneResult
 * @property {number} score An integer from 0 to 100.
 * @property {string[]} observations
 * @property {?BoundingBox} headBoundingBox
 * @property {?string} coverageMapPath A JSON file with the server's coverage map.
 * @property {boolean} isLessReliable The user kept a rejected photo.
 */

/**
 * @typedef {object} ScanFailure
 * @property {'invalid_response' | 'timeout' | 'busy' | 'refused' | 'server_error' | 'photo_unusable' | 'photo_missing'} reason
 * @property {?Zone} zone Set for `photo_unusable` and `photo_missing`.
 * @property {?string} rejectionReason Set for `photo_unusable`.
 * @property {?Instant} retryAt From the `Retry-After` header.
 */

/**
 * @typedef {object} Scan
 * @property {string} id
 * @property {Instant} takenAt
 * @property {LocalDate} localDate
 * @property {'capturing' | 'pending' | 'analysing' | 'complete' | 'failed'} status
 * @property {number} attempts
 * @property {?ScanFailure} failure
 * @property {Partial<Record<Zone, ZonePhoto>>} photos
 * @property {Partial<Record<Zone, number>>} rejectionCounts
 * @property {Zone[]} skipQualityCheckZones
 * @property {?Record<Zone, ZoneResult>} results
 * @property {?string} modelVersion
 * @property {?string} summary
 * @property {?string} comparedScanId The scan that `summary` compares with.
 * @property {string} note
 * @property {boolean} isExcluded Left out of the long-term trend.
 * @property {boolean} startsHairstyle The long-term trend starts at this scan.
 */

/**
 * A complete scan with the values derived from its position in the history.
 *
 * @typedef {Scan & ScanComparison} ScoredScan
 *
 * @typedef {object} ScanComparison
 * @property {boolean} isBaseline
 * @property {number} weekNumber 1 in the baseline's week.
 * @property {?string} previousScanId
 * @property {?LocalDate} previousLocalDate
 * @property {boolean} hasModelChanged The previous scan has another `modelVersion`.
 * @property {Record<Zone, ZoneResult & ZoneComparison>} results
 *
 * @typedef {object} ZoneComparison
 * @property {?number} delta
 * @property {?Trend} trend
 * @property {boolean} isDeltaLessReliable Either of the two scores is less reliable.
 */

/**
 * An edit appends a schedule, and archiving appends one without weekdays, so
 * no change rewrites the dates before its `fromDate`.
 *
 * @typedef {object} TreatmentSchedule
 * @property {LocalDate} fromDate
 * @property {number[]} weekdays 0 is Sunday.
 * @property {number} dosesPerDay 1 to 3.
 *
 * @typedef {object} Treatment
 * @property {string} id
 * @property {string} name
 * @property {'topical' | 'oral' | 'procedure' | 'supplement' | 'other'} kind
 * @property {string} doseNote
 * @property {LocalDate} startDate May precede the first schedule.
 * @property {TreatmentSchedule[]} schedules In the order of the edits. The last one that has begun is in force.
 * @property {Instant} createdAt
 * @property {?Instant} archivedAt Null while the treatment is active.
 */

/**
 * @typedef {object} Reminder
 * @property {string} id Stable for a kind and date.
 * @property {'scan' | 'routine'} kind
 * @property {number} timestamp Milliseconds since the epoch, in the future.
 * @property {string} title
 * @property {string} body
 */

export {};
