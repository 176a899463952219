import { fileURLToPath } from 'node:url';

const VIEW_PATH = fileURLToPath(new URL('./enquiry.ejs', import.meta.url));

// These pages carry the organization's name instead of Leadlark's, so they have their own layout.
function renderEnquiryPage(response, locals) {
  const isEmbedded = response.req.query.embed !== undefined;
  response.render(VIEW_PATH, { ...locals, isEmbedded, cache: true });
}

/** errors has a message per field, and under `form` one for the whole form. */
export function renderEnquiryForm(response, { organization, values = {}, errors = {} }) {
  renderEnquiryPage(response, {
    organizationName: organization.name,
    title: 'Send an enquiry',
    message: 'We will get back to you soon.',
    values,
    errors,
  });
}

export function renderEnquiryConfirmation(response, organization) {
  renderEnquiryPage(response, {
    organizationName: organization.name,
    title: 'Thank you',
    message: `${organization.name} has your enquiry and will get back to you soon.`,
    isSent: true,
  });
}

export function renderClosedForm(response) {
  renderEnquiryPage(response, {
    organizationName: 'Leadlark',
    title: 'This form is closed',
    message: 'This link no longer takes enquiries. Please contact the business directly.',
  });
}
