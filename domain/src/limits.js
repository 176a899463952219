export const MAX_NAME_LENGTH = 120;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_LOST_REASON_LENGTH = 120;
export const MIN_ORGANIZATION_NAME_LENGTH = 2;
export const MAX_ORGANIZATION_NAME_LENGTH = 60;
export const MAX_CATEGORY_NAME_LENGTH = 30;
export const MAX_CATEGORY_COLOR_LENGTH = 30;
export const MAX_TAG_NAME_LENGTH = 20;
export const MAX_TEMPLATE_TITLE_LENGTH = 60;
export const MAX_TEMPLATE_BODY_LENGTH = 1000;
export const MAX_SAVED_VIEW_NAME_LENGTH = 30;
export const MAX_ID_LIST_LENGTH = 100;

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores every byte after the 72nd. */
export const MAX_PASSWORD_BYTES = 72;
export const INVITE_CODE_LENGTH = 6;

export const MAX_BATCH_SIZE = 500;
export const MAX_PAGE_SIZE = 2000;

export const TRASH_RETENTION_DAYS = 30;
export const LATE_ITEM_WINDOW_DAYS = 30;

export const MAX_UPLOAD_MEGABYTES = 10;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;

export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_IMPORT_COLUMN_COUNT = 200;
export const MAX_CHAT_MESSAGE_COUNT = 10_000;
export const IMPORT_RETENTION_DAYS = 30;

export const MAX_CAPTURE_TOKEN_COUNT = 20;
