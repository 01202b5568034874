import { object, string } from 'yup';
import { createIdField, createTextField, LIMITS, userIdSchema } from '../common/index.js';

export const REPORT_REASONS = ['harassment', 'inappropriate', 'spam', 'impersonation', 'other'];

const REASON_MESSAGE = 'Choose a reason.';

export const reportFormSchema = object({
  reason: string()
    .strict()
    .typeError(REASON_MESSAGE)
    .required(REASON_MESSAGE)
    .oneOf(REPORT_REASONS, REASON_MESSAGE),
  note: createTextField(LIMITS.maxNoteLength)
    .nullable()
    .when('reason', { is: 'other', then: field => field.required('Tell us what happened.') }),
});

export const submitReportSchema = reportFormSchema.concat(userIdSchema).shape({
  messageId: createIdField().nullable(),
  matchId: createIdField()
    .nullable()
    .when('messageId', { is: Boolean, then: field => field.required() }),
});
