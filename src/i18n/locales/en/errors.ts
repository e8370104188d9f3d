import type { SignatureFailure, SlipBlocker } from '@/api/types';
import type { AppErrorCode } from '@/domain/types';
import type { ValidationCode } from '@/domain/validation';

const blockers = {
  RECEIPT_MISSING: {
    title: 'Transport receipt missing',
    action:
      'Ask the office to add the receipt (récépissé) to your company’s profile on Trackdéchets.',
  },
  CARRIER_CONTACT_MISSING: {
    title: 'Carrier contact missing',
    action:
      'Ask the office to fill in the carrier’s contact name, phone and email on Trackdéchets.',
  },
  COMPANY_DORMANT: {
    title: 'A company is dormant',
    action:
      'Trackdéchets refuses signatures for a dormant company. Ask the office to have it reactivated.',
  },
  PACKAGING_MISSING: {
    title: 'Packaging missing',
    action: 'Ask the producer to add the packaging to the slip on Trackdéchets.',
  },
  LEG_NOT_READY: {
    title: 'Handover not ready',
    action: 'Ask the previous carrier to mark your leg as ready on Trackdéchets.',
  },
} satisfies Record<SlipBlocker, object>;

export const errors = {
  notSent: 'Signature not sent',
  blockers,
  signatureFailures: {
    ...blockers,
    SLIP_CHANGED: {
      title: 'Slip changed elsewhere',
      action:
        'It no longer matches what was signed. Check the change, then sign it again with the producer.',
    },
    SLIP_ALREADY_TAKEN: {
      title: 'Slip already picked up',
      action: 'Another driver signed it first. Call the office if the load is on your truck.',
    },
    SLIP_CANCELED: {
      title: 'Slip cancelled',
      action: 'This load has no valid slip. Call the office before you carry it.',
    },
    SLIP_DELETED: {
      title: 'Slip deleted',
      action: 'This load has no slip. Call the office before you carry it.',
    },
    NOT_THE_CARRIER: {
      title: 'Slip given to another carrier',
      action: 'Your company is no longer its carrier. Call the office.',
    },
    SLIP_MOVED_ON: {
      title: 'Slip changed elsewhere',
      action: 'It is already past the pickup step. Call the office if the load is on your truck.',
    },
    PRODUCER_CODE_REFUSED: {
      title: 'Producer code refused',
      action: 'Ask the producer for their current signature code and enter it again.',
    },
    PRODUCER_CODE_REQUIRED: {
      title: 'Producer code needed',
      action: 'Ask the producer to enter their signature code.',
    },
    SIGNATURE_NOT_ALLOWED: {
      title: 'Signature not allowed',
      action: 'Ask the office to check your role in the company on Trackdéchets.',
    },
    FIELD_LOCKED: {
      title: 'Correction not allowed',
      action: 'The producer has already signed this slip. Sign it again without a correction.',
    },
    PLATE_MISSING: {
      title: 'Number plate missing',
      action: 'Enter your vehicle’s plate in Settings, then try again.',
    },
    PLATE_INVALID: {
      title: 'Number plate refused',
      action: 'Correct your vehicle’s plate in Settings, then try again.',
    },
    TRANSPORT_MODE_MISSING: {
      title: 'Transport mode missing',
      action: 'Ask the office to set the slip’s transport mode on Trackdéchets, then try again.',
    },
    QUANTITY_INVALID: {
      title: 'Quantity refused',
      action:
        'It must be more than 0 and at most 40\u00a0t. Sign the slip again with the right quantity.',
    },
    PLATFORM_REFUSED: {
      title: 'Refused by Trackdéchets',
      action: 'Pass its message on to the office, then try again.',
    },
    CODE_LOCKED_OUT: {
      title: 'Too many code attempts',
      action:
        'Trackdéchets has paused code checks for a moment. The signature will be sent again by itself.',
    },
    SLIP_BUSY: {
      title: 'Signature in progress',
      action: 'Trackdéchets is still working on this slip. It will be checked again by itself.',
    },
    PLATFORM_RATE_LIMITED: {
      title: 'Trackdéchets is busy',
      action: 'The signature is kept on this phone and will be sent again by itself.',
    },
    PLATFORM_UNAVAILABLE: {
      title: 'Trackdéchets is not responding',
      action: 'The signature is kept on this phone and will be sent again by itself.',
    },
  } satisfies Record<SignatureFailure, object>,
  api: {
    INVALID_REQUEST: 'The server refused this information. Check it, or update the app.',
    INVALID_GRANT: 'The sign-in took too long. Sign in again.',
    UNAUTHENTICATED: 'You are no longer signed in. Sign in again.',
    ENVIRONMENT_MISMATCH:
      'This session belongs to the other environment. Sign out, then sign in again.',
    NOT_A_MEMBER:
      'Your account is no longer a member of this company. Ask the office to invite you on Trackdéchets.',
    READ_ONLY_ROLE:
      'Your account is read-only. Ask the office for the Driver role on Trackdéchets.',
    MANAGER_ROLE_REQUIRED: 'Only a manager of the company can do this.',
    NOT_FOUND: 'This item no longer exists. Refresh and try again.',
    METHOD_NOT_ALLOWED: 'The server does not accept this action. Update the app.',
    BATCH_ID_REUSED:
      'The server holds a different version of this pickup. Discard it and sign again.',
    SLIP_NOT_ON_BOARD: 'Trackdéchets does not show this slip as on board yet.',
    IMPORT_HAS_ERRORS: 'The file has errors. Correct them and import it again.',
    REQUEST_TOO_LARGE: 'This is too large to send. Make it smaller and try again.',
    RATE_LIMITED: 'Too many requests. Wait a minute and try again.',
    PLATFORM_UNAVAILABLE: 'Trackdéchets is not responding. Try again in a moment.',
    PLATFORM_RATE_LIMITED: 'Trackdéchets is busy. Try again in a minute.',
    SERVICE_UNAVAILABLE: 'The Paraphe server is unavailable. Try again in a moment.',
    INTERNAL_ERROR: 'The Paraphe server had a problem. Try again in a moment.',
    NETWORK_UNREACHABLE: 'No connection. Try again when you have network.',
    TIMEOUT: 'The network is too slow. Try again with a better signal.',
    INVALID_REPLY: 'The reply could not be read. If you are on Wi-Fi, turn it off and try again.',
    SESSION_EXPIRED: 'Your session has expired. Sign in again.',
    STORAGE_FAILED: 'This phone could not save. Free up some storage and try again.',
    UNEXPECTED_ERROR: 'Something went wrong. Try again.',
  } satisfies Record<AppErrorCode, string>,
  validation: {
    QUANTITY_REQUIRED: 'Enter the quantity.',
    QUANTITY_TOO_LOW: 'The quantity must be more than 0.',
    QUANTITY_TOO_HIGH: 'The quantity must be 40\u00a0t or less.',
    CODE_INCOMPLETE: 'Enter the 4 digits of the code.',
    CODE_INVALID: 'A code never starts with 0.',
    NAME_REQUIRED: 'Enter a first and last name.',
    NAME_TOO_LONG: 'This name is too long.',
    NAME_INVALID: 'A name cannot contain < or >.',
    PLATE_REQUIRED: 'Enter the truck’s plate.',
    PLATE_LENGTH: 'A plate has 4 to 12 characters.',
    PLATE_INVALID: 'Enter one plate, without a comma, < or >.',
    PACKAGING_REQUIRED: 'Enter the packaging.',
    PACKAGING_COUNT: 'Check the number of containers.',
    PACKAGING_LABEL_REQUIRED: 'Name the other packaging.',
    PACKAGING_TANK_LIMIT: 'A slip has at most 2 tanks or 2 skips.',
    PACKAGING_MIXED: 'A tank or a skip cannot be combined with other packaging.',
    NOTE_TOO_LONG: 'This note is too long.',
    EMAIL_INVALID: 'Enter a valid email address.',
  } satisfies Record<ValidationCode, string>,
};
