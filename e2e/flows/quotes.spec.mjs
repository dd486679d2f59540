import { addMemberClient } from '../support/apiClient.mjs';
import { openMenuPath } from '../support/accounts.mjs';
import { fillField, getText, pressButton, signIn } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import {
  createQuoteWorkspace,
  fillRackLine,
  openNewQuote,
  sendOpenQuote,
} from '../support/quotes.mjs';

test('a customer accepts a quote, and the rep wins the deal at its subtotal', async ({
  page,
  context,
}) => {
  const { admin, email, opportunity } = await createQuoteWorkspace();
  await signIn(page, admin);
  await openNewQuote(page);
  await fillRackLine(page);
  await pressButton(page, 'Save item');
  const { url } = await sendOpenQuote(page, email);

  const customerPage = await context.newPage();
  await customerPage.goto(url);
  await expect(getText(customerPage, '$29,559.60')).toBeVisible();
  await fillField(customerPage, /^Type your full name/, 'Samuel Adeyemi');
  await pressButton(customerPage, 'Accept quote');
  await page.bringToFront();
  await pressButton(page, 'Mark won');

  await expect
    .poll(() => admin.getData(`/opportunities/${opportunity.id}`))
    .toMatchObject({ status: 'won', amount: '24840.00' });
});

test('a manager asks the owner of a shrunk deal in one tap', async ({ page }) => {
  const { admin, opportunity } = await createQuoteWorkspace();
  const rep = await addMemberClient(admin, 'rep', 'Ines Carvalho');
  await admin.updateRecord('opportunities', opportunity, {
    ownerId: rep.member.id,
    amount: '4200',
  });
  await signIn(page, admin);
  await openMenuPath(page, 'Pipeline review');
  await expect(getText(page, 'Down $37,800')).toBeVisible();

  await pressButton(page, /^Ask Ines/);

  await expect.poll(() => rep.getData('/notifications', { kind: 'mentioned' })).toHaveLength(1);
});
