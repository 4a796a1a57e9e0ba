import { HttpStatusCode } from 'axios';
import clamp from 'lodash/clamp';
import { z } from 'zod';
import { ZONES } from '../domain/zones';
import { ApiError } from './ApiError';
import {
  zAnalysisResponse,
  zErrorResponse,
  zZoneAnalysis,
} from './generated/schemas';

const clampScore = score => clamp(score, 0, 100);

const hasEveryZone = analyses =>
  analyses.length === ZONES.length &&
  ZONES.every(zone => analyses.some(analysis => analysis.zone === zone));

// The generated schema rejects a score outside 0 to 100; the app clamps it.
export const analysisSchema = zAnalysisResponse.extend({
  zones: z
    .array(zZoneAnalysis.extend({ score: z.int().transform(clampScore) }))
    .refine(hasEveryZone, 'Expected one analysis for each zone'),
});

// A reason that a newer server adds must still lead to a retake.
const errorSchema = zErrorResponse.extend({
  rejectionReason: z.string().nullish(),
});

export function parseResponse(schema, { data, status }) {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new ApiError('invalid_response', z.prettifyError(result.error), {
      status,
    });
  }
  return result.data;
}

/** A captive portal answers any request with 200, so only 204 confirms a deletion. */
export function assertNoContent({ status }) {
  if (status !== HttpStatusCode.NoContent) {
    throw new ApiError(
      'invalid_response',
      `Expected status 204, received ${status}`,
      { status },
    );
  }
}

export function createResponseError({ data, headers, status }) {
  const message = `Request failed with status ${status}`;
  // A proxy's error page has no error body.
  const body = errorSchema.safeParse(data).data;
  if (body?.code === 'photo_unusable' && body.zone) {
    const { zone, rejectionReason } = body;
    return new ApiError(body.code, message, { status, zone, rejectionReason });
  }
  if (
    status === HttpStatusCode.TooManyRequests ||
    status === HttpStatusCode.ServiceUnavailable
  ) {
    const retryAfterSeconds = Number(headers['retry-after']) || null;
    return new ApiError('busy', message, { status, retryAfterSeconds });
  }
  const reason =
    status >= HttpStatusCode.InternalServerError ? 'server_error' : 'refused';
  return new ApiError(reason, message, { status });
}
