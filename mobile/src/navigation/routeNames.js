/** The comment after a name lists the route's parameters. */
export const ROUTES = {
  signIn: 'SignIn',
  signUp: 'SignUp',
  passwordReset: 'PasswordReset', // email
  organizationPicker: 'OrganizationPicker',

  tabs: 'Tabs',
  leads: 'Leads',
  calendar: 'Calendar', // date? (yyyy-MM-dd)
  dashboard: 'Dashboard',
  settings: 'Settings',

  leadSubset: 'LeadSubset', // title, subtitle?, leadIds
  leadDetail: 'LeadDetail', // leadId
  leadForm: 'LeadForm', // leadId?
  composeMessage: 'ComposeMessage', // leadId, channel, followUpId?, body?
  followUpForm: 'FollowUpForm', // leadId, followUpId?, dueAt?
  duplicateList: 'DuplicateList',
  leadMerge: 'LeadMerge', // leadIds
  trash: 'Trash',

  reports: 'Reports', // periodType?
  export: 'Export', // leadIds?
  leadImport: 'LeadImport',
  importResult: 'ImportResult', // importId
  chatImport: 'ChatImport', // leadId
  websiteForm: 'WebsiteForm',

  team: 'Team', // reassignUserId?
  account: 'Account',
  organizationSettings: 'OrganizationSettings',
  categories: 'Categories',
  tags: 'Tags',
  templates: 'Templates',
  templateForm: 'TemplateForm', // templateId?
  notificationSettings: 'NotificationSettings',
  reminderCheck: 'ReminderCheck',
  syncStatus: 'SyncStatus',
};
