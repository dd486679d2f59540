import { buildReplyRecipients, listParticipants, listSuggestedAddresses } from '../recipients';

const WORKSPACE = { supportAddress: 'support-acme@mail.example.com' };
const CONTACT = { email: 'Ana@andes.example' };

function buildMail(values) {
  return { address: 'dana@andes.example', cc: [], isAutomated: false, ...values };
}

test('a reply goes to the author, and copies the rest of the conversation once', () => {
  const mail = buildMail({
    otherTo: ['ana@andes.example'],
    cc: ['bo@andes.example', 'replies-acme@mail.example.com'],
    participants: ['dana@andes.example', 'bo@andes.example'],
  });

  expect(buildReplyRecipients(mail, WORKSPACE)).toEqual({
    to: ['dana@andes.example'],
    cc: ['ana@andes.example', 'bo@andes.example'],
  });
});

test.each([
  { address: 'eve@x.example', replyTo: 'ana@andes.example' },
  { address: 'ana@andes.example', via: 'eve@x.example' },
])("a reply to a stranger's mail with %j does not copy its Cc", (values) => {
  const mail = buildMail({ ...values, cc: ['eve@x.example'], participants: ['bo@andes.example'] });

  expect(buildReplyRecipients(mail, WORKSPACE)).toEqual({
    to: ['ana@andes.example'],
    cc: ['bo@andes.example'],
  });
});

test('forged mail neither addresses a reply nor suggests a recipient', () => {
  const mail = buildMail({ authentication: 'failed', cc: ['eve@x.example'], participants: [] });

  expect(buildReplyRecipients(mail, WORKSPACE)).toEqual({ cc: [] });
  expect(listSuggestedAddresses([mail], WORKSPACE)).toEqual([]);
});

test('an auto-response does not change the participants', () => {
  const mails = [
    buildMail({ isAutomated: true }),
    buildMail({ participants: ['dana@andes.example', 'ana@andes.example'] }),
  ];

  expect(listParticipants(mails, CONTACT, WORKSPACE)).toEqual(['dana@andes.example']);
});
