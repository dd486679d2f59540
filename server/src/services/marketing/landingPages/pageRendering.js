import { renderPage } from '../../../views/render.js';
import { buildConsentValue, CONSENT_FIELD_NAME } from '../../sales/capture/formConsent.js';
import { HONEYPOT_FIELD_NAME } from '../../sales/capture/webForms.js';
import { renderPageContent } from './pageContent.js';
import { listPageFields } from './pageFields.js';
import { buildSharingValues } from './pageSharing.js';

function buildControl(field, submittedFields, error) {
  const value = submittedFields.find(({ name }) => name === field.name)?.value ?? '';
  return {
    ...field,
    value,
    hasOptions: Boolean(field.options),
    options: field.options?.map((option) => ({ option, isSelected: option === value })),
    errorMessage: error?.field === field.name ? error.message : null,
  };
}

function buildConsentBox(page, submittedFields) {
  return {
    name: CONSENT_FIELD_NAME,
    value: buildConsentValue(page),
    wording: page.consentText,
    isChecked: submittedFields.some(({ name }) => name === CONSENT_FIELD_NAME),
  };
}

/**
 * @param {object} form
 * @param {string} [form.actionUrl] Absent in a preview, whose form cannot be submitted.
 * @param {string} [form.ref] The id of the post that led here.
 * @param {boolean} [form.isClosed] The page's capture source is switched off.
 * @param {{ name: string, value: string }[]} [form.submittedFields] What the visitor typed.
 * @param {{ field?: string, message: string }} [form.error]
 */
export async function renderLandingPage(context, page, form = {}) {
  const { actionUrl, isClosed, submittedFields = [], error } = form;
  const fields = await listPageFields(context, page);
  const controls = fields.map((field) => buildControl(field, submittedFields, error));
  const content = renderPageContent(page.content);

  return renderPage('landingPage', {
    title: page.title,
    workspace: context.workspace,
    contentHtml: content.html,
    sharing:
      page.published && buildSharingValues(context.workspace, page, { content, ref: form.ref }),
    hasOwnHeading: content.html.includes('<h1>'),
    actionUrl,
    isClosed,
    controls,
    formErrorMessage: controls.some((control) => control.errorMessage) ? null : error?.message,
    consentBox: page.consentText && buildConsentBox(page, submittedFields),
    privacyUrl: page.privacyUrl,
    honeypotFieldName: HONEYPOT_FIELD_NAME,
  });
}
