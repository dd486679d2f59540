import { subHours } from 'date-fns';
import { beforeEach, describe, expect, test } from 'vitest';
import { Survey } from '../../../src/models/Survey.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../../helpers/apiClient.js';
import { downloadRows } from '../../helpers/importFixtures.js';
import { createTemplateFixture, waitForMailJobs } from '../../helpers/mailFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

let admin;
let browser;

beforeEach(async () => {
  admin = await createAdminClient();
  browser = createHttpClient().accept('html');
});

async function sendSurvey(ticketValues) {
  const email = generateEmail();
  const ticket = await createTicketFixture(admin, { email, status: 'resolved', ...ticketValues });
  const { id } = await readData(admin.http.post(`/tickets/${ticket.id}/survey`));
  await waitForMailJobs(admin);

  const [mail] = mailRecorder.listMails(email);
  const links = mail.text.match(/http\S+/g).map((link) => new URL(link));
  return { id, mail, links, path: links[0].pathname };
}

const postAnswer = ({ path }, answer) => browser.post(path).type('form').send(answer);
const reloadSurvey = ({ id }) => admin.getData(`/surveys/${id}`);

function setSurveyTime({ id }, field, ageInHours) {
  return Survey.update({ [field]: subHours(new Date(), ageInHours) }, { where: { id } });
}

describe('sending', () => {
  test('two requests send one survey', async () => {
    const email = generateEmail();
    const ticket = await createTicketFixture(admin, { email, status: 'resolved' });

    const responses = await Promise.all(
      [1, 2].map(() => admin.http.post(`/tickets/${ticket.id}/survey`)),
    );
    await waitForMailJobs(admin);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    expect(mailRecorder.listMails(email)).toHaveLength(1);
  });

  test.each([
    [{ status: 'open' }, 'TICKET_NOT_RESOLVED'],
    [{ status: 'resolved', email: null }, 'RECIPIENT_EMAIL_MISSING'],
  ])('a ticket with %o gets no survey', async (values, expectedCode) => {
    const ticket = await createTicketFixture(admin, values);

    const response = await admin.http.post(`/tickets/${ticket.id}/survey`);

    expect(response.body.error.code).toBe(expectedCode);
    expect(await admin.getData('/surveys')).toEqual([]);
  });

  test('a survey template replaces the built-in wording', async () => {
    await createTemplateFixture(admin, { kind: 'survey', subject: 'Rate us, {{firstName}}' });

    expect((await sendSurvey()).mail.subject).toBe('Rate us, Priya');
  });
});

describe('answering', () => {
  test('a rating of 5 is stored and updates CSAT', async () => {
    const survey = await sendSurvey();

    const response = await postAnswer(survey, { rating: 5, comment: 'Quick help' });

    expect(response.text).toContain('Thank you');
    expect(await reloadSurvey(survey)).toMatchObject({ rating: 5, comment: 'Quick help' });
    expect(await admin.getData('/dashboard/support')).toMatchObject({ csat: 1, answerCount: 1 });
  });

  test('fetching all five rating links records nothing', async () => {
    const survey = await sendSurvey();

    const responses = await Promise.all(
      survey.links.map((link) => browser.get(link.pathname + link.search)),
    );

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200, 200]);
    expect(await reloadSurvey(survey)).toMatchObject({ rating: null, answeredAt: null });
  });

  test('a second answer changes nothing', async () => {
    const survey = await sendSurvey();
    await postAnswer(survey, { rating: 2 });

    const response = await postAnswer(survey, { rating: 5 });

    expect(response.text).toContain('Already answered');
    expect((await reloadSurvey(survey)).rating).toBe(2);
  });

  test.each([
    [14 * 24 - 1, 200],
    [14 * 24 + 1, 410],
  ])('an answer after %i hours gets status %i', async (ageInHours, expectedStatus) => {
    const survey = await sendSurvey();
    await setSurveyTime(survey, 'sentAt', ageInHours);

    expect((await postAnswer(survey, { rating: 4 })).status).toBe(expectedStatus);
  });

  test.each(['', '0', '6', '4.5', 'good'])('rejects the rating "%s"', async (rating) => {
    expect((await postAnswer(await sendSurvey(), { rating })).status).toBe(400);
  });

  test('an unknown token gets a page', async () => {
    const response = await browser.get('/public/surveys/unknown');

    expect(response).toMatchObject({
      status: 404,
      text: expect.stringContaining('Survey not found'),
    });
  });

  test("the page shows the ticket's subject as text", async () => {
    const { path } = await sendSurvey({ subject: '<b>Late' });

    expect((await browser.get(path)).text).toContain('&lt;b&gt;Late');
  });

  test('CSAT is the share of 4 and 5 among the answers of the last 30 days', async () => {
    const surveys = await Promise.all([sendSurvey(), sendSurvey(), sendSurvey(), sendSurvey()]);
    await Promise.all([5, 4, 3].map((rating, index) => postAnswer(surveys[index], { rating })));
    await setSurveyTime(surveys[0], 'answeredAt', 31 * 24);

    expect(await admin.getData('/dashboard/support')).toMatchObject({ csat: 0.5, answerCount: 2 });
  });
});

test('answeredFrom leaves out earlier answers and unanswered surveys', async () => {
  const [earlierSurvey, laterSurvey] = [await sendSurvey(), await sendSurvey(), await sendSurvey()];
  await postAnswer(earlierSurvey, { rating: 4 });
  await postAnswer(laterSurvey, { rating: 5 });
  await setSurveyTime(earlierSurvey, 'answeredAt', 48);

  const answeredFrom = subHours(new Date(), 24).toISOString();
  const surveys = await admin.getData('/surveys', { answeredFrom });

  expect(surveys.map(({ id }) => id)).toEqual([laterSurvey.id]);
});

test('exports an answer with the subject of its ticket', async () => {
  await postAnswer(await sendSurvey({ subject: 'Late pallet' }), { rating: 4, comment: 'Quick' });

  expect(await downloadRows(admin, '/exports/surveys')).toMatchObject([
    { Ticket: 'Late pallet', Rating: '4', Comment: 'Quick' },
  ]);
});
