const ORGANIC_LEAD_TYPES = ['COMPANY', 'EVENT', 'ORGANIZATION_PRODUCT'];

const FIELD_NAME_BY_PREDEFINED_FIELD = {
  FIRST_NAME: 'First name',
  LAST_NAME: 'Last name',
  EMAIL: 'Email',
  WORK_EMAIL: 'Work email',
  PHONE_NUMBER: 'Phone',
  WORK_PHONE_NUMBER: 'Work phone',
  COMPANY_NAME: 'Company',
};

/** Leads from ads belong to an ad account, whose `reference` is the organization it advertises. */
async function listAdAccountUrns(callApi, organizationUrn) {
  const accounts = [];
  let pageToken;
  do {
    const { body } = await callApi('/adAccounts', { query: { q: 'search', pageToken } });
    accounts.push(...body.elements.filter((account) => account.reference === organizationUrn));
    pageToken = body.metadata?.nextPageToken;
  } while (pageToken);

  return accounts.map((account) => `urn:li:sponsoredAccount:${account.id}`);
}

async function createSubscription(callApi, webhookUrl, { ownerId, leadType }) {
  const owner =
    leadType === 'SPONSORED' ? { sponsoredAccount: ownerId } : { organization: ownerId };
  const { headers } = await callApi('/leadNotifications', {
    method: 'POST',
    json: { webhook: webhookUrl, owner, leadType },
  });
  return { id: headers.get('x-restli-id'), ownerId, leadType };
}

export async function subscribeToLeads(callApi, pageId, { webhookUrl, existingSubscriptions }) {
  const adAccountUrns = await listAdAccountUrns(callApi, pageId);
  const targets = [
    ...ORGANIC_LEAD_TYPES.map((leadType) => ({ ownerId: pageId, leadType })),
    ...adAccountUrns.map((ownerId) => ({ ownerId, leadType: 'SPONSORED' })),
  ];

  const subscriptions = [];
  for (const target of targets) {
    const existingSubscription = existingSubscriptions.find(
      ({ ownerId, leadType }) => ownerId === target.ownerId && leadType === target.leadType,
    );
    subscriptions.push(
      existingSubscription ?? (await createSubscription(callApi, webhookUrl, target)),
    );
  }
  return subscriptions;
}

export async function cancelSubscription(callApi, { id }) {
  await callApi(`/leadNotifications/${encodeURIComponent(id)}`, { method: 'DELETE' });
}

function getLocalizedText(text) {
  return Object.values(text?.localized ?? {})[0];
}

function formatAnswer({ textQuestionAnswer, multipleChoiceAnswer }, question) {
  if (!multipleChoiceAnswer) {
    return textQuestionAnswer?.answer;
  }
  const options = question?.questionDetails?.multipleChoiceQuestionDetails?.options ?? [];
  return options
    .filter((option) => multipleChoiceAnswer.options.includes(option.id))
    .map((option) => getLocalizedText(option.text))
    .join(', ');
}

/** A response names its questions only by id, so the form is read too. */
export async function readLeadFields(callApi, externalId) {
  const { body: response } = await callApi(`/leadFormResponses/${encodeURIComponent(externalId)}`);
  const [, formId] = response.versionedLeadGenFormUrn.match(/urn:li:leadGenForm:(\d+)/);
  const { body: form } = await callApi(`/leadForms/${formId}`);

  return response.formResponse.answers.map(({ questionId, answerDetails }) => {
    const question = form.content.questions.find((entry) => entry.questionId === questionId);
    const name =
      FIELD_NAME_BY_PREDEFINED_FIELD[question?.predefinedField] ??
      getLocalizedText(question?.question) ??
      `Question ${questionId}`;
    return { name, value: formatAnswer(answerDetails, question) };
  });
}
