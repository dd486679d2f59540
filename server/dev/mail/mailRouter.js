import { readFileSync } from 'node:fs';
import { pick } from 'es-toolkit';
import express, { Router } from 'express';
import Mustache from 'mustache';
import { Workspace } from '../../src/models/Workspace.js';
import { buildReplySubject } from '../../src/services/mail/messages/subjects.js';
import { serializeWorkspace } from '../../src/services/accounts/workspaces/workspaceSerialization.js';
import { sendInboundMail } from './inboundSender.js';

const pageTemplate = readFileSync(new URL('mailPage.mustache', import.meta.url), 'utf8');

// These are nodemailer's option names.
const MESSAGE_FIELDS = [
  'from',
  'to',
  'cc',
  'replyTo',
  'subject',
  'text',
  'html',
  'inReplyTo',
  'references',
  'headers',
  'attachments',
];

const DEFAULT_DRAFT = {
  from: 'Alex Morgan <alex@customer.example>',
  subject: 'Where is my order?',
  text: 'Hello, order 4417 was due yesterday. Can you tell me where it is?',
};

function buildReplyQuery(mail) {
  return new URLSearchParams({
    from: mail.recipients[0],
    to: (mail.replyTo ?? mail.from).address,
    subject: buildReplySubject(mail.subject ?? ''),
    inReplyTo: mail.messageId,
    text: '',
  }).toString();
}

async function renderMailPage(mailRecorder, { isSent, error, ...draft }) {
  const rows = await Workspace.findAll({
    where: { deletedAt: null },
    order: ['createdAt'],
    raw: true,
  });
  const workspaces = rows.map(serializeWorkspace);
  const mails = mailRecorder
    .listMails()
    .map((mail) => ({ ...mail, replyQuery: buildReplyQuery(mail) }));

  return Mustache.render(pageTemplate, {
    isSent,
    error,
    draft: { ...DEFAULT_DRAFT, to: workspaces[0]?.supportAddress, ...draft },
    workspaces,
    mails: mails.reverse(),
  });
}

/** Returns `{ messageId }`, or `{ error }` with the listener's refusal. */
async function submitDraft(draft) {
  try {
    const { messageId } = await sendInboundMail(pick(draft, MESSAGE_FIELDS));
    return { messageId };
  } catch (error) {
    return { error: error.message };
  }
}

export function createMailRouter(mailRecorder) {
  async function showMailPage(request, response) {
    response.send(await renderMailPage(mailRecorder, request.query));
  }

  function listMails(request, response) {
    response.json(mailRecorder.listMails(request.query.to));
  }

  async function sendDraft(request, response) {
    const result = await submitDraft(request.body ?? {});

    if (request.is('json')) {
      response.status(result.error ? 400 : 200).json(result);
    } else if (result.error) {
      response.status(400).send(await renderMailPage(mailRecorder, { ...request.body, ...result }));
    } else {
      response.redirect(303, '/mail?isSent=true');
    }
  }

  return Router()
    .get('/mail', showMailPage)
    .get('/mail/messages', listMails)
    .post('/mail/inbound', express.json({ limit: '2mb' }), express.urlencoded(), sendDraft);
}
