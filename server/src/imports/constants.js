export const MAX_LISTED_SAME_PHONE_COUNT = 500;

export const DATE_FIELDS = ['createdAt', 'convertedAt', 'nextFollowUpAt'];
export const DATE_ORDERS = ['day_first', 'month_first'];
