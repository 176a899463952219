/** Header keys by lead field. When several columns match one field, the earlier key wins. */
const HEADER_KEYS = {
  name: [
    'fullname',
    'name',
    'leadname',
    'customername',
    'clientname',
    'contactname',
    'contactperson',
    'studentname',
    'sendername',
    'partyname',
    'personname',
    'displayname',
    'nameofcustomer',
    'customer',
    'client',
    'lead',
    'नाम',
    'नाव',
    'nombre',
    'nome',
    'nom',
  ],
  firstName: ['firstname', 'givenname', 'forename'],
  middleName: ['middlename', 'additionalname'],
  lastName: ['lastname', 'familyname', 'surname', 'apellido'],
  countryCode: ['countrycode', 'phonecountrycode', 'dialcode', 'isdcode'],
  email: ['email', 'emailaddress', 'emailid', 'email1value', 'mailid', 'mail', 'workemail'],
  source: ['source', 'leadsource', 'enquirysource', 'channel'],
  category: ['category', 'leadcategory'],
  tags: ['tags', 'tag', 'labels', 'groupmembership'],
  priority: ['priority', 'leadpriority', 'rating'],
  status: ['status', 'leadstatus', 'stage', 'leadstage'],
  assignee: [
    'assignee',
    'assignedto',
    'leadowner',
    'contactowner',
    'owner',
    'salesperson',
    'agent',
  ],
  value: ['value', 'estimatedvalue', 'dealvalue', 'leadvalue', 'amount', 'budget'],
  createdAt: [
    'created',
    'createdat',
    'createdon',
    'createdtime',
    'createddate',
    'createdate',
    'datecreated',
    'dateadded',
    'enquirydate',
    'inquirydate',
    'leaddate',
    'timestamp',
    'date',
  ],
  convertedAt: ['convertedat', 'convertedon', 'converteddate', 'conversiondate', 'wondate'],
  nextFollowUpAt: ['nextfollowup', 'nextfollowupdate', 'followupdate', 'followupon', 'followup'],
  notes: ['notes', 'note', 'remarks', 'remark', 'comments', 'comment', 'description', 'message'],
};

const PHONE_HEADER_PATTERNS = [
  /^(customer|client|lead|sender|primary|contact)?(mobile|mob|cell)(phone)?(no|num|number)?1?$/,
  /^(customer|client|lead|primary|contact)?(phone|ph|telephone|tel)(no|num|number)?(1|1value)?$/,
  /^(whatsapp|मोबाइल|फोन|telefono|telefone|telefon|celular)(no|number|नंबर)?$/,
  /^contact(no|number)?1?$/,
  /^(alt|alternate|work|business|home|other)?(mobile|phone|contact)(no|number)?\d?(value)?$/,
  /^(alt|alternate)(no|number)$/,
];

export const IMPORT_FIELDS = ['phone', ...Object.keys(HEADER_KEYS)];

/** The first column of the failed-rows file, which users correct and import again. */
export const FAILURE_REASON_HEADER = 'Import problem';

/** Drops case, Latin accents, spaces and punctuation: "  MOBILE NO. " becomes "mobileno". */
export function createMatchKey(text) {
  return String(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Returns `{ field, rank }` or null. A lower rank is a better match for the field. */
export function matchHeader(header) {
  // A parenthesis holds a unit or a hint, as in "Value (INR)".
  const key = createMatchKey(String(header).split('(')[0]);
  const phoneRank = PHONE_HEADER_PATTERNS.findIndex(pattern => pattern.test(key));
  if (phoneRank !== -1) {
    return { field: 'phone', rank: phoneRank };
  }
  const field = Object.keys(HEADER_KEYS).find(name => HEADER_KEYS[name].includes(key));
  return field ? { field, rank: HEADER_KEYS[field].indexOf(key) } : null;
}

export function countRecognizedFields(cells) {
  return new Set(cells.map(cell => matchHeader(cell)?.field).filter(Boolean)).size;
}

/** True for a column that describes another column, such as Google's "Phone 1 - Type". */
export function isMetadataHeader(header) {
  return header === FAILURE_REASON_HEADER || /\d - (type|label)$/i.test(header);
}
